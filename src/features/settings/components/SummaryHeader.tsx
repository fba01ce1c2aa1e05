import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface SummaryHeaderProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function SummaryHeader({
  illustration,
  title,
  message,
}: SummaryHeaderProps) {
  const color = useAppTheme().colors.onSurfaceVariant;

  return (
    <View style={styles.header}>
      {illustration}
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="titleMedium"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  labels: { flex: 1, gap: spacing.xs },
  title: { fontSize: 18 },
});
