import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Appbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "../hooks/useGoBack";
import { useAppTheme } from "../theme/theme";
import { HeaderButton } from "./HeaderButton";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenStatusBar } from "./ScreenStatusBar";
import { ToastBar } from "./ToastBar";

interface ScreenLayoutProps {
  title: string;
  /** `HeaderButton` elements at the end of the app bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen: app bar with Back, safe areas, toast and footer. */
export function ScreenLayout({
  title,
  actions,
  footer,
  children,
}: ScreenLayoutProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const backgroundColor = useAppTheme().colors.background;

  return (
    <View
      style={[styles.fill, { backgroundColor, paddingBottom: insets.bottom }]}
    >
      <ScreenStatusBar />
      <Appbar.Header mode="small" style={{ backgroundColor }}>
        <HeaderButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={goBack}
        />
        <Appbar.Content title={title} titleMaxFontSizeMultiplier={1.3} />
        {actions}
      </Appbar.Header>
      <View style={styles.fill}>
        {children}
        <View style={styles.toastArea}>{isFocused && <ToastBar />}</View>
      </View>
      {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toastArea: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: "box-none",
  },
});
