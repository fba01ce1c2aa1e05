import { useRef, useState } from "react";

import type { StoreOutcome } from "../services/entitlementCommands";

/** Runs one store command at a time, so a double tap starts it once. */
export function useStoreRequest(onOutcome: (outcome: StoreOutcome) => void) {
  const [isWaiting, setIsWaiting] = useState(false);
  // Two taps can arrive before the next render.
  const isWaitingRef = useRef(false);

  async function runRequest(command: () => Promise<StoreOutcome>) {
    if (isWaitingRef.current) {
      return;
    }
    isWaitingRef.current = true;
    setIsWaiting(true);
    const outcome = await command();
    isWaitingRef.current = false;
    setIsWaiting(false);
    onOutcome(outcome);
  }

  return { isWaiting, runRequest };
}
