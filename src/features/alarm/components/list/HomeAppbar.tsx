import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar, ThemeProvider } from "react-native-paper";

import { HeaderButton } from "../../../../components/HeaderButton";
import { LarkMark } from "../../../../components/LarkMark";
import { ScreenStatusBar } from "../../../../components/ScreenStatusBar";
import type { AppNavigation } from "../../../../core/routes";
import { dawnColors } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { appThemes } from "../../../../theme/theme";

/** The top of the night sky, so it is dark in both themes. */
export function HomeAppbar() {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  return (
    <ThemeProvider theme={appThemes.dark}>
      <ScreenStatusBar />
      <Appbar.Header mode="small" style={styles.appbar}>
        <LarkMark size={32} />
        <Appbar.Content
          title={t("common.appName")}
          titleMaxFontSizeMultiplier={1.3}
          style={styles.title}
        />
        <HeaderButton
          icon="chart-box-outline"
          label={t("alarm.list.mornings")}
          onPress={() => navigation.navigate("Mornings")}
        />
        <HeaderButton
          icon="cog-outline"
          label={t("alarm.list.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Appbar.Header>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  appbar: { paddingLeft: spacing.lg, backgroundColor: dawnColors.zenith },
  title: { marginLeft: spacing.sm },
});
