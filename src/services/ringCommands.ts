import type { AppStore } from "../atoms/appStore";
import { activeSessionAtom } from "../atoms/storedStateAtoms";
import type { AppDependencies } from "../core/platform/appDependencies";
import { applySessionDismissal } from "../core/ringing/dismissal";
import { getPromptTimeMs } from "../core/ringing/oneOffRings";
import type { RingEvent } from "../core/ringing/ringSessionReducer";
import { applyRingEvent, getActiveSession } from "../core/ringing/sessionQueue";
import { patchSettings } from "../models/StoredState";
import type { CommandRunner } from "./commandRunner";

const INPUT_THROTTLE_MS = 1000;

/** No command here rejects on a storage or system failure: the runner reports it and retries. */
export function createRingCommands(
  store: AppStore,
  runner: CommandRunner,
  { clock }: AppDependencies,
) {
  let pendingInputAtMs: number | null = null;
  let isInputThrottled = false;

  function sendEvent(event: RingEvent) {
    pendingInputAtMs = null;
    return runner.runUpdate((state, { nowMs }) =>
      applyRingEvent(state, event, nowMs),
    );
  }

  function flushInput() {
    const inputAtMs = pendingInputAtMs;
    pendingInputAtMs = null;
    isInputThrottled = inputAtMs !== null;
    if (inputAtMs !== null) {
      setTimeout(flushInput, INPUT_THROTTLE_MS);
      void runner.runTransientUpdate((state) =>
        getActiveSession(state)?.state === "solving"
          ? applyRingEvent(state, "input", inputAtMs)
          : state,
      );
    }
  }

  return {
    pauseRinging: () => sendEvent("stop"),
    startSolving: () => sendEvent("solve"),
    leaveChallenge: () => sendEvent("leave"),

    /** Moves the mute deadline, with at most one native call in `INPUT_THROTTLE_MS`. */
    reportInput() {
      if (store.get(activeSessionAtom)?.state !== "solving") {
        void sendEvent("input");
        return;
      }
      pendingInputAtMs = clock.getNowMs();
      if (!isInputThrottled) {
        flushInput();
      }
    },

    /** Dismisses the session `sessionId`. A repeated call cannot dismiss the next one in the queue. */
    completeChallenge(sessionId: string) {
      pendingInputAtMs = null;
      return runner.runUpdate((state, context) => {
        const session = getActiveSession(state);
        if (session?.id !== sessionId) {
          return state;
        }
        // The winning move is input too, so a win at the idle timeout still counts.
        const solvingState = applyRingEvent(state, "input", context.nowMs);
        const dismissedState = applyRingEvent(
          solvingState,
          "success",
          context.nowMs,
        );
        return applySessionDismissal(
          dismissedState,
          session,
          context.nowMs,
          context,
        );
      });
    },

    /** Cancels each wake-up check whose prompt is due. */
    confirmAwake: () =>
      runner.runUpdate((state, { nowMs }) =>
        patchSettings(state, {
          wakeUpChecks: state.settings.wakeUpChecks.filter(
            (wakeUpCheck) => getPromptTimeMs(wakeUpCheck) > nowMs,
          ),
        }),
      ),
  };
}
