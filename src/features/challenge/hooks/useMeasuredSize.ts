import { useLayoutEffect, useRef } from "react";
import type { LayoutChangeEvent, View } from "react-native";

import { useLatestCallback } from "../../../hooks/useLatestCallback";

/**
 * Returns the props that make a `View` call `onSize` before its first frame and on each resize.
 * `onLayout` alone can arrive a frame late, which shows each time a loss remounts the view.
 */
export function useMeasuredSize(
  onSize: (size: { width: number; height: number }) => void,
) {
  const ref = useRef<View>(null);
  const handleSize = useLatestCallback(onSize);

  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, width, height) =>
      handleSize({ width, height }),
    );
  }, [handleSize]);

  return {
    ref,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      handleSize(nativeEvent.layout),
  };
}
