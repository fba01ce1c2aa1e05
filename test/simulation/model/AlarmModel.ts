import type { Counters } from "../Counters";
import type { ExceptionName } from "../exceptions";
import { getWeekdayKey, listFixedWeekdayKeys } from "./fixedWeekdays";
import {
  listNextOccurrences,
  MAX_DELAY_MS,
  MAX_SKEW_MS,
  type ModelOccurrence,
  type Schedule,
} from "./schedule";
import { DAY_MS, getZoneCalendar, type ZoneCalendar } from "./ZoneCalendar";

/** An occurrence that has fallen due and has not ended. */
export interface ModelRing extends ModelOccurrence {
  /** Null if it must ring. Otherwise it may, and the app's next sync decides. */
  exception: ExceptionName | null;
  /** Time reached it by passing, not by a jump, a boot or a permission grant. */
  isOnTime?: boolean;
  /** The session that the app has shown for it. */
  session?: { id: string; challengeType: string };
  /** The solve was stored, and the process died before the system learnt of it. */
  isSolved?: boolean;
  /** Earlier optional occurrences of the same alarm. The session may belong to one of them. */
  earlierOccurrenceIds: string[];
}

/** The oracle: what must ring, derived from the steps that were run. */
export class AlarmModel {
  schedule: Schedule = { alarms: [], oneOffs: [] };
  /** Schedules that the system may hold instead, until the app next syncs with loaded storage. */
  staleSchedules: { schedule: Schedule; exception: ExceptionName }[] = [];
  /** By `sourceId`, because an alarm has at most one open session. */
  readonly rings = new Map<string, ModelRing>();
  /** When each solved or absorbed occurrence ended, by `occurrenceId`. */
  readonly endTimesMs = new Map<string, number>();
  /** The keys of `endTimesMs` that the system is free to forget. */
  readonly forgettableIds = new Set<string>();
  readonly firedSourceIds = new Set<string>();
  /** Faults that stay in effect until the app next syncs. */
  readonly pendingFaults = new Set<ExceptionName>();
  /** Allows silence until the next sound or sync. */
  silenceException: ExceptionName | null = null;
  /** Lets an iOS alert at the wrong time open a missed occurrence, until a sync finds no ring. */
  sessionException: ExceptionName | null = null;
  /** The highest wall-clock reading just before a clock or zone change. */
  repeatedUntilLocalMs = 0;
  isPoweredOn = true;
  hasAlarmPermission = true;
  hasNotificationPermission = true;
  calendar: ZoneCalendar;
  /** The alarms' weekdays that iOS rings through fixed alarms, which ignore a time change. */
  private readonly fixedWeekdayKeys = new Set<string>();

  constructor(
    readonly isIos: boolean,
    zoneName: string,
    private readonly counters: Counters,
  ) {
    this.calendar = getZoneCalendar(zoneName);
  }

  /** Returns the first unfired occurrence after `afterMs` of each source, earliest first. */
  listUpcoming(afterMs: number, schedule = this.schedule): ModelOccurrence[] {
    return listNextOccurrences(
      schedule,
      afterMs,
      this.calendar,
      ({ occurrenceId, sourceId }) => {
        const ring = this.rings.get(sourceId);
        const hasFired =
          ring?.occurrenceId === occurrenceId &&
          (ring.exception === null || ring.isSolved);
        return hasFired || this.endTimesMs.has(occurrenceId);
      },
    );
  }

  /** Returns when the next occurrence of any possible schedule is due, or Infinity. */
  getNextDueMs(nowMs: number): number {
    return Math.min(
      ...this.listSchedules().map(
        (schedule) =>
          this.listUpcoming(nowMs, schedule)[0]?.fireAtMs ?? Infinity,
      ),
    );
  }

  /** Opens a ring for each occurrence that is due and at most 60 minutes late. */
  openDueRings(nowMs: number, hasTimePassed: boolean, isAppSynced: boolean) {
    const dueLists = this.listSchedules().map((schedule) =>
      this.listUpcoming(nowMs - MAX_DELAY_MS - 1, schedule).filter(
        ({ fireAtMs, alarm }) =>
          fireAtMs <= nowMs && fireAtMs > (alarm?.activeFromMs ?? 0),
      ),
    );
    const dueById = new Map(
      dueLists
        .flat()
        .reverse()
        .map((due) => [due.occurrenceId, due]),
    );
    for (const due of dueById.values()) {
      const isOnTime = hasTimePassed && due.fireAtMs === nowMs;
      if (!this.isPoweredOn || !this.hasAlarmPermission) {
        if (isOnTime) {
          this.counters.countOptionalOccurrence(
            this.isPoweredOn ? "permissionRevoked" : "phoneOff",
          );
        }
        continue;
      }
      const isInEverySchedule = dueLists.every((list) =>
        list.some(({ occurrenceId }) => occurrenceId === due.occurrenceId),
      );
      this.openRing(
        { ...due, isOnTime },
        isInEverySchedule
          ? this.getDeliveryException(due, isOnTime, isAppSynced)
          : this.staleSchedules[0].exception,
        nowMs,
      );
    }
  }

  /** Call it before the change. */
  recordTimeChange(nowMs: number) {
    this.repeatedUntilLocalMs = Math.max(
      this.repeatedUntilLocalMs,
      this.calendar.getLocalMs(nowMs),
    );
    if (this.isIos) {
      this.pendingFaults.add("iosTimeChange");
      this.sessionException = "iosTimeChange";
      this.waiveUnseenIosRings("iosTimeChange");
    }
  }

  /** A sync of the app repairs what the faults have left. */
  clearFaults() {
    this.pendingFaults.clear();
    if (!this.hasAlarmPermission) {
      this.pendingFaults.add("permissionRevoked");
    }
    if (this.rings.size === 0) {
      this.sessionException = null;
    }
  }

  addStaleSchedule(schedule: Schedule, exception: ExceptionName) {
    this.staleSchedules.push({ schedule, exception });
    this.pendingFaults.add(exception);
  }

  endRing({ sourceId, occurrenceId }: ModelRing, nowMs: number) {
    this.rings.delete(sourceId);
    this.endTimesMs.set(occurrenceId, nowMs);
    this.forgettableIds.delete(occurrenceId);
    const oneOffs = this.schedule.oneOffs.filter(({ id }) => id !== sourceId);
    this.schedule = { ...this.schedule, oneOffs };
  }

  /** An alarm that is still ringing absorbs its own next occurrence. */
  absorbOccurrence(occurrenceId: string, nowMs: number) {
    this.endTimesMs.set(occurrenceId, nowMs);
    this.forgettableIds.add(occurrenceId);
  }

  /** On iOS, a ringing alarm may also absorb an occurrence that is more than 60 minutes late. */
  markAbsorbableOccurrences(nowMs: number) {
    if (this.isIos && this.rings.size > 0) {
      this.listUpcoming(nowMs - DAY_MS)
        .filter(
          ({ sourceId, fireAtMs }) =>
            this.rings.has(sourceId) && fireAtMs <= nowMs,
        )
        .forEach(({ occurrenceId }) => this.forgettableIds.add(occurrenceId));
    }
  }

  /** A dismissal more than 3 hours in the future came from a wrong clock. */
  forgetFutureDismissals(nowMs: number, isCertain: boolean) {
    this.endTimesMs.forEach((endedAtMs, occurrenceId) => {
      if (endedAtMs > nowMs + MAX_SKEW_MS && isCertain) {
        this.endTimesMs.delete(occurrenceId);
      } else if (endedAtMs > nowMs + MAX_SKEW_MS) {
        this.forgettableIds.add(occurrenceId);
      }
    });
  }

  /** AlarmKit keeps no history, so a fault can erase a ring that the app has not seen yet. */
  waiveUnseenIosRings(exception: ExceptionName) {
    for (const ring of this.rings.values()) {
      if (this.isIos && ring.exception === null && !ring.session) {
        ring.exception = exception;
        this.counters.occurrenceCount -= 1;
        this.counters.countOptionalOccurrence(exception);
      }
    }
  }

  trackFixedWeekdays(nowMs: number, isReplacement: boolean) {
    if (isReplacement) {
      this.fixedWeekdayKeys.clear();
    }
    const hasFired = ({ occurrenceId, sourceId }: ModelOccurrence) =>
      this.endTimesMs.has(occurrenceId) ||
      this.rings.get(sourceId)?.occurrenceId === occurrenceId;
    for (const alarm of this.listSchedules().flatMap(({ alarms }) => alarms)) {
      listFixedWeekdayKeys(alarm, nowMs, this.calendar, hasFired).forEach(
        (weekdayKey) => this.fixedWeekdayKeys.add(weekdayKey),
      );
    }
  }

  private listSchedules(): Schedule[] {
    return [
      this.schedule,
      ...this.staleSchedules.map(({ schedule }) => schedule),
    ];
  }

  private getDeliveryException(
    { alarm, oneOff, fireAtMs, scheduledMs }: ModelOccurrence,
    isOnTime: boolean,
    isAppSynced: boolean,
  ): ExceptionName | null {
    const isBeforeSave = fireAtMs <= (alarm?.savedAtMs ?? 0);
    if (oneOff?.exception) {
      return oneOff.exception;
    }
    if (isBeforeSave && !isOnTime) {
      return "wrongClock";
    }
    if (!this.isIos || isAppSynced) {
      return null;
    }
    if (this.pendingFaults.has("permissionRevoked")) {
      return "permissionRevoked";
    }
    if (!this.pendingFaults.has("iosTimeChange")) {
      return isOnTime ? null : "phoneOff";
    }
    const isWeekly =
      alarm && !this.fixedWeekdayKeys.has(getWeekdayKey(alarm.id, scheduledMs));
    return isOnTime && isWeekly && !isBeforeSave ? null : "iosTimeChange";
  }

  private openRing(
    due: ModelOccurrence & { isOnTime: boolean },
    exception: ExceptionName | null,
    nowMs: number,
  ) {
    const ring = this.rings.get(due.sourceId);
    if (ring?.exception === null || ring?.isSolved) {
      this.absorbOccurrence(due.occurrenceId, nowMs);
      return;
    }
    if (ring?.occurrenceId === due.occurrenceId && exception !== null) {
      return;
    }
    const earlierOccurrenceIds = ring
      ? [...ring.earlierOccurrenceIds, ring.occurrenceId]
      : [];
    this.rings.set(due.sourceId, {
      ...due,
      isOnTime: due.isOnTime && exception === null,
      exception,
      earlierOccurrenceIds,
    });
    this.firedSourceIds.add(due.sourceId);
    if (exception === null) {
      this.countOccurrence(due);
    } else {
      this.counters.countOptionalOccurrence(exception);
    }
  }

  private countOccurrence({ alarm, oneOff, scheduledMs }: ModelOccurrence) {
    this.counters.occurrenceCount += 1;
    if (alarm && this.calendar.isInTransition(scheduledMs)) {
      this.counters.countEvent("occurrences in a DST gap or overlap");
    } else if (oneOff) {
      this.counters.countEvent(
        oneOff.sourceAlarmId ? "wake-up checks rung" : "tests rung",
      );
    }
  }
}
