import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { Hue } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import { useMountProgress } from "../../hooks/useMountProgress";
import type { CellFrame } from "../../logic/boardGeometry";

const SCALE_DURATION_MS = 160;
const SCALES_BY_ANIMATION = { place: [1, 0.86, 1], clear: [1, 1.15, 0] };

interface ScalingBlockProps {
  animation: keyof typeof SCALES_BY_ANIMATION;
  frame: CellFrame;
  hue: Hue;
  delayMs?: number;
  testID?: string;
}

/** A block on the board that plays `animation` once, `delayMs` after mount. */
export function ScalingBlock({
  animation,
  frame,
  hue,
  delayMs,
  testID,
}: ScalingBlockProps) {
  const scales = SCALES_BY_ANIMATION[animation];
  const progress = useMountProgress(SCALE_DURATION_MS, delayMs);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.value, [0, 0.4, 1], scales) }],
  }));

  return (
    <Animated.View testID={testID} style={[frame, scaleStyle]}>
      <PieceTile hue={hue} size={frame.width} />
    </Animated.View>
  );
}
