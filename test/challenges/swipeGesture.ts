import { act } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
  type Direction,
  OFFSET_BY_DIRECTION,
} from "../../src/features/challenge/logic/direction";

const SWIPE_DISTANCE = 40;

/** Moves a finger on the rendered `SwipeArea` from the origin through `points`, and leaves it down. */
export function startSwipe(...points: { x: number; y: number }[]) {
  const gesture = createGestureController("swipe-area");
  act(() => {
    gesture.begin({ x: 0, y: 0 });
    gesture.activate({ x: 0, y: 0 });
    points.forEach((point) => gesture.update(point));
  });
  return gesture;
}

export function swipeBoard(direction: Direction) {
  const { column, row } = OFFSET_BY_DIRECTION[direction];
  const gesture = startSwipe({
    x: column * SWIPE_DISTANCE,
    y: row * SWIPE_DISTANCE,
  });
  act(() => gesture.end());
}
