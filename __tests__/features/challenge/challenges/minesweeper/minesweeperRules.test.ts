import { createSeededRandom } from "../../../../../dev/fakes/seededRandom";
import { minesweeperRules } from "../../../../../src/features/challenge/challenges/minesweeper/minesweeperRules";
import { getOutcome } from "../../../../../test/challenges/playTurns";
import { listBlockIndexes } from "../../../../../test/solvers/minesweeperSolver";

const tapCell = (cellIndex: number) => ({ type: "tapCell", cellIndex });
const toggleFlag = (cellIndex: number) => ({ type: "toggleFlag", cellIndex });

/** The seed is fixed, so the same first tap always lays the same mines. */
function playActions(actions, difficulty = "easy") {
  const random = createSeededRandom(1);
  return actions.reduce(
    (state, action) => minesweeperRules.applyAction(state, action, random),
    minesweeperRules.createState(difficulty, random),
  );
}

it.each([
  ["easy", 64, 8],
  ["medium", 81, 12],
  ["hard", 100, 16],
])("has on %s %i cells and %i mines", (difficulty, cellCount, mineCount) => {
  const { hasMine } = playActions([tapCell(0)], difficulty).minefield;

  expect(hasMine).toHaveLength(cellCount);
  expect(hasMine.filter(Boolean)).toHaveLength(mineCount);
});

it("reveals every neighbour of a revealed zero", () => {
  const { statuses, minefield } = playActions([tapCell(27)]);

  const neighborStatuses = [...statuses.keys()]
    .filter(
      (index) =>
        statuses[index] === "revealed" &&
        minefield.adjacentMineCounts[index] === 0,
    )
    .flatMap((index) => listBlockIndexes(index, 8))
    .map((index) => statuses[index]);
  expect(new Set(neighborStatuses)).toEqual(new Set(["revealed"]));
});

it("is lost by a tap on a mine", () => {
  const mineIndex = playActions([tapCell(0)]).minefield.hasMine.indexOf(true);

  const state = playActions([tapCell(0), tapCell(mineIndex)]);

  expect(getOutcome(minesweeperRules, state)).toBe("lost");
});

it.each([
  ["flagged", "a flag", [toggleFlag(0)]],
  ["covered", "a second flag", [toggleFlag(0), toggleFlag(0)]],
  ["flagged", "a tap on its flag", [toggleFlag(0), tapCell(0)]],
  ["revealed", "a tap and then a flag", [tapCell(0), toggleFlag(0)]],
  [
    "flagged",
    "a tap in flag mode",
    [{ type: "setTapMode", tapMode: "flag" }, tapCell(0)],
  ],
])("leaves a cell %s after %s", (expectedStatus, _description, actions) => {
  expect(playActions(actions).statuses[0]).toBe(expectedStatus);
});
