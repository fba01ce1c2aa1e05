import type {
  FiredOccurrence,
  MuteReason,
  Occurrence,
  PermissionStatus,
  ScheduleEntry,
} from "../../src/core/platform/systemAlarms";
import type {
  Clock,
  TimeZone,
  Unsubscribe,
} from "../../src/core/platform/types";
import {
  MAX_CLOCK_SKEW_MS,
  MAX_DELIVERY_DELAY_MS,
  MAX_DISMISSED_OCCURRENCE_COUNT,
  MUTE_DURATION_MS,
} from "../../src/core/ringing/limits";
import {
  findNextOccurrence,
  findPreviousOccurrence,
} from "../../src/core/time/occurrences";
import { toIsoString } from "../../src/models/timestamp";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";

export interface SchedulerState {
  entries: ScheduleEntry[];
  occurrences: FiredOccurrence[];
  mute: { untilMs: number; muteReason: MuteReason } | null;
  permissionStatus: PermissionStatus;
  /** The scheduler refuses every entry after this many. */
  maxEntryCount: number;
}

/** The operating system's side of a fake phone. Its state outlives the app's process. */
export class FakeAlarmScheduler {
  state: SchedulerState = {
    entries: [],
    occurrences: [],
    mute: null,
    permissionStatus: "granted",
    maxEntryCount: 500,
  };
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private readonly timeZone: TimeZone,
  ) {}

  addChangeListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  listOpenOccurrences(): FiredOccurrence[] {
    return this.state.occurrences.filter(
      ({ dismissedAtMs }) => dismissedAtMs === null,
    );
  }

  isMuted(): boolean {
    const remainingMuteMs =
      (this.state.mute?.untilMs ?? 0) - this.clock.getNowMs();
    return remainingMuteMs > 0 && remainingMuteMs <= MUTE_DURATION_MS;
  }

  isAudible(): boolean {
    return this.listOpenOccurrences().length > 0 && !this.isMuted();
  }

  muteUntil(untilMs: number, muteReason: MuteReason): void {
    const maxUntilMs = this.clock.getNowMs() + MUTE_DURATION_MS;
    this.state.mute = { untilMs: Math.min(untilMs, maxUntilMs), muteReason };
  }

  pressSystemStop(): void {
    const [occurrence] = this.listOpenOccurrences();
    if (!this.isAudible()) {
      return;
    }
    const nowMs = this.clock.getNowMs();
    occurrence.stopTimestampsMs = [...occurrence.stopTimestampsMs, nowMs];
    this.muteUntil(nowMs + MUTE_DURATION_MS, "paused");
    this.notifyListeners();
  }

  dismissOccurrence(occurrenceId: string): void {
    const occurrence = this.listOpenOccurrences().find(
      (open) => open.occurrenceId === occurrenceId,
    );
    if (occurrence !== undefined) {
      occurrence.dismissedAtMs = this.clock.getNowMs();
      this.state.mute = null;
    }
  }

  deliverDueAlarms(): void {
    const nowMs = this.clock.getNowMs();
    this.pruneDismissals(nowMs);
    if (!this.isMuted()) {
      this.state.mute = null;
    }
    this.state.entries = this.state.entries.map((entry) =>
      entry.kind === "localTime" && entry.activeFromMs > nowMs
        ? { ...entry, activeFromMs: nowMs }
        : entry,
    );
    const firedIds = this.getFiredOccurrenceIds();
    const dueOccurrences = this.listArmedEntries()
      .flatMap(
        (entry) => findPreviousOccurrence(entry, nowMs, this.timeZone) ?? [],
      )
      .filter(({ fireAtMs }) => nowMs - fireAtMs <= MAX_DELIVERY_DELAY_MS)
      .filter(({ occurrenceId }) => !firedIds.has(occurrenceId));
    dueOccurrences.forEach((occurrence) =>
      this.fireOccurrence(occurrence, nowMs),
    );
    if (dueOccurrences.length > 0) {
      this.notifyListeners();
    }
  }

  getNextFireAtMs(): number | null {
    return (
      this.findEarliestOccurrence(this.listArmedEntries())?.fireAtMs ?? null
    );
  }

  getWidgetSnapshot(): WidgetSnapshot {
    const entries = this.listArmedEntries().filter(
      ({ kind }) => kind === "localTime",
    );
    const occurrence = this.findEarliestOccurrence(entries);
    return {
      nextFireAt:
        occurrence === undefined ? null : toIsoString(occurrence.fireAtMs),
      name:
        entries.find(({ alarmId }) => alarmId === occurrence?.alarmId)?.name ??
        "",
    };
  }

  notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private listArmedEntries(): ScheduleEntry[] {
    return this.state.permissionStatus === "granted" ? this.state.entries : [];
  }

  private getFiredOccurrenceIds(): Set<string> {
    return new Set(
      this.state.occurrences.map(({ occurrenceId }) => occurrenceId),
    );
  }

  private findEarliestOccurrence(
    entries: ScheduleEntry[],
  ): Occurrence | undefined {
    const firedIds = this.getFiredOccurrenceIds();
    return entries
      .flatMap(
        (entry) =>
          findNextOccurrence(
            entry,
            this.clock.getNowMs(),
            this.timeZone,
            firedIds,
          ) ?? [],
      )
      .sort((first, second) => first.fireAtMs - second.fireAtMs)[0];
  }

  /** An alarm that is still ringing absorbs its own next occurrence. */
  private fireOccurrence(occurrence: Occurrence, nowMs: number): void {
    const isAbsorbed = this.listOpenOccurrences().some(
      ({ alarmId }) => alarmId === occurrence.alarmId,
    );
    this.state.occurrences.push({
      ...occurrence,
      stopTimestampsMs: [],
      dismissedAtMs: isAbsorbed ? nowMs : null,
    });
    if (!isAbsorbed && this.state.mute?.muteReason === "paused") {
      this.state.mute = null;
    }
  }

  private pruneDismissals(nowMs: number): void {
    const dismissedOccurrences = this.state.occurrences
      .filter(
        ({ dismissedAtMs }) =>
          dismissedAtMs !== null && dismissedAtMs <= nowMs + MAX_CLOCK_SKEW_MS,
      )
      .slice(-MAX_DISMISSED_OCCURRENCE_COUNT);
    this.state.occurrences = [
      ...dismissedOccurrences,
      ...this.listOpenOccurrences(),
    ];
  }
}
