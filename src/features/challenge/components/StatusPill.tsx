import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface StatusPillProps {
  icon?: string;
  text: string;
  /** What a screen reader says, if it differs from `text`. */
  label?: string;
  isHighlighted: boolean;
}

export function StatusPill({
  icon,
  text,
  label = text,
  isHighlighted,
}: StatusPillProps) {
  const { colors } = useAppTheme();
  const backgroundColor = isHighlighted
    ? colors.primaryContainer
    : colors.secondaryContainer;
  const color = isHighlighted
    ? colors.onPrimaryContainer
    : colors.onSecondaryContainer;

  return (
    <View
      accessible
      role="note"
      aria-label={label}
      style={[styles.pill, { backgroundColor }]}
    >
      {icon !== undefined && <Icon source={icon} size={18} color={color} />}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.2}
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: spacing.xxl,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  text: { fontVariant: ["tabular-nums"] },
});
