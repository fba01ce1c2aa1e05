import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { getCandidateReplies } from "../../../../../src/features/challenge/challenges/ticTacToe/opponent";
import { ticTacToeRules } from "../../../../../src/features/challenge/challenges/ticTacToe/ticTacToeRules";
import { getOutcome } from "../../../../../test/challenges/playTurns";
import {
  hasWon,
  listEmptyIndexes,
} from "../../../../../test/solvers/ticTacToeSolver";

/** Parses three rows such as "XO. ... ..X". */
function parseBoard(rows: string) {
  return Array.from(rows.replaceAll(" ", ""), (mark) =>
    mark === "." ? null : mark,
  );
}

function playMove(
  rows: string,
  cellIndex: number,
  random = createSeededRandom(1),
) {
  const state = {
    difficulty: "hard",
    board: parseBoard(rows),
    replyIndex: null,
  };
  return ticTacToeRules.applyAction(state, { cellIndex }, random);
}

/** Counts X's wins over every move by X and every reply that the opponent might pick. */
function countPlayerWins(board, difficulty): number {
  let winCount = 0;
  for (const cellIndex of listEmptyIndexes(board)) {
    const nextBoard = board.with(cellIndex, "X");
    if (hasWon(nextBoard, "X")) {
      winCount++;
      continue;
    }
    for (const replyIndex of getCandidateReplies(nextBoard, difficulty)) {
      const replyBoard = nextBoard.with(replyIndex, "O");
      if (!hasWon(replyBoard, "O")) {
        winCount += countPlayerWins(replyBoard, difficulty);
      }
    }
  }
  return winCount;
}

it("loses no line of play on Hard", () => {
  expect(countPlayerWins(parseBoard("... ... ..."), "hard")).toBe(0);
});

it("can be beaten with a fork on Medium", () => {
  expect(countPlayerWins(parseBoard("X.. .O. ..."), "medium")).toBeGreaterThan(
    0,
  );
});

it.each([
  ["easy", "any empty cell", "XX. OO. X..", [2, 5, 7, 8]],
  ["medium", "a win before a block", "XX. OO. X..", [5]],
  ["medium", "a block", "XX. .O. ...", [2]],
  [
    "medium",
    "any empty cell without a threat",
    "X.. .O. ..X",
    [1, 2, 3, 5, 6, 7],
  ],
  ["hard", "any optimal cell", "X.. .O. ..X", [1, 3, 5, 7]],
])(
  "replies on %s with %s",
  (difficulty, _description, rows, expectedIndexes) => {
    expect(getCandidateReplies(parseBoard(rows), difficulty)).toEqual(
      expectedIndexes,
    );
  },
);

it.each([
  [0, 0],
  [0.99, 8],
])(
  "answers the centre for the random value %d at index %i",
  (randomValue, expectedIndex) => {
    expect(playMove("... ... ...", 4, () => randomValue).replyIndex).toBe(
      expectedIndex,
    );
  },
);

it.each([
  ["a win", "solved", "XX. OO. ...", 2],
  ["a draw", "solved", "XOX XOO OX.", 8],
  ["the opponent's line", "lost", "XX. OO. ...", 6],
])("treats %s as %s", (_description, expectedOutcome, rows, cellIndex) => {
  expect(getOutcome(ticTacToeRules, playMove(rows, cellIndex))).toBe(
    expectedOutcome,
  );
});

it("ignores a move on an occupied cell", () => {
  expect(playMove("XO. ... ...", 1).board).toEqual(parseBoard("XO. ... ..."));
});
