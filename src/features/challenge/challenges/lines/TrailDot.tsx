import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";

import { useMountProgress } from "../../hooks/useMountProgress";
import type { CellFrame } from "../../logic/boardGeometry";

const FADE_DURATION_MS = 400;

interface TrailDotProps {
  frame: CellFrame;
  color: string;
  delayMs: number;
}

/** Marks a cell of a ball's path `delayMs` after mount, and shrinks away. */
export function TrailDot({ frame, color, delayMs }: TrailDotProps) {
  const progress = useMountProgress(FADE_DURATION_MS, delayMs);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 0.7 : 0,
    transform: [{ scale: interpolate(progress.value, [0, 1], [0.35, 0]) }],
  }));

  return (
    <Animated.View
      style={[
        frame,
        { borderRadius: frame.width / 2, backgroundColor: color },
        fadeStyle,
      ]}
    />
  );
}
