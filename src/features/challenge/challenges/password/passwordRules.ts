import type { RandomSource } from "../../../../core/platform/types";
import { shuffleItems } from "../../../../core/random";
import type { Difficulty } from "../../../../models/Challenge";
import type { ChallengeRules } from "../../contract";
import { WORDS } from "./words";

const WORD_COUNTS: Record<Difficulty, number> = { easy: 1, medium: 2, hard: 3 };
const FALLBACK_ROUND_COUNT = 5;

export interface PasswordState {
  /** The phrase on screen, in upper case. */
  words: readonly string[];
  /** How many letters of the phrase have been typed. Spaces are not typed. */
  typedCount: number;
  /** Wrong keys since the last correct one. */
  errorCount: number;
  /** The one-word phrases that follow this one. Only the fallback has any. */
  queuedWords: readonly string[];
}

export interface PasswordAction {
  letter: string;
}

function pickWords(wordCount: number, random: RandomSource): string[] {
  return shuffleItems(WORDS, random).slice(0, wordCount);
}

function typeLetter(
  state: PasswordState,
  { letter }: PasswordAction,
): PasswordState {
  const letters = state.words.join("");
  if (letter.toUpperCase() !== letters[state.typedCount]) {
    return { ...state, errorCount: state.errorCount + 1 };
  }
  const typedCount = state.typedCount + 1;
  if (typedCount === letters.length && state.queuedWords.length > 0) {
    const [nextWord, ...queuedWords] = state.queuedWords;
    return { words: [nextWord], typedCount: 0, errorCount: 0, queuedWords };
  }
  return { ...state, typedCount, errorCount: 0 };
}

export const passwordRules: ChallengeRules<PasswordState, PasswordAction> = {
  createState: (difficulty, random) => ({
    words: pickWords(WORD_COUNTS[difficulty], random),
    typedCount: 0,
    errorCount: 0,
    queuedWords: [],
  }),
  applyAction: typeLetter,
  getProgress: ({ words, typedCount }) => ({
    currentValue: typedCount,
    targetValue: words.join("").length,
  }),
};

/** Five rounds of one word. Its progress counts words. */
export const fallbackRules: ChallengeRules<PasswordState, PasswordAction> = {
  createState(_difficulty, random) {
    const [firstWord, ...queuedWords] = pickWords(FALLBACK_ROUND_COUNT, random);
    return { words: [firstWord], typedCount: 0, errorCount: 0, queuedWords };
  },
  applyAction: typeLetter,
  getProgress({ words: [word], typedCount, queuedWords }) {
    const remainingCount =
      queuedWords.length + (typedCount < word.length ? 1 : 0);
    return {
      currentValue: FALLBACK_ROUND_COUNT - remainingCount,
      targetValue: FALLBACK_ROUND_COUNT,
    };
  },
};
