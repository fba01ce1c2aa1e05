/** Returns the indexes of the 3 x 3 block around `cellIndex`, itself included. */
export function listBlockIndexes(
  cellIndex: number,
  sideLength: number,
): number[] {
  const listAdjacent = (coordinate: number) =>
    [coordinate - 1, coordinate, coordinate + 1].filter(
      (value) => value >= 0 && value < sideLength,
    );
  return listAdjacent(Math.floor(cellIndex / sideLength)).flatMap((row) =>
    listAdjacent(cellIndex % sideLength).map(
      (column) => row * sideLength + column,
    ),
  );
}

/**
 * Returns the covered cells that are provably safe. `clues` maps each revealed cell's index to
 * its number, which is all that a player sees.
 */
export function findSafeIndexes(
  clues: Map<number, number>,
  sideLength: number,
): number[] {
  const constraints = [...clues].map(([cellIndex, mineCount]) => ({
    mineCount,
    coveredIndexes: listBlockIndexes(cellIndex, sideLength).filter(
      (index) => !clues.has(index),
    ),
  }));
  const knownMineIndexes = constraints
    .filter(
      ({ mineCount, coveredIndexes }) => coveredIndexes.length === mineCount,
    )
    .flatMap(({ coveredIndexes }) => coveredIndexes);
  return constraints.flatMap(({ mineCount, coveredIndexes }) => {
    const unknownIndexes = coveredIndexes.filter(
      (index) => !knownMineIndexes.includes(index),
    );
    return coveredIndexes.length - unknownIndexes.length === mineCount
      ? unknownIndexes
      : [];
  });
}

function getClue({ sideLength, mineIndexes }, cellIndex: number): number {
  return listBlockIndexes(cellIndex, sideLength).filter((index) =>
    mineIndexes.includes(index),
  ).length;
}

/** Returns how many cells a player who never guesses reveals. */
export function countDeducibleCells(board): number {
  const clues = new Map<number, number>();
  let safeIndexes = [board.firstCellIndex];
  while (safeIndexes.length > 0) {
    safeIndexes.forEach((index) => clues.set(index, getClue(board, index)));
    safeIndexes = findSafeIndexes(clues, board.sideLength);
  }
  return clues.size;
}

/** Returns the tap count of a player who knows every mine and taps the zeros first. */
export function countFewestTaps(board): number {
  const coveredIndexes = new Set(
    [...Array(board.sideLength ** 2).keys()]
      .filter((index) => !board.mineIndexes.includes(index))
      .sort((first, second) => getClue(board, first) - getClue(board, second)),
  );
  function revealCell(cellIndex: number) {
    if (coveredIndexes.delete(cellIndex) && getClue(board, cellIndex) === 0) {
      listBlockIndexes(cellIndex, board.sideLength).forEach(revealCell);
    }
  }
  let tapCount = 0;
  for (const cellIndex of coveredIndexes) {
    revealCell(cellIndex);
    tapCount++;
  }
  return tapCount;
}
