import {
  type G2048Action,
  type G2048State,
  slideTiles,
} from "../../src/features/challenge/challenges/g2048/g2048Rules";
import type { Bot } from "./Bot";
import { findBestItem } from "./findBestItem";

const DIRECTIONS = ["left", "down", "right", "up"] as const;
const LOOKAHEAD_MOVE_COUNT = 2;

/** Returns the highest total of merged values over the last move and `moveCount` more. */
function getMergeScore(state: G2048State | null, moveCount: number): number {
  if (state === null) {
    return 0;
  }
  const score = state.consumedTiles.reduce((sum, tile) => sum + tile.value, 0);
  if (moveCount === 0) {
    return score;
  }
  const nextScores = DIRECTIONS.map((direction) =>
    getMergeScore(slideTiles(state, direction), moveCount - 1),
  );
  // A later merge counts less, because a spawn can prevent it.
  return score + 0.8 * Math.max(...nextScores);
}

export const g2048Bot: Bot<G2048State, G2048Action> = {
  getAction(state) {
    const legalDirections = DIRECTIONS.filter(
      (direction) => slideTiles(state, direction) !== null,
    );
    return {
      direction: findBestItem(legalDirections, (direction) =>
        getMergeScore(slideTiles(state, direction), LOOKAHEAD_MOVE_COUNT),
      ),
    };
  },
};
