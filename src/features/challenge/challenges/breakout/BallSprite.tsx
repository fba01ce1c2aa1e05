import type { Atom } from "jotai";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { useSharedSelector } from "../../hooks/useSharedSelector";
import { BALL_ON_PADDLE_Y, BALL_RADIUS, type Point } from "./breakoutGeometry";
import type { BreakoutState } from "./breakoutRules";

const DIAMETER = 2 * BALL_RADIUS;
const HISTORY_LENGTH = 9;
const TRAIL_HISTORY_INDEXES = [2, 4, 6, 8];

function selectBallPosition({ ball, paddleX }: BreakoutState) {
  return ball === null
    ? { x: paddleX, y: BALL_ON_PADDLE_Y, isServed: false }
    : { x: ball.x, y: ball.y, isServed: true };
}

interface TrailDotProps {
  /** The ball's recent positions, newest first. */
  history: SharedValue<Point[]>;
  historyIndex: number;
}

function TrailDot({ history, historyIndex }: TrailDotProps) {
  const ageFraction = historyIndex / HISTORY_LENGTH;
  const dotStyle = useAnimatedStyle(() => {
    const point: Point | undefined = history.value[historyIndex];
    return {
      opacity: point === undefined ? 0 : 0.55 - 0.45 * ageFraction,
      transform: [
        { translateX: point?.x ?? 0 },
        { translateY: point?.y ?? 0 },
        { scale: 1 - 0.7 * ageFraction },
      ],
    };
  });

  return <Animated.View style={[styles.ball, styles.trailDot, dotStyle]} />;
}

interface BallSpriteProps {
  stateAtom: Atom<BreakoutState>;
}

export function BallSprite({ stateAtom }: BallSpriteProps) {
  const position = useSharedSelector(stateAtom, selectBallPosition);
  const history = useSharedValue<Point[]>([]);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.value.x },
      { translateY: position.value.y },
    ],
  }));

  useAnimatedReaction(
    () => position.value,
    ({ x, y, isServed }) => {
      history.value = isServed
        ? [{ x, y }].concat(history.value).slice(0, HISTORY_LENGTH)
        : [];
    },
  );

  return (
    <>
      {TRAIL_HISTORY_INDEXES.map((historyIndex) => (
        <TrailDot
          key={historyIndex}
          history={history}
          historyIndex={historyIndex}
        />
      ))}
      <Animated.View
        testID="breakout-ball"
        style={[styles.ball, positionStyle]}
      >
        <Svg width={DIAMETER} height={DIAMETER} viewBox="-8 -8 16 16">
          <Circle r={8} fill={hues.sky.highlight} />
          <Circle cx={-0.7} cy={-1} r={6.7} fill={hues.sand.highlight} />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  ball: {
    position: "absolute",
    top: -BALL_RADIUS,
    left: -BALL_RADIUS,
    width: DIAMETER,
    height: DIAMETER,
  },
  trailDot: { borderRadius: BALL_RADIUS, backgroundColor: hues.sky.face },
});
