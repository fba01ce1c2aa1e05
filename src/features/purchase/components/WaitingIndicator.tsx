import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface WaitingIndicatorProps {
  label: string;
}

/** Has the height of the `TileButton` that it replaces. */
export function WaitingIndicator({ label }: WaitingIndicatorProps) {
  const { colors } = useAppTheme();

  useAnnouncement(label);

  return (
    <View
      accessible
      role="status"

      style={[styles.indicator, { backgroundColor: colors.surfaceVariant }]}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="titleMedium" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    borderRadius: radii.tile,
  },
});
