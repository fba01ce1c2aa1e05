import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { useMountProgress } from "../../hooks/useMountProgress";

const DURATION_MS = 160;

interface RevealEffectProps {
  size: number;
}

/** The face of a cover, which shrinks and fades on mount. */
export function RevealEffect({ size }: RevealEffectProps) {
  const progress = useMountProgress(DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ scale: 1 - 0.6 * progress.value }],
  }));

  return (
    <Animated.View
      style={[styles.face, { borderRadius: size / 6 }, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  face: { position: "absolute", inset: 0, backgroundColor: hues.sand.face },
});
