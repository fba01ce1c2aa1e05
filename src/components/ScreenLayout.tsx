import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import { Appbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";
import { HeaderButton } from "./HeaderButton";
import { ToastBar } from "./ToastBar";

interface ScreenLayoutProps {
  title: string;
  /** `HeaderButton` elements at the end of the app bar. */
  actions?: ReactNode;
  /** Controls that stay at the bottom, within thumb reach. */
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
  const theme = useAppTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const backgroundColor = theme.colors.background;

  return (
    <View
      style={[styles.fill, { backgroundColor, paddingBottom: insets.bottom }]}
    >
      {isFocused && (
        <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
      )}
      <Appbar.Header mode="small" style={{ backgroundColor }}>
        <HeaderButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
        <Appbar.Content title={title} titleMaxFontSizeMultiplier={1.3} />
        {actions}
      </Appbar.Header>
      <View style={styles.fill}>
        {children}
        <View style={styles.toastArea}>{isFocused && <ToastBar />}</View>
      </View>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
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
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
