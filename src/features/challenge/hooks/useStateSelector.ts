import { type Atom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

/**
 * Returns `selectValue(state)` and renders again only when that value changes.
 * `selectValue` must return a primitive or an object that the state already holds.
 */
export function useStateSelector<State, Value>(
  stateAtom: Atom<State>,
  selectValue: (state: State) => Value,
): Value {
  const store = useStore();
  const subscribeToState = useCallback(
    (listener: () => void) => store.sub(stateAtom, listener),
    [stateAtom, store],
  );
  return useSyncExternalStore(subscribeToState, () =>
    selectValue(store.get(stateAtom)),
  );
}
