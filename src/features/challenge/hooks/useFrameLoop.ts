import { useEffect } from "react";

import { useIsAppActive } from "../../../hooks/useIsAppActive";

/** Calls `onFrame` once a frame while `isEnabled` is true and the app is active. */
export function useFrameLoop(isEnabled: boolean, onFrame: () => void): void {
  const isRunning = useIsAppActive() && isEnabled;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    function handleFrame() {
      frameId = requestAnimationFrame(handleFrame);
      onFrame();
    }
    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isRunning, onFrame]);
}
