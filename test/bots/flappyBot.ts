import type {
  FlappyAction,
  FlappyState,
} from "../../src/features/challenge/challenges/flappy/flappyRules";
import type { RealTimeBot } from "./Bot";

/** The distance above the bottom of the next gap at which the bot flaps. */
const FLAP_MARGIN = 55;

export const flappyBot: RealTimeBot<FlappyState, FlappyAction> = {
  intervalMs: 100,
  getAction({ gates, passedCount, clockY, scrollX }) {
    const isTooLow = clockY > gates[passedCount].gapBottomY - FLAP_MARGIN;
    return scrollX === 0 || isTooLow ? "flap" : null;
  },
};
