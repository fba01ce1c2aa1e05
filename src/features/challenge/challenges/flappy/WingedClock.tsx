import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { CLOCK_X, FLAP_SPEED, MAX_FALL_SPEED } from "./flappyRules";

/** Every layer has this size and is centred on the clock, so it rotates about the clock's centre. */
const SIZE = 76;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const VELOCITY_RANGE = [-FLAP_SPEED, 0, MAX_FALL_SPEED];
const WING_PATH =
  "M-12 -3 Q-20 -13 -34 -13 Q-36 -6 -30 -4 Q-32 2 -25 2 Q-24 8 -12 6 Z";
const BELL_PATH = "M-7.5 -16.5 A7.5 7.5 0 0 1 7.5 -16.5 Z";

interface WingProps {
  /** 1 for the left wing, and -1 for its mirror image. */
  scaleX: 1 | -1;
  velocityY: SharedValue<number>;
}

/** A wing that is lowest just after a flap and rises as the clock falls. */
function Wing({ scaleX, velocityY }: WingProps) {
  const rotationStyle = useAnimatedStyle(() => {
    const angleDeg = interpolate(velocityY.value, VELOCITY_RANGE, [-55, 5, 22]);
    return { transform: [{ scaleX }, { rotate: `${angleDeg}deg` }] };
  });

  return (
    <Animated.View style={[styles.layer, rotationStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Path d={WING_PATH} fill={hues.sand.highlight} />
        <Path
          d="M-29 -4 L-20 -2 M-24 2 L-18 2"
          stroke={hues.slate.face}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}

interface WingedClockProps {
  clockY: SharedValue<number>;
  velocityY: SharedValue<number>;
}

export const WingedClock = memo(({ clockY, velocityY }: WingedClockProps) => {
  const motionStyle = useAnimatedStyle(() => {
    const tiltDeg = interpolate(velocityY.value, VELOCITY_RANGE, [-14, 0, 26]);
    return {
      transform: [{ translateY: clockY.value }, { rotate: `${tiltDeg}deg` }],
    };
  });

  return (
    <Animated.View testID="flappy-clock" style={[styles.clock, motionStyle]}>
      <Wing scaleX={1} velocityY={velocityY} />
      <Wing scaleX={-1} velocityY={velocityY} />
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} style={styles.layer}>
        {[-34, 34].map((angleDeg) => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Path
              d="M0 -25 V20"
              stroke={hues.amber.edge}
              strokeWidth={3.5}
              strokeLinecap="round"
            />
            <Path d={BELL_PATH} fill={hues.amber.face} />
          </G>
        ))}
        <Circle cy={1} r={16} fill={hues.coral.edge} />
        <Circle cy={-0.5} r={15.5} fill={hues.coral.face} />
        <Circle cy={-0.5} r={11.5} fill={hues.sand.highlight} />
        <Path
          d="M0 -8 V-0.5 L5 3"
          fill="none"
          stroke={hues.sand.onFace}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  clock: {
    position: "absolute",
    left: CLOCK_X - SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
  },
  layer: { position: "absolute" },
});
