import { type Atom, atom } from "jotai";

import type { AppStore } from "../../../atoms/appStore";
import type { RandomSource } from "../../../core/platform/types";
import type { Difficulty } from "../../../models/Challenge";
import type { ChallengeRules } from "../contract";

export const STEP_MS = 4;
/** The part of a frame that exceeds this is not simulated. */
const MAX_FRAME_MS = 50;

interface Round {
  /** `waiting` lasts until the round's first action, and `paused` until the next action. */
  phase: "waiting" | "playing" | "paused" | "solved";
  lossCount: number;
}

export interface ChallengeRunner<State = unknown, Action = unknown> {
  stateAtom: Atom<State>;
  roundAtom: Atom<Round>;
  /** Advances to `nowMs` first, so the result does not depend on the frame rate. */
  applyAction(action: Action, nowMs: number): void;
  /** Runs every whole step up to `nowMs`. */
  advanceTo(nowMs: number): void;
  /** Stops the time of a round in play until the next action. */
  pauseRound(): void;
}

/** Runs `rules` through fixed time steps, losses and restarts, and publishes the result to `store`. */
export function createChallengeRunner<State, Action>(
  rules: ChallengeRules<State, Action>,
  difficulty: Difficulty,
  random: RandomSource,
  store: AppStore,
): ChallengeRunner<State, Action> {
  const stateAtom = atom(rules.createState(difficulty, random));
  const roundAtom = atom<Round>({ phase: "waiting", lossCount: 0 });
  let previousNowMs = 0;
  let unsimulatedMs = 0;

  function isSolved(state: State): boolean {
    const { currentValue, targetValue } = rules.getProgress(state);
    return currentValue >= targetValue;
  }

  function publishState(state: State) {
    const { lossCount } = store.get(roundAtom);
    if (isSolved(state)) {
      store.set(stateAtom, state);
      store.set(roundAtom, { phase: "solved", lossCount });
    } else if (rules.isLost?.(state)) {
      store.set(stateAtom, rules.createState(difficulty, random));
      store.set(roundAtom, { phase: "waiting", lossCount: lossCount + 1 });
    } else {
      store.set(stateAtom, state);
    }
  }

  function advanceTo(nowMs: number) {
    if (
      rules.advanceTime === undefined ||
      store.get(roundAtom).phase !== "playing"
    ) {
      return;
    }
    unsimulatedMs += Math.min(Math.max(nowMs - previousNowMs, 0), MAX_FRAME_MS);
    previousNowMs = nowMs;
    let state = store.get(stateAtom);
    while (
      unsimulatedMs >= STEP_MS &&
      !isSolved(state) &&
      !rules.isLost?.(state)
    ) {
      state = rules.advanceTime(state, STEP_MS, random);
      unsimulatedMs -= STEP_MS;
    }
    publishState(state);
  }

  function applyAction(action: Action, nowMs: number) {
    const round = store.get(roundAtom);
    if (round.phase === "waiting" || round.phase === "paused") {
      previousNowMs = nowMs;
      unsimulatedMs = 0;
      store.set(roundAtom, { ...round, phase: "playing" });
    }
    advanceTo(nowMs);
    // An action that arrives after its round has ended must not start the next one.
    if (store.get(roundAtom).phase === "playing") {
      publishState(rules.applyAction(store.get(stateAtom), action, random));
    }
  }

  function pauseRound() {
    const round = store.get(roundAtom);
    if (round.phase === "playing") {
      store.set(roundAtom, { ...round, phase: "paused" });
    }
  }

  return { stateAtom, roundAtom, applyAction, advanceTo, pauseRound };
}
