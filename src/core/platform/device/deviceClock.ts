import { uses24HourClock } from "react-native-localize";

import type { Clock } from "../types";

export function createDeviceClock(): Clock {
  return { getNowMs: () => Date.now(), uses24HourClock };
}
