import { useEffect, useState } from "react";

const FLASH_DURATION_MS = 600;

/** Returns true for 600 ms after `errorCount` increases. It uses a timer, so it works with Reduce Motion. */
export function useErrorFlash(errorCount: number): boolean {
  const [flashedCount, setFlashedCount] = useState(errorCount);
  if (errorCount < flashedCount) {
    setFlashedCount(errorCount);
  }
  const isFlashing = errorCount > flashedCount;

  useEffect(() => {
    if (isFlashing) {
      const timer = setTimeout(
        () => setFlashedCount(errorCount),
        FLASH_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [errorCount, isFlashing]);

  return isFlashing;
}
