import { useEffect } from "react";

/** Calls `onFrame` once a frame while `isEnabled` is true. */
export function useFrameLoop(isEnabled: boolean, onFrame: () => void): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function handleFrame() {
      frameId = requestAnimationFrame(handleFrame);
      onFrame();
    }
    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled, onFrame]);
}
