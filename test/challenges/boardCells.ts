import { screen } from "@testing-library/react-native";

import { listRenderedElements } from "./renderedElements";

/** Returns the labelled cells of the rendered board, in row order. */
export function getCells() {
  return screen.getAllByLabelText(/^Row \d+, column \d+/, {
    // The visibility check is slow on 100 cells.
    includeHiddenElements: true,
  });
}

/** Returns the indexes of the cells that render during `action`. */
export function listRenderedCellIndexes(action: () => void): number[] {
  const cells = getCells();
  return listRenderedElements(getCells, action).map((cell) =>
    cells.indexOf(cell),
  );
}
