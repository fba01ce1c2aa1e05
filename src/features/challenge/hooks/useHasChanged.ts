import { useState } from "react";

/** Returns true if `value` differs from its value at mount. It keeps a remounted view from replaying an effect. */
export function useHasChanged(value: unknown): boolean {
  const [initialValue] = useState(value);
  return value !== initialValue;
}
