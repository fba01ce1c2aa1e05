import fc from "fast-check";

import { EVERY_DAY } from "../../builders";
import { createWeightedArbitrary } from "./stepDefinition";

/** Times that collide with each other, with watchdogs and wake-up checks, with DST and with midnight. */
const EDGE_TIMES = [
  [7, 0],
  [7, 1],
  [7, 5],
  [7, 7],
  [0, 0],
  [0, 30],
  [1, 45],
  [2, 15],
  [23, 30],
  [23, 59],
];

export const timeArbitrary = createWeightedArbitrary(
  [3, fc.constantFrom(...EDGE_TIMES)],
  [1, fc.tuple(fc.nat(23), fc.nat(59))],
).map(([hour, minute]) => ({ hour, minute }));

export const daysArbitrary = createWeightedArbitrary(
  [3, fc.constant(EVERY_DAY)],
  [2, fc.constant([])],
  [3, fc.subarray(EVERY_DAY, { minLength: 1 })],
).map((repeatDays) => ({ repeatDays }));

export const optionArbitrary = fc.constantFrom<object>(
  {},
  { wakeUpCheckEnabled: true },
  { wakeUpCheckEnabled: true, name: "Gym" },
  { wakeUpCheckEnabled: false },
  { name: "School" },
  { ringtoneId: "shuffle" },
  { challengeType: "math" },
  { challengeType: "password", enabled: true },
  { enabled: false },
);
