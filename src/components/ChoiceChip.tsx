import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { hues } from "../theme/palette";
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  TILE_EDGE_HEIGHT,
} from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface ChoiceChipProps {
  role: "checkbox" | "radio";
  text: string;
  /** What a screen reader says. */
  label: string;
  icon?: string;
  isChecked: boolean;
  onPress(): void;
}

/** One of a row of equal-width chips. A checked chip is amber and raised. */
export function ChoiceChip({
  role,
  text,
  label,
  icon,
  isChecked,
  onPress,
}: ChoiceChipProps) {
  const { colors } = useAppTheme();
  const color = isChecked ? hues.amber.onFace : colors.onSurfaceVariant;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={() => onPress()}
    >
      <View style={[styles.edge, isChecked && styles.checkedEdge]}>
        <View
          style={[
            styles.face,
            { backgroundColor: isChecked ? hues.amber.face : colors.surface },
          ]}
        >
          {icon !== undefined && <Icon source={icon} size={14} color={color} />}
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ color }}
          >
            {text}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The padding makes the gap between two chips part of their touch targets.
  target: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs / 2,
  },
  pressed: { opacity: 0.7 },
  edge: { flex: 1, borderRadius: radii.tile },
  checkedEdge: {
    paddingBottom: TILE_EDGE_HEIGHT,
    backgroundColor: hues.amber.edge,
  },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.tile,
  },
});
