import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useMountProgress } from "../hooks/useMountProgress";

const DURATION_MS = 140;

interface ScaleInProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and scales its children in on mount. A new `key` restarts the animation. */
export function ScaleIn({ delayMs = 0, style, children }: ScaleInProps) {
  const progress = useMountProgress(DURATION_MS, delayMs);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ scale: 0.6 + 0.4 * progress.value }],
  }));

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
