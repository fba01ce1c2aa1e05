import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface ScreenFooterProps {
  children: ReactNode;
}

/** Controls that stay below the scrolling content, within thumb reach. */
export function ScreenFooter({ children }: ScreenFooterProps) {
  const borderColor = useAppTheme().colors.outlineVariant;

  return <View style={[styles.footer, { borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
