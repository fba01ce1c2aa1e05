import type { Atom } from "jotai";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { type Hue, hues } from "../../../../theme/palette";
import { ParticleBurst } from "../../components/ParticleBurst";
import { PieceTile } from "../../components/PieceTile";
import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import {
  BRICK_HEIGHT,
  BRICK_WIDTH,
  getBrickCenter,
  getBrickRowIndex,
} from "./breakoutGeometry";
import type { BreakoutState } from "./breakoutRules";

const BRICK_GAP = 2;
const SPRITE_WIDTH = BRICK_WIDTH - BRICK_GAP;
const SPRITE_HEIGHT = BRICK_HEIGHT - BRICK_GAP;
const REMOVAL_TIMING = { duration: 140 };
const BRICK_HUES = [
  hues.coral,
  hues.orange,
  hues.amber,
  hues.lime,
  hues.teal,
  hues.sky,
  hues.violet,
  hues.rose,
];

/** Each row shifts the hues by one column, which forms diagonal stripes. */
function getBrickHue(brickIndex: number): Hue {
  return BRICK_HUES[
    (brickIndex + getBrickRowIndex(brickIndex)) % BRICK_HUES.length
  ];
}

interface BrickProps {
  index: number;
  isIntact: boolean;
}

const Brick = memo(({ index, isIntact }: BrickProps) => {
  const { x, y } = getBrickCenter(index);
  const removalStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isIntact ? 1 : 0, REMOVAL_TIMING),
    transform: [{ scale: withTiming(isIntact ? 1 : 0.4, REMOVAL_TIMING) }],
  }));

  return (
    <Animated.View
      testID="breakout-brick"
      style={[styles.brick, { left: x, top: y }, removalStyle]}
    >
      <PieceTile
        hue={getBrickHue(index)}
        size={SPRITE_HEIGHT}
        width={SPRITE_WIDTH}
      />
    </Animated.View>
  );
});

interface BrickWallProps {
  stateAtom: Atom<BreakoutState>;
}

export function BrickWall({ stateAtom }: BrickWallProps) {
  const bricks = useStateSelector(stateAtom, (state) => state.bricks);
  const hitIndex = useStateSelector(
    stateAtom,
    (state) => state.lastHitBrickIndex ?? 0,
  );
  const burstProgress = useChangeProgress(bricks);

  return (
    <>
      {bricks.map((isIntact, index) => (
        <Brick key={index} index={index} isIntact={isIntact} />
      ))}
      <ParticleBurst
        {...getBrickCenter(hitIndex)}
        hue={getBrickHue(hitIndex)}
        progress={burstProgress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  brick: {
    position: "absolute",
    marginLeft: -SPRITE_WIDTH / 2,
    marginTop: -SPRITE_HEIGHT / 2,
  },
});
