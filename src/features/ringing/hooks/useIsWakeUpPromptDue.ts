import { atom, useAtomValue } from "jotai";

import { userSettingsAtom } from "../../../atoms/storedStateAtoms";
import { getPromptTimeMs } from "../../../core/ringing/ringSource";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../hooks/useNowMs";

const firstPromptAtMsAtom = atom((get) => {
  const promptTimesMs = get(userSettingsAtom).wakeUpChecks.map(getPromptTimeMs);
  return promptTimesMs.length === 0 ? null : Math.min(...promptTimesMs);
});

/** Returns whether a wake-up check is waiting for its confirmation. */
export function useIsWakeUpPromptDue(): boolean {
  const promptAtMs = useAtomValue(firstPromptAtMsAtom);
  const nowMs = useNowMs(MINUTE_MS, promptAtMs ?? 0);
  return promptAtMs !== null && nowMs >= promptAtMs;
}
