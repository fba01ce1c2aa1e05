import { type Atom, useStore } from "jotai";
import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

/**
 * Copies `selectValue(state)` into a shared value on every state change, without rendering.
 * `selectValue` must be a stable function that returns a number or a small plain object.
 */
export function useSharedSelector<State, Value>(
  stateAtom: Atom<State>,
  selectValue: (state: State) => Value,
): SharedValue<Value> {
  const store = useStore();
  const sharedValue = useSharedValue(selectValue(store.get(stateAtom)));

  useEffect(() => {
    function copyValue() {
      sharedValue.value = selectValue(store.get(stateAtom));
    }
    copyValue();
    return store.sub(stateAtom, copyValue);
  }, [selectValue, sharedValue, stateAtom, store]);

  return sharedValue;
}
