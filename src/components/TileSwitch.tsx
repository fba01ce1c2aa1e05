import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { hues } from "../theme/palette";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

const THUMB_SIZE = 22;

interface TileSwitchProps {
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function TileSwitch({ label, value, onValueChange }: TileSwitchProps) {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_SIZE : 0, { duration: 140 }) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: hues.amber.face, borderColor: hues.amber.face }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={() => onValueChange(!value)}
    >
      <View style={[styles.track, trackColors]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? hues.amber.onFace : colors.outline },
            thumbStyle,
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  track: {
    width: 56,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.cell },
});
