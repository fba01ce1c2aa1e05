import { screen } from "@testing-library/react-native";

/** Returns the elements of `listElements` that mount or render during `action`. */
export function listRenderedElements(listElements, action: () => void) {
  // A render gives an element a new props object.
  const previousProps = new Set(listElements().map(({ props }) => props));
  action();
  return listElements().filter(({ props }) => !previousProps.has(props));
}

export function listRenderedTestIds(
  pattern: RegExp,
  action: () => void,
): string[] {
  return listRenderedElements(
    () => screen.queryAllByTestId(pattern, { includeHiddenElements: true }),
    action,
  ).map(({ props }) => props.testID);
}
