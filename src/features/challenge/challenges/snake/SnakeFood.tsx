import type { Atom } from "jotai";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";

import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import type { GridPosition } from "../../logic/squareGrid";
import { Berry } from "./Berry";
import type { SnakeState } from "./snakeRules";

/** In cells. */
const BERRY_SIZE = 1.2;

interface SnakeFoodProps {
  stateAtom: Atom<SnakeState>;
  cellSize: number;
}

/** The berry. An eaten one shrinks while the head moves over it, and the next one scales in. */
export function SnakeFood({ stateAtom, cellSize }: SnakeFoodProps) {
  const food = useStateSelector(stateAtom, (state) => state.food);
  const eatenFood = useStateSelector(stateAtom, (state) => state.lastEatenFood);
  const progress = useChangeProgress(food);
  const eatenStyle = useAnimatedStyle(() => ({
    opacity: progress.value < 0.75 ? 1 : 0,
    transform: [
      { scale: interpolate(progress.value, [0, 0.45, 1], [1, 1, 0.1]) },
    ],
  }));
  const spawnStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.value, [0, 0.7, 1], [0.2, 1.35, 1]) },
    ],
  }));

  function getPosition({ column, row }: GridPosition) {
    const inset = (1 - BERRY_SIZE) / 2;
    return { left: (column + inset) * cellSize, top: (row + inset) * cellSize };
  }

  return (
    <>
      {eatenFood !== null && (
        <Animated.View
          style={[styles.berry, getPosition(eatenFood), eatenStyle]}
        >
          <Berry size={BERRY_SIZE * cellSize} />
        </Animated.View>
      )}
      <Animated.View
        testID="snake-food"
        style={[styles.berry, getPosition(food), spawnStyle]}
      >
        <Berry size={BERRY_SIZE * cellSize} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  berry: { position: "absolute" },
});
