import { useEffect, useRef } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 480;

/** Returns a shared value that is 1 at mount, and runs from 0 to 1 each time `value` changes. */
export function useChangeProgress(value: unknown): SharedValue<number> {
  const progress = useSharedValue(1);
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value !== previousValueRef.current) {
      previousValueRef.current = value;
      progress.value = 0;
      progress.value = withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.quad),
      });
    }
  }, [progress, value]);

  return progress;
}
