import type {
  AlarmStatus,
  NamedOccurrence,
  NativeScheduleEntry,
  RingOptions,
} from "../../src/core/platform/native/NativeAndroidAlarms";
import type {
  FiredOccurrence,
  MuteReason,
} from "../../src/core/platform/systemAlarms";

export type StoredOccurrence = FiredOccurrence & {
  ringOptions: RingOptions | null;
};

export interface SoundState {
  refireAtMs: number;
  muteReason: MuteReason | null;
  isFirstRing: boolean;
}

/** Immutable. A field keeps its identity until its value changes. */
export interface AlarmState {
  entries: NativeScheduleEntry[];
  activeFromOverrides: Record<string, number>;
  occurrences: StoredOccurrence[];
  sound: SoundState | null;
}

export type AlarmCommand =
  | { type: "setSchedule"; entries: NativeScheduleEntry[] }
  | { type: "mute"; untilMs: number; muteReason: MuteReason }
  | { type: "dismiss"; occurrenceId: string }
  | { type: "pressStop" }
  | { type: "resume" };

export interface AlarmPlan {
  state: AlarmState;
  nextOccurrences: NamedOccurrence[];
  ring: AlarmStatus["ring"];
  wakeAtMs: number | null;
}

export const EMPTY_ALARM_STATE: AlarmState = {
  entries: [],
  activeFromOverrides: {},
  occurrences: [],
  sound: null,
};

export function isOpen({ dismissedAtMs }: FiredOccurrence): boolean {
  return dismissedAtMs === null;
}

export function getHeadOccurrence({
  occurrences,
}: AlarmState): StoredOccurrence | undefined {
  return occurrences
    .filter(isOpen)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)[0];
}

export function isAudible({ sound }: AlarmState): boolean {
  return sound !== null && sound.muteReason === null;
}

const firedIdsCache = new WeakMap<StoredOccurrence[], Set<string>>();

export function getFiredIds({ occurrences }: AlarmState): Set<string> {
  if (!firedIdsCache.has(occurrences)) {
    const firedIds = occurrences.map(({ occurrenceId }) => occurrenceId);
    firedIdsCache.set(occurrences, new Set(firedIds));
  }
  return firedIdsCache.get(occurrences)!;
}
