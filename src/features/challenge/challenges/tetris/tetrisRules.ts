import type { RandomSource } from "../../../../core/platform/types";
import { shuffleItems } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import {
  addPiece,
  canFitPiece,
  clearRows,
  COLUMN_COUNT,
  createPlayfield,
  findFullRowIndexes,
  getLandedPiece,
  type Playfield,
} from "./playfield";
import {
  getBoxSize,
  listRotationCandidates,
  type Piece,
  PIECE_TYPES,
  type PieceType,
  translatePiece,
} from "./tetrominoes";

export const PREVIEW_PIECE_COUNT = 3;
const LOCK_DELAY_MS = 500;
const MAX_LOCK_RESET_COUNT = 15;

const LEVELS = {
  easy: { targetLineCount: 4, fallIntervalMs: 1000 },
  medium: { targetLineCount: 8, fallIntervalMs: 800 },
  hard: { targetLineCount: 12, fallIntervalMs: 650 },
};

export interface TetrisState {
  playfield: Playfield;
  piece: Piece;
  /** The pieces that follow `piece`: at least `PREVIEW_PIECE_COUNT` of them. */
  queuedTypes: readonly PieceType[];
  fallIntervalMs: number;
  fallElapsedMs: number;
  /** How long `piece` has been unable to fall since the last reset of the lock delay. */
  lockElapsedMs: number;
  lockResetCount: number;
  lockedPieceCount: number;
  lastLockedPiece: Piece | null;
  /** The indexes that the rows of the most recent clear had before it. */
  lastClearedRowIndexes: readonly number[];
  clearedLineCount: number;
  targetLineCount: number;
}

export type TetrisAction = "left" | "right" | "rotate" | "drop";

/** Returns the state fields for the first piece of `queuedTypes`. A short queue gains a shuffled bag. */
function spawnPiece(queuedTypes: readonly PieceType[], random: RandomSource) {
  const [type, ...remainingTypes] =
    queuedTypes.length > PREVIEW_PIECE_COUNT
      ? queuedTypes
      : [...queuedTypes, ...shuffleItems(PIECE_TYPES, random)];
  const column = Math.floor((COLUMN_COUNT - getBoxSize(type)) / 2);
  return {
    piece: { type, rotation: 0, column, row: 0 },
    queuedTypes: remainingTypes,
    fallElapsedMs: 0,
    lockElapsedMs: 0,
    lockResetCount: 0,
  };
}

function createState(
  difficulty: Difficulty,
  random: RandomSource,
): TetrisState {
  return {
    ...LEVELS[difficulty],
    ...spawnPiece([], random),
    playfield: createPlayfield(),
    lockedPieceCount: 0,
    lastLockedPiece: null,
    lastClearedRowIndexes: [],
    clearedLineCount: 0,
  };
}

/** Locks the piece where it lands, clears the full rows and spawns the next piece. */
function lockPiece(state: TetrisState, random: RandomSource): TetrisState {
  const landedPiece = getLandedPiece(state.playfield, state.piece);
  const playfield = addPiece(state.playfield, landedPiece);
  const fullRowIndexes = findFullRowIndexes(playfield);
  return {
    ...state,
    ...spawnPiece(state.queuedTypes, random),
    playfield: clearRows(playfield, fullRowIndexes),
    lockedPieceCount: state.lockedPieceCount + 1,
    lastLockedPiece: landedPiece,
    lastClearedRowIndexes:
      fullRowIndexes.length > 0 ? fullRowIndexes : state.lastClearedRowIndexes,
    clearedLineCount: state.clearedLineCount + fullRowIndexes.length,
  };
}

/** Replaces the piece with the first of `candidates` that fits, if any does. */
function movePiece(state: TetrisState, candidates: Piece[]): TetrisState {
  const piece = candidates.find((candidate) =>
    canFitPiece(state.playfield, candidate),
  );
  if (piece === undefined) {
    return state;
  }
  if (state.lockElapsedMs > 0 && state.lockResetCount < MAX_LOCK_RESET_COUNT) {
    const lockResetCount = state.lockResetCount + 1;
    return { ...state, piece, lockElapsedMs: 0, lockResetCount };
  }
  return { ...state, piece };
}

function applyAction(
  state: TetrisState,
  action: TetrisAction,
  random: RandomSource,
): TetrisState {
  switch (action) {
    case "left":
      return movePiece(state, [translatePiece(state.piece, -1, 0)]);
    case "right":
      return movePiece(state, [translatePiece(state.piece, 1, 0)]);
    case "rotate":
      return movePiece(state, listRotationCandidates(state.piece));
    case "drop":
      return lockPiece(state, random);
  }
}

function advanceTime(
  state: TetrisState,
  stepMs: number,
  random: RandomSource,
): TetrisState {
  const canFall = canFitPiece(state.playfield, state.piece, 1);
  if (!canFall) {
    const lockElapsedMs = state.lockElapsedMs + stepMs;
    return lockElapsedMs < LOCK_DELAY_MS
      ? { ...state, lockElapsedMs }
      : lockPiece(state, random);
  }
  const fallElapsedMs = state.fallElapsedMs + stepMs;
  if (fallElapsedMs < state.fallIntervalMs) {
    return { ...state, fallElapsedMs };
  }
  return {
    ...state,
    piece: translatePiece(state.piece, 0, 1),
    fallElapsedMs: fallElapsedMs - state.fallIntervalMs,
  };
}

export const tetrisRules: ChallengeRules<TetrisState, TetrisAction> = {
  createState,
  applyAction,
  advanceTime,
  getProgress: ({ clearedLineCount, targetLineCount }) => ({
    currentValue: clearedLineCount,
    targetValue: targetLineCount,
  }),
  isLost: ({ playfield, piece }) => !canFitPiece(playfield, piece),
};
