import type { RandomSource } from "../../../../core/platform/types";
import { getRandomItem } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import type { Direction } from "../../logic/direction";
import { listCellIndexes, listColumns, listRows } from "../../logic/squareGrid";

export const SIDE_LENGTH = 4;
const CELL_INDEXES = listCellIndexes(SIDE_LENGTH);
const TARGET_VALUES: Record<Difficulty, number> = {
  easy: 128,
  medium: 256,
  hard: 512,
};
const SPAWN_TWO_PROBABILITY = 0.9;

/** The rows or columns of each move. Each starts at the side that the tiles slide toward. */
const LINES_BY_DIRECTION: Record<Direction, number[][]> = {
  left: listRows(SIDE_LENGTH),
  right: listRows(SIDE_LENGTH).map((row) => row.reverse()),
  up: listColumns(SIDE_LENGTH),
  down: listColumns(SIDE_LENGTH).map((column) => column.reverse()),
};

export interface NumberTile {
  /** Stays the same while the tile slides. A newer tile has a greater `id`. */
  id: number;
  value: number;
  cellIndex: number;
  source: "spawn" | "merge";
}

export interface G2048State {
  tiles: readonly NumberTile[];
  /** The pairs that the last move merged, each at the cell of its sum. */
  consumedTiles: readonly NumberTile[];
  nextTileId: number;
  targetValue: number;
  /** The last action, if it moved no tile. */
  blockedAction: G2048Action | null;
}

export interface G2048Action {
  direction: Direction;
}

function getTilesByCell({ tiles }: G2048State): (NumberTile | undefined)[] {
  const tilesByCell = new Array(CELL_INDEXES.length);
  for (const tile of tiles) {
    tilesByCell[tile.cellIndex] = tile;
  }
  return tilesByCell;
}

function insertRandomTile(state: G2048State, random: RandomSource): G2048State {
  const tilesByCell = getTilesByCell(state);
  const emptyIndexes = CELL_INDEXES.filter(
    (cellIndex) => tilesByCell[cellIndex] === undefined,
  );
  const tile: NumberTile = {
    id: state.nextTileId,
    value: random() < SPAWN_TWO_PROBABILITY ? 2 : 4,
    cellIndex: getRandomItem(emptyIndexes, random),
    source: "spawn",
  };
  return { ...state, tiles: [...state.tiles, tile], nextTileId: tile.id + 1 };
}

/** Slides and merges without a spawn. Returns null if no tile moves. */
export function slideTiles(
  state: G2048State,
  direction: Direction,
): G2048State | null {
  const tilesByCell = getTilesByCell(state);
  const tiles: NumberTile[] = [];
  const consumedTiles: NumberTile[] = [];
  let { nextTileId } = state;

  for (const line of LINES_BY_DIRECTION[direction]) {
    const queue = line
      .map((cellIndex) => tilesByCell[cellIndex])
      .filter((tile) => tile !== undefined);
    for (const cellIndex of line) {
      const tile = queue.shift();
      if (tile === undefined) {
        break;
      }
      if (tile.value === queue[0]?.value) {
        consumedTiles.push({ ...tile, cellIndex }, { ...queue[0], cellIndex });
        queue.shift();
        tiles.push({
          id: nextTileId++,
          value: tile.value * 2,
          cellIndex,
          source: "merge",
        });
      } else {
        tiles.push(
          tile.cellIndex === cellIndex ? tile : { ...tile, cellIndex },
        );
      }
    }
  }

  const hasMoved = tiles.some((tile) => tile !== tilesByCell[tile.cellIndex]);
  return hasMoved
    ? { ...state, tiles, consumedTiles, nextTileId, blockedAction: null }
    : null;
}

export function getHighestValue({ tiles }: G2048State): number {
  return Math.max(...tiles.map((tile) => tile.value));
}

export const g2048Rules: ChallengeRules<G2048State, G2048Action> = {
  createState(difficulty, random) {
    const emptyState: G2048State = {
      tiles: [],
      consumedTiles: [],
      nextTileId: 0,
      targetValue: TARGET_VALUES[difficulty],
      blockedAction: null,
    };
    return insertRandomTile(insertRandomTile(emptyState, random), random);
  },
  applyAction(state, action, random) {
    const movedState = slideTiles(state, action.direction);
    return movedState === null
      ? { ...state, blockedAction: action }
      : insertRandomTile(movedState, random);
  },
  getProgress: (state) => ({
    currentValue: getHighestValue(state),
    targetValue: state.targetValue,
  }),
  // On a full board only a merge moves a tile, so one direction for each axis is enough.
  isLost: (state) =>
    state.tiles.length === CELL_INDEXES.length &&
    slideTiles(state, "left") === null &&
    slideTiles(state, "up") === null,
};
