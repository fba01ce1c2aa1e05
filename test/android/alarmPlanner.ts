// The fake of AlarmPlanner.kt. `npm run check:native` compares their results on every planner case.
import type {
  AlarmStatus,
  NamedOccurrence,
  NativeScheduleEntry,
  RingOptions,
} from "../../src/core/platform/native/NativeAndroidAlarms";
import type {
  FiredOccurrence,
  Occurrence,
} from "../../src/core/platform/systemAlarms";
import type { TimeZone } from "../../src/core/platform/types";
import {
  MAX_CLOCK_SKEW_MS,
  MAX_DELIVERY_DELAY_MS,
  MAX_DISMISSED_OCCURRENCE_COUNT,
  MUTE_DURATION_MS,
} from "../../src/core/ringing/limits";
import { DAY_MS } from "../../src/core/time/durations";
import { getEpochDay, toTimestampMs } from "../../src/core/time/localTime";
import { createOccurrenceId } from "../../src/core/time/occurrences";
import {
  type AlarmCommand,
  type AlarmPlan,
  type AlarmState,
  getFiredIds,
  getHeadOccurrence,
  isAudible,
  isOpen,
  type SoundState,
  type StoredOccurrence,
} from "./alarmState";

function getOverrideKey({ alarmId, activeFromMs }: NativeScheduleEntry) {
  return `${alarmId}@${activeFromMs}`;
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

function getRing(state: AlarmState): AlarmStatus["ring"] {
  if (state.sound === null) {
    return null;
  }
  const { occurrenceId, ringOptions } = getHeadOccurrence(state)!;
  const { refireAtMs, muteReason } = state.sound;
  return { occurrenceId, name: ringOptions!.name, refireAtMs, muteReason };
}

export class AlarmPlanner {
  constructor(
    private readonly nowMs: number,
    private readonly timeZone: TimeZone,
    private readonly canScheduleExactAlarms: boolean,
  ) {}

  createPlan(
    previousState: AlarmState,
    command: AlarmCommand | null,
  ): AlarmPlan {
    const state = { ...previousState };
    let nextOccurrences = this.advanceState(state);
    if (command !== null) {
      this.applyCommand(state, command);
      nextOccurrences = this.advanceState(state);
    }
    const wakeAtMs = Math.min(
      state.sound?.refireAtMs ?? Infinity,
      ...nextOccurrences.map(({ fireAtMs }) => fireAtMs),
    );
    const isArmed = this.canScheduleExactAlarms && wakeAtMs !== Infinity;
    return {
      state,
      nextOccurrences,
      ring: getRing(state),
      wakeAtMs: isArmed ? wakeAtMs : null,
    };
  }

  private createSound(overrides: Partial<SoundState> = {}): SoundState {
    const refireAtMs = this.nowMs + MUTE_DURATION_MS;
    return { refireAtMs, muteReason: null, isFirstRing: false, ...overrides };
  }

  private applyCommand(state: AlarmState, command: AlarmCommand): void {
    if (command.type === "setSchedule") {
      state.entries = keepIfEqual(state.entries, command.entries);
    } else if (command.type === "mute") {
      const { untilMs, muteReason } = command;
      const refireAtMs = Math.min(untilMs, this.nowMs + MUTE_DURATION_MS);
      const sound = this.createSound({ refireAtMs, muteReason });
      state.sound = keepIfEqual(state.sound, sound);
    } else if (command.type === "dismiss") {
      this.dismissOccurrence(state, command.occurrenceId);
    } else if (command.type === "pressStop" && isAudible(state)) {
      const head = getHeadOccurrence(state)!;
      const stopTimestampsMs = [...head.stopTimestampsMs, this.nowMs];
      this.replaceOccurrence(state, { ...head, stopTimestampsMs });
      state.sound = this.createSound({ muteReason: "paused" });
    } else if (command.type === "resume" && !isAudible(state)) {
      state.sound = this.createSound();
    }
  }

  private dismissOccurrence(state: AlarmState, occurrenceId: string): void {
    const occurrence = state.occurrences.find(
      (stored) => isOpen(stored) && stored.occurrenceId === occurrenceId,
    );
    if (occurrence !== undefined) {
      const dismissal = { dismissedAtMs: this.nowMs, ringOptions: null };
      this.replaceOccurrence(state, { ...occurrence, ...dismissal });
      state.sound = this.createSound();
    }
  }

  private replaceOccurrence(state: AlarmState, updated: StoredOccurrence) {
    state.occurrences = state.occurrences.map((stored) =>
      stored.occurrenceId === updated.occurrenceId ? updated : stored,
    );
    this.pruneDismissals(state);
  }

  /** Fires what is due and returns the next occurrence of each entry. */
  private advanceState(state: AlarmState): NamedOccurrence[] {
    if (state.occurrences.some((stored) => this.isFromWrongClock(stored))) {
      this.pruneDismissals(state);
    }
    this.clampActiveFrom(state);
    this.advanceSound(state);
    return this.canScheduleExactAlarms
      ? state.entries.flatMap((entry) => this.advanceEntry(state, entry) ?? [])
      : [];
  }

  private isFromWrongClock({ dismissedAtMs }: FiredOccurrence): boolean {
    return (dismissedAtMs ?? 0) > this.nowMs + MAX_CLOCK_SKEW_MS;
  }

  private pruneDismissals(state: AlarmState): void {
    state.occurrences = state.occurrences
      .filter((stored) => !isOpen(stored) && !this.isFromWrongClock(stored))
      .slice(-MAX_DISMISSED_OCCURRENCE_COUNT)
      .concat(state.occurrences.filter(isOpen));
  }

  private getActiveFromMs(state: AlarmState, entry: NativeScheduleEntry) {
    const overrideMs = state.activeFromOverrides[getOverrideKey(entry)];
    return Math.min(overrideMs ?? entry.activeFromMs, this.nowMs);
  }

  private clampActiveFrom(state: AlarmState): void {
    const overrides: Record<string, number> = {};
    for (const entry of state.entries) {
      const activeFromMs = this.getActiveFromMs(state, entry);
      if (activeFromMs < entry.activeFromMs) {
        overrides[getOverrideKey(entry)] = activeFromMs;
      }
    }
    state.activeFromOverrides = keepIfEqual(
      state.activeFromOverrides,
      overrides,
    );
  }

  private advanceSound(state: AlarmState): void {
    const refireDelayMs = (state.sound?.refireAtMs ?? 0) - this.nowMs;
    if (!state.occurrences.some(isOpen)) {
      state.sound = null;
    } else if (refireDelayMs <= 0 || refireDelayMs > MUTE_DURATION_MS) {
      state.sound = this.createSound();
    }
  }

  private advanceEntry(
    state: AlarmState,
    entry: NativeScheduleEntry,
  ): NamedOccurrence | undefined {
    const { alarmId, epochDays, timeOfDayMs, isLocalTime, ringOptions } = entry;
    const firstEpochDay = getEpochDay(this.nowMs) - 2;
    for (const epochDay of epochDays) {
      if (epochDay < firstEpochDay) {
        continue;
      }
      const scheduledMs = epochDay * DAY_MS + timeOfDayMs;
      const fireAtMs = isLocalTime
        ? toTimestampMs(scheduledMs, this.timeZone)
        : scheduledMs;
      if (this.nowMs - fireAtMs > MAX_DELIVERY_DELAY_MS) {
        continue;
      }
      const occurrenceId = createOccurrenceId(alarmId, scheduledMs);
      if (getFiredIds(state).has(occurrenceId)) {
        continue;
      }
      const occurrence = { occurrenceId, alarmId, fireAtMs };
      if (fireAtMs > this.nowMs) {
        return { ...occurrence, name: ringOptions.name };
      }
      if (fireAtMs > this.getActiveFromMs(state, entry)) {
        this.fireOccurrence(state, occurrence, ringOptions);
      }
    }
  }

  private fireOccurrence(
    state: AlarmState,
    occurrence: Occurrence,
    ringOptions: RingOptions,
  ): void {
    const isAbsorbed = state.occurrences.some(
      (stored) => isOpen(stored) && stored.alarmId === occurrence.alarmId,
    );
    state.occurrences = state.occurrences.concat({
      ...occurrence,
      stopTimestampsMs: [],
      dismissedAtMs: isAbsorbed ? this.nowMs : null,
      ringOptions: isAbsorbed ? null : ringOptions,
    });
    this.pruneDismissals(state);
    if (state.sound === null) {
      state.sound = this.createSound({ isFirstRing: true });
    } else if (state.sound.muteReason === "paused" && !isAbsorbed) {
      state.sound = this.createSound();
    }
  }
}
