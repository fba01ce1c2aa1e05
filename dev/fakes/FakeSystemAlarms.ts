import type {
  DeliveryCheck,
  DeliveryCondition,
  FiredOccurrence,
  PermissionStatus,
  ScheduleEntry,
  SystemAlarms,
} from "../../src/core/platform/systemAlarms";
import type { Unsubscribe } from "../../src/core/platform/types";
import type { FakeAlarmScheduler } from "./FakeAlarmScheduler";

const SETTING_CONDITIONS: DeliveryCondition[] = [
  "fullScreenAccess",
  "alarmVolume",
  "doNotDisturb",
  "backgroundRestriction",
];

export class FakeSystemAlarms implements SystemAlarms {
  supportsSoundOptions = true;
  /** The user's answer to the permission prompt. */
  permissionAnswer: PermissionStatus = "granted";
  readonly failingConditions = new Set<DeliveryCondition>();
  readonly openedSettings: DeliveryCondition[] = [];
  lockScreenExitCount = 0;

  constructor(private readonly scheduler: FakeAlarmScheduler) {}

  async replaceSchedule(
    entries: readonly ScheduleEntry[],
  ): Promise<Record<string, string[]>> {
    const { state } = this.scheduler;
    this.scheduler.deliverDueAlarms();
    state.entries = entries.slice(0, state.maxEntryCount);
    return Object.fromEntries(
      entries.map(({ alarmId }, index) => [
        alarmId,
        index < state.maxEntryCount ? [`system:${alarmId}`] : [],
      ]),
    );
  }

  async listOccurrences(): Promise<FiredOccurrence[]> {
    this.scheduler.deliverDueAlarms();
    return this.scheduler.state.occurrences.map((occurrence) => ({
      ...occurrence,
    }));
  }

  async dismissOccurrence(occurrenceId: string): Promise<void> {
    this.scheduler.dismissOccurrence(occurrenceId);
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.scheduler.state.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    const { state } = this.scheduler;
    if (state.permissionStatus === "notDetermined") {
      state.permissionStatus = this.permissionAnswer;
    }
    return state.permissionStatus;
  }

  async listDeliveryChecks(): Promise<DeliveryCheck[]> {
    const isGranted = this.scheduler.state.permissionStatus === "granted";
    return [
      { condition: "alarmPermission", status: isGranted ? "ok" : "problem" },
      ...SETTING_CONDITIONS.map((condition): DeliveryCheck => ({
        condition,
        status: this.failingConditions.has(condition) ? "problem" : "ok",
      })),
    ];
  }

  async openSystemSettings(
    condition: DeliveryCondition = "alarmPermission",
  ): Promise<void> {
    this.openedSettings.push(condition);
  }

  async leaveLockScreen(): Promise<void> {
    this.lockScreenExitCount += 1;
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.scheduler.addChangeListener(listener);
  }
}
