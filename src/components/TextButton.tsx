import { Pressable, StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface TextButtonProps {
  label: string;
  icon?: string;
  color?: string;
  onPress(): void;
}

/** A flat button whose label wraps. Paper's `Button` truncates its label at large font scales. */
export function TextButton({ label, icon, color, onPress }: TextButtonProps) {
  const { colors } = useAppTheme();
  const contentColor = color ?? colors.primary;

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.surfaceDisabled },
      ]}
      onPress={() => onPress()}
    >
      {icon !== undefined && (
        <Icon source={icon} size={20} color={contentColor} />
      )}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color: contentColor }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
