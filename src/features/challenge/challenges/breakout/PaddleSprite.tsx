import type { Atom } from "jotai";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { TILE_EDGE_HEIGHT } from "../../../../theme/spacing";
import { PieceTile } from "../../components/PieceTile";
import { useSharedSelector } from "../../hooks/useSharedSelector";
import {
  BALL_ON_PADDLE_Y,
  PADDLE_HEIGHT,
  PADDLE_TOP_Y,
  PADDLE_WIDTH,
  type Point,
} from "./breakoutGeometry";
import type { BreakoutState } from "./breakoutRules";

/** The paddle recoils downward while the ball rises through its first 40 units. */
function selectPaddleOffset({ paddleX, ball }: BreakoutState): Point {
  const riseDistance =
    ball !== null && ball.velocityY < 0 ? BALL_ON_PADDLE_Y - ball.y : 0;
  return {
    x: paddleX,
    y: interpolate(
      riseDistance,
      [0, 10, 40],
      [0, TILE_EDGE_HEIGHT, 0],
      "clamp",
    ),
  };
}

interface PaddleSpriteProps {
  stateAtom: Atom<BreakoutState>;
}

export function PaddleSprite({ stateAtom }: PaddleSpriteProps) {
  const offset = useSharedSelector(stateAtom, selectPaddleOffset);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value.x }, { translateY: offset.value.y }],
  }));

  return (
    <Animated.View
      testID="breakout-paddle"
      style={[styles.paddle, positionStyle]}
    >
      <PieceTile hue={hues.amber} size={PADDLE_HEIGHT} width={PADDLE_WIDTH} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paddle: { position: "absolute", top: PADDLE_TOP_Y, left: -PADDLE_WIDTH / 2 },
});
