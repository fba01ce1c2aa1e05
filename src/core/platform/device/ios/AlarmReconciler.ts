import { createSerialQueue } from "../../../serialQueue";
import { SECOND_MS } from "../../../time/durations";
import type { Spec } from "../../native/NativeIosAlarms";
import type { Unsubscribe } from "../../types";
import type { AlarmAdapterOptions } from "../alarmAdapterOptions";
import { FallbackSound } from "../FallbackSound";
import {
  type AdapterState,
  applyCurrentTime,
  listFiredOccurrences,
  type Mute,
} from "./adapterState";
import { AdapterStateStore } from "./AdapterStateStore";
import { applySystemAlarmPlan } from "./applySystemAlarmPlan";
import {
  isSchedulePlanCurrent,
  planSchedule,
  type SchedulePlan,
} from "./planSchedule";
import {
  planSystemAlarms,
  REFIRE_POSTPONE_MARGIN_MS,
  type SystemAlarmPlan,
} from "./planSystemAlarms";
import {
  DELIVERY_TOLERANCE_MS,
  getNextCheckMs,
  startGlobalTimeout,
} from "./reconcileTiming";
import { type SystemSnapshot, trackOccurrences } from "./trackOccurrences";

const RETRY_DELAY_MS = 2 * SECOND_MS;
const EMPTY_LIST_JSON = "[]";

export interface ReconcilerOptions extends AlarmAdapterOptions {
  nativeModule: Spec;
  /** Returns a function that cancels the timeout. The default uses `setTimeout`. */
  startTimeout?: (callback: () => void, delayMs: number) => Unsubscribe;
}

export interface ReconcileResult {
  state: AdapterState;
  schedulePlan: SchedulePlan;
  /** The planned system alarms that do not exist. */
  refusedIds: ReadonlySet<string>;
}

type UpdateState = (state: AdapterState) => AdapterState;

/** Keeps AlarmKit, the widget and the fallback sound in line with the adapter's state. */
export class AlarmReconciler {
  readonly fallbackSound: FallbackSound;
  private readonly store: AdapterStateStore;
  private readonly enqueueTask = createSerialQueue();
  private readonly listeners = new Set<() => void>();
  private state: AdapterState | null = null;
  private schedulePlan: SchedulePlan | null = null;
  private widgetSnapshotJson: string | null = null;
  private refireAtMs: number | null = null;
  private hasAppStateChanged = true;
  private isIdleTimerDisabled = false;
  private isReconcileRequested = false;
  private cancelTimeout: Unsubscribe | null = null;

  constructor(private readonly options: ReconcilerOptions) {
    const { nativeModule, foregroundState, reportError } = options;
    this.store = new AdapterStateStore(nativeModule, reportError);
    this.fallbackSound = new FallbackSound(options);
    nativeModule.onAlarmsChanged(() => this.requestReconcile());
    foregroundState.addChangeListener(() => {
      this.hasAppStateChanged = true;
      this.requestReconcile();
    });
  }

  /** `listener` runs only when the occurrences change, so a change event cannot cause a loop. */
  addChangeListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Applies `updateState` and sends the differences. After a rejection it retries by itself. */
  reconcileSystemAlarms(updateState?: UpdateState): Promise<ReconcileResult> {
    return this.enqueueTask(() => this.runWithRetry(updateState));
  }

  /** A later deadline while solving needs no native call: the timer postpones the refire. */
  setMute(mute: Mute): Promise<void> {
    return this.enqueueTask(async () => {
      const { state, refireAtMs } = this;
      const isRefireAcceptable =
        refireAtMs !== null &&
        refireAtMs <= mute.untilMs &&
        refireAtMs - this.options.clock.getNowMs() > REFIRE_POSTPONE_MARGIN_MS;
      if (
        state?.mute?.muteReason === "solving" &&
        mute.muteReason === "solving" &&
        isRefireAcceptable
      ) {
        this.state = { ...state, mute };
      } else {
        await this.runWithRetry((current) => ({ ...current, mute }));
      }
    });
  }

  private requestReconcile(): void {
    if (this.isReconcileRequested) {
      return;
    }
    this.isReconcileRequested = true;
    this.enqueueTask(async () => {
      if (this.isReconcileRequested) {
        await this.runWithRetry();
      }
    }).catch(this.options.reportError);
  }

  private async runWithRetry(
    updateState: UpdateState = (state) => state,
  ): Promise<ReconcileResult> {
    this.isReconcileRequested = false;
    try {
      this.state = updateState(this.state ?? (await this.store.loadState()));
      await this.store.saveState(this.state);
      return await this.applySnapshot(this.state, await this.readSnapshot());
    } catch (error) {
      this.startTimer(RETRY_DELAY_MS);
      throw error;
    }
  }

  private async readSnapshot(): Promise<SystemSnapshot> {
    const { nativeModule, clock } = this.options;
    const isAuthorized =
      (await nativeModule.getAuthorizationState()) === "authorized";
    // An intent logs its event before it schedules. In this order, a listed refire has its event.
    const alarmsJson = isAuthorized
      ? await nativeModule.listSystemAlarms()
      : EMPTY_LIST_JSON;
    const eventsJson = await nativeModule.listIntentEvents();
    return {
      nowMs: clock.getNowMs(),
      isAuthorized,
      systemAlarms: JSON.parse(alarmsJson),
      intentEvents: JSON.parse(eventsJson),
    };
  }

  private async applySnapshot(
    previousState: AdapterState,
    snapshot: SystemSnapshot,
  ): Promise<ReconcileResult> {
    const { nativeModule, timeZone, reportError } = this.options;
    const { nowMs, isAuthorized, systemAlarms } = snapshot;
    const currentState = applyCurrentTime(previousState, nowMs);
    const schedulePlan = this.getSchedulePlan(currentState, nowMs);
    const state = trackOccurrences(
      currentState,
      snapshot,
      schedulePlan,
      timeZone,
    );
    await this.commitState(state, snapshot);

    const plan = planSystemAlarms({
      nowMs,
      schedulePlan,
      systemAlarms,
      openOccurrences: state.openOccurrences,
      mute: state.mute,
      hasAppStateChanged: this.hasAppStateChanged,
    });
    this.hasAppStateChanged = false;
    const refusedIds = isAuthorized
      ? await applySystemAlarmPlan(plan, snapshot, nativeModule, reportError)
      : new Set(plan.requests.map(({ systemAlarmId }) => systemAlarmId));
    this.refireAtMs =
      plan.refire === null || refusedIds.has(plan.refire.systemAlarmId)
        ? null
        : plan.refire.fireAtMs;

    this.syncFallbackSound(state, plan, nowMs);
    this.startTimer(
      getNextCheckMs(state, schedulePlan, this.refireAtMs, nowMs) -
        this.options.clock.getNowMs(),
    );
    // The alarms are scheduled by now, so a widget failure must not reject the call.
    await this.writeWidgetSnapshot(
      isAuthorized ? schedulePlan.widgetSnapshotJson : EMPTY_LIST_JSON,
    ).catch(reportError);
    await this.setIdleTimerDisabled(state.openOccurrences.length > 0);
    return { state, schedulePlan, refusedIds };
  }

  /** A refire that is on time delays the start of the fallback tone, but does not interrupt it. */
  private syncFallbackSound(
    { openOccurrences, mute }: AdapterState,
    { soundingAlertId }: SystemAlarmPlan,
    nowMs: number,
  ): void {
    const isSoundMissing =
      openOccurrences.length > 0 && mute === null && soundingAlertId === null;
    const isAwaitingRefire =
      this.refireAtMs !== null &&
      nowMs < this.refireAtMs + DELIVERY_TOLERANCE_MS &&
      !this.fallbackSound.isPlaying();
    this.fallbackSound.syncPlayback(
      isSoundMissing && !isAwaitingRefire
        ? openOccurrences[0].ringtoneFile
        : null,
    );
  }

  private getSchedulePlan(state: AdapterState, nowMs: number): SchedulePlan {
    const { timeZone } = this.options;
    if (
      this.schedulePlan === null ||
      !isSchedulePlanCurrent(this.schedulePlan, state.entries, nowMs, timeZone)
    ) {
      const firedOccurrenceIds = new Set(
        listFiredOccurrences(state).map(({ occurrenceId }) => occurrenceId),
      );
      this.schedulePlan = planSchedule(state.entries, {
        nowMs,
        timeZone,
        firedOccurrenceIds,
      });
    }
    return this.schedulePlan;
  }

  /** An event stays in the native log until the state that contains it is stored. */
  private async commitState(
    state: AdapterState,
    { intentEvents }: SystemSnapshot,
  ): Promise<void> {
    const haveOccurrencesChanged =
      state.openOccurrences !== this.state?.openOccurrences ||
      state.dismissedOccurrences !== this.state.dismissedOccurrences;
    this.state = state;
    if (haveOccurrencesChanged) {
      this.listeners.forEach((listener) => listener());
    }
    const isSaved = await this.store.saveState(state);
    if (isSaved && intentEvents.length > 0) {
      await this.options.nativeModule.acknowledgeIntentEvents(
        intentEvents.map(({ eventId }) => eventId),
      );
    }
  }

  private async writeWidgetSnapshot(snapshotJson: string): Promise<void> {
    if (snapshotJson !== this.widgetSnapshotJson) {
      await this.options.nativeModule.writeWidgetSnapshot(snapshotJson);
      this.widgetSnapshotJson = snapshotJson;
    }
  }

  private async setIdleTimerDisabled(isDisabled: boolean): Promise<void> {
    if (isDisabled !== this.isIdleTimerDisabled) {
      await this.options.nativeModule.setIdleTimerDisabled(isDisabled);
      this.isIdleTimerDisabled = isDisabled;
    }
  }

  private startTimer(delayMs: number): void {
    const { startTimeout = startGlobalTimeout } = this.options;
    this.cancelTimeout?.();
    this.cancelTimeout = startTimeout(() => this.requestReconcile(), delayMs);
  }
}
