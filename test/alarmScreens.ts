import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { WHEEL_ITEM_HEIGHT } from "../src/features/alarm/components/editor/WheelColumn";
import { advanceBy } from "./renderApp";

export function selectWheelItem(wheelName: string, itemText: string) {
  fireEvent.press(
    within(screen.getByLabelText(wheelName)).getByText(itemText, {
      includeHiddenElements: true,
    }),
  );
}

export function scrollWheel(wheelName: string, itemIndex: number) {
  fireEvent.scroll(
    within(screen.getByLabelText(wheelName)).UNSAFE_getByType(ScrollView),
    { nativeEvent: { contentOffset: { y: itemIndex * WHEEL_ITEM_HEIGHT } } },
  );
}

export function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
}

export async function swipeRow(alarmId: string, translationX = -250) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${alarmId}`), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceBy(0);
}
