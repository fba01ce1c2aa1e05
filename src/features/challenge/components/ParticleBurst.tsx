import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { Hue } from "../../../theme/palette";

const PARTICLE_COUNT = 7;
const PARTICLE_SIZE = 11;
const SPREAD_RADIUS = 46;
const FALL_DISTANCE = 36;

interface ParticleBurstProps {
  x: number;
  y: number;
  hue: Hue;
  /** Runs from 0 to 1. At 1 the particles are invisible. */
  progress: SharedValue<number>;
}

function Particle({
  index,
  x,
  y,
  hue,
  progress,
}: ParticleBurstProps & { index: number }) {
  const angleRad = (2 * Math.PI * index) / PARTICLE_COUNT;
  const motionStyle = useAnimatedStyle(() => {
    const distance = SPREAD_RADIUS * progress.value;
    const fallY = FALL_DISTANCE * progress.value ** 2;
    return {
      opacity: interpolate(progress.value, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angleRad) * distance },
        { translateY: Math.sin(angleRad) * distance + fallY },
        { rotate: `${angleRad + 3 * progress.value}rad` },
        { scale: 1 - progress.value / 2 },
      ],
    };
  });
  const backgroundColor = index % 2 === 0 ? hue.face : hue.highlight;

  return (
    <Animated.View
      style={[
        styles.particle,
        { left: x, top: y, backgroundColor },
        motionStyle,
      ]}
    />
  );
}

/** Small tiles that spread from `x`, `y` and fade. It stays mounted, so a burst creates no view. */
export function ParticleBurst(props: ParticleBurstProps) {
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} {...props} />
  ));
}

const styles = StyleSheet.create({
  particle: {
    position: "absolute",
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    margin: -PARTICLE_SIZE / 2,
    borderRadius: 3,
  },
});
