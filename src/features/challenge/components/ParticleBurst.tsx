import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import type { Hue } from "../../../theme/palette";

const PARTICLE_ANGLES_DEG = [15, 75, 135, 195, 255, 315];
const DEFAULT_SIZE = 96;

interface ParticleBurstProps {
  x: number;
  y: number;
  /** The final diameter. */
  size?: number;
  hue: Hue;
  /** Runs from 0 to 1. At both ends the particles are invisible. */
  progress: SharedValue<number>;
}

/** A ring of small tiles that spreads from `x`, `y`, falls and fades. */
export function ParticleBurst({
  x,
  y,
  size = DEFAULT_SIZE,
  hue,
  progress,
}: ParticleBurstProps) {
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: (size / 4) * progress.value ** 2 },
      { scale: interpolate(progress.value, [0, 1], [0.35, 1]) },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.burst,
        { left: x - size / 2, top: y - size / 2 },
        motionStyle,
      ]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {PARTICLE_ANGLES_DEG.map((angleDeg, index) => (
          <Rect
            key={angleDeg}
            x={-7}
            y={-49}
            width={14}
            height={14}
            rx={4}
            transform={`rotate(${angleDeg})`}
            fill={index % 2 === 0 ? hue.face : hue.highlight}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { position: "absolute" },
});
