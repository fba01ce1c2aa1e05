const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const BOX_OFFSETS = [0, 1, 2, 9, 10, 11, 18, 19, 20];

/** The cell indexes of each row, column and box. */
const UNITS = OFFSETS.flatMap((unitIndex) => [
  OFFSETS.map((offset) => unitIndex * 9 + offset),
  OFFSETS.map((offset) => offset * 9 + unitIndex),
  BOX_OFFSETS.map((offset) => BOX_OFFSETS[unitIndex] * 3 + offset),
]);
const PEER_INDEXES = Array.from({ length: 81 }, (_cell, cellIndex) =>
  UNITS.filter((unit) => unit.includes(cellIndex)).flat(),
);

/** Returns the possible digits of each cell. A filled cell has none. */
function listCandidates(digits): number[][] {
  return PEER_INDEXES.map((peerIndexes, cellIndex) => {
    if (digits[cellIndex] !== 0) {
      return [];
    }
    const peerDigits = peerIndexes.map((peerIndex) => digits[peerIndex]);
    return DIGITS.filter((digit) => !peerDigits.includes(digit));
  });
}

/** Returns a naked or hidden single, or null if there is none. */
export function findSingle(digits) {
  const candidates = listCandidates(digits);
  const nakedIndex = candidates.findIndex(({ length }) => length === 1);
  if (nakedIndex !== -1) {
    return { cellIndex: nakedIndex, digit: candidates[nakedIndex][0] };
  }
  for (const unit of UNITS) {
    for (const digit of DIGITS) {
      const indexes = unit.filter((index) => candidates[index].includes(digit));
      if (indexes.length === 1) {
        return { cellIndex: indexes[0], digit };
      }
    }
  }
  return null;
}

/** Returns the grid after every reachable single is placed. */
export function solveBySingles(givens): number[] {
  const single = findSingle(givens);
  return single === null
    ? givens
    : solveBySingles(givens.with(single.cellIndex, single.digit));
}

export function isValidSolution(digits): boolean {
  return UNITS.every((unit) =>
    DIGITS.every((digit) => unit.some((index) => digits[index] === digit)),
  );
}

/** Counts solutions by exhaustive search, trying the most constrained cell first. */
export function countSolutions(digits): number {
  const candidates = listCandidates(digits);
  const [cellIndex] = [...digits.keys()]
    .filter((index) => digits[index] === 0)
    .sort(
      (first, second) => candidates[first].length - candidates[second].length,
    );
  if (cellIndex === undefined) {
    return 1;
  }
  return candidates[cellIndex].reduce(
    (count, digit) => count + countSolutions(digits.with(cellIndex, digit)),
    0,
  );
}
