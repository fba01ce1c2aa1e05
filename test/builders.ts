import {
  type Alarm,
  type AlarmDraft,
  DEFAULT_ALARM_DRAFT,
} from "../src/models/Alarm";
import type { Entitlement } from "../src/models/Entitlement";
import type { RingSession } from "../src/models/RingSession";

/** A Monday, when Europe/London is on UTC. */
export const START_TIME = "2027-01-11T06:00:00.000Z";
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function buildDraft(overrides: Partial<AlarmDraft> = {}): AlarmDraft {
  return { ...DEFAULT_ALARM_DRAFT, name: "Work", ...overrides };
}

/** Returns an enabled one-time alarm at 07:00 named "Work", saved at `START_TIME`. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: "alarm-a",
    ...buildDraft(),
    systemAlarmIds: [],
    createdAt: START_TIME,
    updatedAt: START_TIME,
    skippedEpochDay: null,
    shuffledRingtoneId: null,
    accountedUntilLocalMs: 0,
    missedLocalMs: null,
    ...overrides,
  };
}

/** Returns the session of `buildAlarm()` as it starts ringing on Monday. */
export function buildSession(
  overrides: Partial<RingSession> = {},
): RingSession {
  const firedAt = overrides.firedAt ?? "2027-01-11T07:00:00.000Z";
  return {
    id: "session-a",
    alarmId: "alarm-a",
    occurrenceId: `alarm-a@${Date.parse(firedAt)}`,
    firedAt,
    state: "ringing",
    pauseCount: 0,
    pausedUntil: null,
    lastInputAt: null,
    dismissedAt: null,
    firstSolveAt: null,
    externalStopCount: 0,
    isDismissalPending: false,
    kind: "alarm",
    name: "Work",
    ringtoneId: "lark",
    challengeType: "password",
    difficulty: "easy",
    ...overrides,
  };
}

export function buildEntitlement(
  overrides: Partial<Entitlement> = {},
): Entitlement {
  return {
    pro: true,
    productId: "com.puzzlark.pro",
    originalTransactionId: "transaction-1",
    verifiedAt: START_TIME,
    ...overrides,
  };
}
