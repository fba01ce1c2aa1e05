import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useMountProgress } from "../hooks/useMountProgress";
import type { CellFrame } from "../logic/boardGeometry";

const BURST_DURATION_MS = 320;
const SPARKS_PATH =
  "M20 2v4M20 34v4M2 20h4M34 20h4M8 8l2 2M30 30l2 2M32 8l-2 2M10 30l-2 2";

interface SparkBurstProps {
  frame: CellFrame;
  color: string;
  delayMs: number;
}

/** Sparks that fly out of a cleared cell once, `delayMs` after mount. */
export function SparkBurst({ frame, color, delayMs }: SparkBurstProps) {
  const progress = useMountProgress(BURST_DURATION_MS, delayMs);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.1, 0.6, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.value, [0, 1], [0.6, 1.6]) }],
  }));

  return (
    <Animated.View style={[frame, burstStyle]}>
      <Svg width={frame.width} height={frame.height} viewBox="0 0 40 40">
        <Path
          d={SPARKS_PATH}
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
