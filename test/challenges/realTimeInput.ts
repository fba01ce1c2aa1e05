import type { ChallengeType } from "../../src/models/Challenge";
import { advanceBy } from "../renderApp";
import { renderChallenge } from "./renderChallenge";

const IDLE_TIMEOUT_MS = 30_000;

/** Declares the tests that every real-time view must pass. `sendInput` makes one move. */
export function describeRealTimeInput(
  challengeType: ChallengeType,
  sendInput: () => void,
) {
  describe("real-time input", () => {
    it("does not move before the first input", async () => {
      const { getState } = await renderChallenge(challengeType);
      const initialState = getState();

      await advanceBy(2000);

      expect(getState()).toBe(initialState);
    });

    it("reports no input after the user's last one", async () => {
      const { onInput } = await renderChallenge(challengeType);
      sendInput();

      await advanceBy(IDLE_TIMEOUT_MS);

      expect(onInput).toHaveBeenCalledTimes(1);
    });
  });
}
