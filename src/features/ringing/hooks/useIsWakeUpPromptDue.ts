import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";

import {
  activeSessionAtom,
  userSettingsAtom,
} from "../../../atoms/storedStateAtoms";
import { getPromptTimeMs } from "../../../core/ringing/oneOffRings";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../hooks/useNowMs";
import { useServices } from "../../../hooks/useServices";

const firstPromptAtMsAtom = atom((get) => {
  const promptTimesMs = get(userSettingsAtom).wakeUpChecks.map(getPromptTimeMs);
  return promptTimesMs.length === 0 ? null : Math.min(...promptTimesMs);
});

/** Returns whether a wake-up check is waiting for its confirmation. */
export function useIsWakeUpPromptDue(): boolean {
  const { commands } = useServices();
  const promptAtMs = useAtomValue(firstPromptAtMsAtom);
  const nowMs = useNowMs(MINUTE_MS, promptAtMs ?? 0);
  const isSolving = useAtomValue(activeSessionAtom)?.state === "solving";
  const isDue = promptAtMs !== null && nowMs >= promptAtMs;

  // Another alarm's challenge hides the prompt, so playing it counts as the confirmation.
  useEffect(() => {
    if (isDue && isSolving) {
      void commands.confirmAwake();
    }
  }, [commands, isDue, isSolving]);

  return isDue;
}
