import { act } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import type { Direction } from "../../src/features/challenge/logic/direction";

const END_POINTS = {
  up: { x: 0, y: -40 },
  right: { x: 40, y: 0 },
  down: { x: 0, y: 40 },
  left: { x: -40, y: 0 },
};

/** Sends one whole swipe to the rendered `SwipeArea`. */
export function swipeBoard(direction: Direction) {
  const gesture = createGestureController("swipe-area");
  act(() => {
    gesture.begin({ x: 0, y: 0 });
    gesture.activate();
    gesture.update(END_POINTS[direction]);
    gesture.end();
  });
}
