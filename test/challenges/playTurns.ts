import { createSeededRandom } from "../../dev/fakes/seededRandom";
import type { ChallengeRules } from "../../src/features/challenge/contract";
import type { Difficulty } from "../../src/models/Challenge";
import type { Bot } from "../bots/Bot";

const MAX_ACTION_COUNT = 1000;

export function listSeeds(seedCount: number): number[] {
  return Array.from({ length: seedCount }, (_seed, index) => index + 1);
}

export function getOutcome<State>(
  rules: ChallengeRules<State, unknown>,
  state: State,
) {
  const { currentValue, targetValue } = rules.getProgress(state);
  if (currentValue >= targetValue) {
    return "solved";
  }
  return rules.isLost?.(state) ? "lost" : "playing";
}

/** Plays one round of turn-based `rules` with `bot`, and returns its outcome. */
export function playTurns<State, Action>(
  rules: ChallengeRules<State, Action>,
  bot: Bot<State, Action>,
  difficulty: Difficulty,
  seed = 1,
) {
  const random = createSeededRandom(seed);
  let state = rules.createState(difficulty, random);
  for (
    let actionCount = 0;
    actionCount < MAX_ACTION_COUNT && getOutcome(rules, state) === "playing";
    actionCount++
  ) {
    state = rules.applyAction(state, bot.getAction(state), random);
  }
  return getOutcome(rules, state);
}
