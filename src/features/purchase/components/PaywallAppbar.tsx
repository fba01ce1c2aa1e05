import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar, ThemeProvider } from "react-native-paper";

import { HeaderButton } from "../../../components/HeaderButton";
import { ScreenStatusBar } from "../../../components/ScreenStatusBar";
import { dawnColors } from "../../../theme/palette";
import { appThemes } from "../../../theme/theme";

interface PaywallAppbarProps {
  onClose(): void;
}

/** Continues the hero's sky, so it is dark in both themes. */
export function PaywallAppbar({ onClose }: PaywallAppbarProps) {
  const { t } = useTranslation();

  return (
    <ThemeProvider theme={appThemes.dark}>
      <ScreenStatusBar />
      <Appbar.Header mode="small" style={styles.appbar}>
        <HeaderButton
          icon="close"
          label={t("common.close")}
          onPress={onClose}
        />
        <Appbar.Content
          title={t("purchase.title")}
          titleMaxFontSizeMultiplier={1.3}
        />
      </Appbar.Header>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  appbar: { backgroundColor: dawnColors.zenith },
});
