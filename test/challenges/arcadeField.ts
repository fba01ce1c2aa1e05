import { act, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

/** Puts a finger on the arcade field, and returns the gesture's controller. */
export function touchField() {
  const gesture = createGestureController("arcade-field");
  act(() => gesture.begin());
  return gesture;
}

export function tapField() {
  const gesture = touchField();
  act(() => gesture.fail());
}

export function dragOnField(distanceDp: number) {
  const gesture = touchField();
  act(() => {
    gesture.activate({ translationX: 0 });
    gesture.update({ translationX: distanceDp });
    gesture.end();
  });
}

/** Returns the animated transform of a sprite as one object, such as `{ translateX: 180 }`. */
export function getSpriteTransform(testID: string) {
  const [sprite] = screen.getAllByTestId(testID);
  return Object.assign({}, ...getAnimatedStyle(sprite).transform);
}

/** Returns the props of every element in an `Svg`, with the current value of any animated props. */
export function getSvgProps() {
  return screen
    .UNSAFE_getAllByType(Svg)
    .flatMap((svg) => svg.findAll(() => true))
    .map(({ props }) => ({
      ...props,
      ...props.jestAnimatedProps?.value,
      children: undefined,
    }));
}
