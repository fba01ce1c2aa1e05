import { useEffect, useState } from "react";

import { useIsAppActive } from "../../../../hooks/useIsAppActive";
import { useServices } from "../../../../hooks/useServices";
import { createShakeDetector } from "./shakeDetector";

const SAMPLE_TIMEOUT_MS = 3000;

/**
 * Calls `onShake` for each shake while the app is active. After a sensor error or 3 s without
 * a sample, it calls `onUnavailable` and returns false until the next sample.
 * Both callbacks must be stable.
 */
export function useShakeSensor(
  onShake: () => void,
  onUnavailable: () => void,
): boolean {
  const { accelerometer } = useServices().dependencies;
  const isAppActive = useIsAppActive();
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    const detectShake = createShakeDetector();
    let sampleTimer = setTimeout(handleFailure, SAMPLE_TIMEOUT_MS);

    function handleFailure() {
      clearTimeout(sampleTimer);
      setIsAvailable(false);
      onUnavailable();
    }

    const unsubscribe = accelerometer.addSampleListener((sample) => {
      clearTimeout(sampleTimer);
      sampleTimer = setTimeout(handleFailure, SAMPLE_TIMEOUT_MS);
      setIsAvailable(true);
      if (detectShake(sample)) {
        onShake();
      }
    }, handleFailure);

    return () => {
      clearTimeout(sampleTimer);
      unsubscribe();
    };
  }, [accelerometer, isAppActive, onShake, onUnavailable]);

  return isAvailable;
}
