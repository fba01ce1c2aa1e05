import { v4 } from "uuid";

import type { RandomSource } from "./platform/types";
import { getRandomInteger } from "./random";

/** Returns a version 4 UUID. Hermes has no `crypto`, so `random` supplies the bytes. */
export function createUuid(random: RandomSource): string {
  const randomBytes = Uint8Array.from({ length: 16 }, () =>
    getRandomInteger(0, 255, random),
  );
  return v4({ random: randomBytes });
}
