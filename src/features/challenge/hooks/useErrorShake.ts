import { useEffect, useRef } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

/** Returns an animated style that shakes sideways each time `errorCount` increases. */
export function useErrorShake(errorCount: number) {
  const offsetX = useSharedValue(0);
  const previousCountRef = useRef(errorCount);

  useEffect(() => {
    if (errorCount > previousCountRef.current) {
      offsetX.value = withSequence(
        ...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 50 })),
      );
    }
    previousCountRef.current = errorCount;
  }, [errorCount, offsetX]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }],
  }));
}
