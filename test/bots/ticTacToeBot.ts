import type {
  TicTacToeAction,
  TicTacToeState,
} from "../../src/features/challenge/challenges/ticTacToe/ticTacToeRules";
import { canAvoidLoss } from "../solvers/ticTacToeSolver";

/** The centre, then corners, then sides. */
const PREFERRED_INDEXES = [4, 0, 2, 6, 8, 1, 3, 5, 7];

export function chooseTicTacToeAction({
  board,
}: TicTacToeState): TicTacToeAction {
  return {
    cellIndex: PREFERRED_INDEXES.find(
      (cellIndex) =>
        board[cellIndex] === null && canAvoidLoss(board, cellIndex),
    ),
  };
}
