import { useEffect } from "react";
import {
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

/** Returns a value that animates from 0 to 1, starting `delayMs` after the component mounts. */
export function useMountProgress(
  durationMs: number,
  delayMs = 0,
): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withDelay(
      delayMs,
      withTiming(1, { duration: durationMs }),
    );
  }, [delayMs, durationMs, progress]);

  return progress;
}
