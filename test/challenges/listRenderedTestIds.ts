import { screen } from "@testing-library/react-native";

/** Returns the test IDs matching `pattern` whose elements mount or render during `action`. */
export function listRenderedTestIds(
  pattern: RegExp,
  action: () => void,
): string[] {
  // A render gives an element a new props object.
  const listProps = () =>
    screen
      .queryAllByTestId(pattern, { includeHiddenElements: true })
      .map((element) => element.props);
  const previousProps = listProps();
  action();
  return listProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.testID);
}
