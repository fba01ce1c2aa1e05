import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface MessagePanelProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A centred empty, error or result state. */
export function MessagePanel({
  illustration,
  title,
  message,
  children,
}: MessagePanelProps) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.panel}>
      {illustration}
      <Text
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color: colors.onSurfaceVariant }]}
      >
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, textAlign: "center" },
  actions: {
    width: "100%",
    maxWidth: 260,
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
});
