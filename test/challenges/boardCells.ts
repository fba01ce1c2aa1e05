import { screen } from "@testing-library/react-native";

/** Returns the labelled cells of the rendered board, in row order. */
export function getCells() {
  return screen.getAllByLabelText(/^Row \d+, column \d+/, {
    // The visibility check is slow on 100 cells.
    includeHiddenElements: true,
  });
}

/** Returns the indexes of the cells that render during `action`. A render gives a cell a new props object. */
export function listRenderedCellIndexes(action: () => void): number[] {
  const previousProps = getCells().map((cell) => cell.props);
  action();
  return getCells().flatMap((cell, cellIndex) =>
    cell.props === previousProps[cellIndex] ? [] : [cellIndex],
  );
}
