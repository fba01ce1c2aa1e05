import type {
  TicTacToeAction,
  TicTacToeState,
} from "../../src/features/challenge/challenges/ticTacToe/ticTacToeRules";
import { canAvoidLoss } from "../solvers/ticTacToeSolver";
import type { Bot } from "./Bot";

/** The centre, then corners, then sides. */
const PREFERRED_INDEXES = [4, 0, 2, 6, 8, 1, 3, 5, 7];

export const ticTacToeBot: Bot<TicTacToeState, TicTacToeAction> = {
  getAction({ board }) {
    return {
      cellIndex: PREFERRED_INDEXES.find(
        (cellIndex) =>
          board[cellIndex] === null && canAvoidLoss(board, cellIndex),
      ),
    };
  },
};
