import type { AlarmStatus } from "../../src/core/platform/native/NativeAndroidAlarms";
import type { TimeZone } from "../../src/core/platform/types";
import { AlarmPlanner } from "./alarmPlanner";
import {
  type AlarmCommand,
  type AlarmPlan,
  type AlarmState,
  EMPTY_ALARM_STATE,
  isAudible,
} from "./alarmState";
import type { FakeAndroidSystem } from "./FakeAndroidSystem";
import { FakeSoundService } from "./FakeSoundService";

const ALARM_KEY = "kotlin";
const STATE_FIELD_NAMES = Object.keys(
  EMPTY_ALARM_STATE,
) as (keyof AlarmState)[];

/** The fake of AlarmCoordinator.kt and its store. */
export class FakeAlarmCoordinator {
  /** Stored, so it outlives the process. */
  state = EMPTY_ALARM_STATE;
  hasShownPermissionPrompt = false;
  service: FakeSoundService | null = null;
  isFallbackNotificationPosted = false;
  isShownOverLockScreen = false;
  private hasSoundFailed = false;
  private cachedPlan: { plan: AlarmPlan; plannedAtMs: number } | null = null;

  constructor(
    private readonly system: FakeAndroidSystem,
    private readonly timeZone: TimeZone,
    private readonly onChange: () => void,
  ) {}

  reconcileState(command: AlarmCommand | null = null): AlarmStatus {
    const canScheduleExactAlarms = this.system.canScheduleExactAlarms();
    const previousState = this.state;
    const plan = this.getPlan(command, canScheduleExactAlarms);
    const { state, nextOccurrences, ring } = plan;

    this.armSystemAlarm(plan.wakeAtMs);
    this.state = state;
    if (STATE_FIELD_NAMES.some((name) => state[name] !== previousState[name])) {
      this.system.mutationCount += 1;
    }
    this.isShownOverLockScreen ||= state.sound !== null;
    this.updateService();
    this.updateNotifications();
    const hasRefired = isAudible(state) && state.sound !== previousState.sound;
    if (hasRefired || state.occurrences !== previousState.occurrences) {
      this.onChange();
    }
    this.renderWidget(plan);
    const { hasSoundFailed } = this;
    return { nextOccurrences, ring, canScheduleExactAlarms, hasSoundFailed };
  }

  handleBroadcast(): void {
    this.cachedPlan = null;
    this.reconcileState();
  }

  handleProcessDeath(): void {
    this.cachedPlan = null;
    this.service = null;
    this.hasSoundFailed = false;
  }

  private readonly handleWake = () => this.reconcileState();

  /** For speed, reuses a plan until its wake time. Only a command or a broadcast changes it sooner. */
  private getPlan(
    command: AlarmCommand | null,
    canScheduleExactAlarms: boolean,
  ): AlarmPlan {
    const nowMs = this.system.clock.getNowMs();
    if (command === null && this.cachedPlan !== null) {
      const { plan, plannedAtMs } = this.cachedPlan;
      if (
        nowMs >= plannedAtMs &&
        nowMs < (plan.wakeAtMs ?? 0) &&
        canScheduleExactAlarms
      ) {
        return plan;
      }
    }
    const planner = new AlarmPlanner(
      nowMs,
      this.timeZone,
      canScheduleExactAlarms,
    );
    const plan = planner.createPlan(this.state, command);
    this.cachedPlan = { plan, plannedAtMs: nowMs };
    return plan;
  }

  private armSystemAlarm(atMs: number | null): void {
    if (atMs === null) {
      this.system.cancelAlarm(ALARM_KEY);
    } else {
      this.system.setAlarm(ALARM_KEY, { atMs, runTask: this.handleWake });
    }
  }

  private updateService(): void {
    if (this.state.sound === null) {
      this.service?.stopRunning();
      this.service = null;
      this.hasSoundFailed = false;
      return;
    }
    if (!this.system.faults.isServiceStartRefused) {
      this.service ??= new FakeSoundService(this.system, this.handleWake);
    }
    this.service?.applyState(this.state);
    if (this.hasSoundFailed !== (this.service === null)) {
      this.hasSoundFailed = this.service === null;
      this.onChange();
    }
  }

  private updateNotifications(): void {
    const isAlertNeeded = isAudible(this.state) && !this.system.isAppForeground;
    if (!isAlertNeeded && this.system.alerts.size > 0) {
      this.system.alerts.clear();
    }
    this.isFallbackNotificationPosted =
      isAlertNeeded &&
      this.hasSoundFailed &&
      this.system.areNotificationsEnabled();
  }

  private renderWidget({ state, nextOccurrences }: AlarmPlan): void {
    if (this.system.bootState !== "unlocked") {
      return;
    }
    const oneOffIds = state.entries
      .filter(({ isLocalTime }) => !isLocalTime)
      .map(({ alarmId }) => alarmId);
    const [occurrence] = nextOccurrences
      .filter(({ alarmId }) => !oneOffIds.includes(alarmId))
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    this.system.widgetOccurrence = this.system.areNotificationsEnabled()
      ? occurrence
      : undefined;
  }
}
