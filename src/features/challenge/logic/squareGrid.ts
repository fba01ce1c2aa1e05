export interface GridPosition {
  row: number;
  column: number;
}

/** Returns every row-order index of a grid with `sideLength` rows and columns. */
export function listCellIndexes(sideLength: number): number[] {
  return Array.from({ length: sideLength ** 2 }, (_cell, index) => index);
}

export function getGridPosition(
  cellIndex: number,
  sideLength: number,
): GridPosition {
  return {
    row: Math.floor(cellIndex / sideLength),
    column: cellIndex % sideLength,
  };
}

/** Returns the cell indexes of each row, from left to right. */
export function listRows(sideLength: number): number[][] {
  const cellIndexes = listCellIndexes(sideLength);
  return Array.from({ length: sideLength }, (_row, row) =>
    cellIndexes.slice(row * sideLength, (row + 1) * sideLength),
  );
}

/** Returns the cell indexes of each column, from top to bottom. */
export function listColumns(sideLength: number): number[][] {
  const rows = listRows(sideLength);
  return Array.from({ length: sideLength }, (_column, column) =>
    rows.map((row) => row[column]),
  );
}

/** Returns the position of each "#" in `rows`, in row order. */
export function parseBlockPositions(rows: readonly string[]): GridPosition[] {
  return rows.flatMap((symbols, row) =>
    [...symbols].flatMap((symbol, column) =>
      symbol === "#" ? { row, column } : [],
    ),
  );
}
