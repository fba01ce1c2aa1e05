import { createUuid } from "../../../createUuid";
import { createSerialQueue } from "../../../serialQueue";
import type { AlarmStatus } from "../../native/NativeAndroidAlarms";
import type { AlarmAdapterOptions } from "../alarmAdapterOptions";
import {
  ALARM_ID_PREFIX,
  type AlarmNotifee,
  createAlarmClockTrigger,
  createAlarmNotification,
} from "./alarmNotification";

interface PlannedTrigger {
  systemAlarmId: string;
  occurrenceId: string;
  name: string;
  fireAtMs: number;
}

interface TriggerPlan {
  triggers: PlannedTrigger[];
  audibleOccurrenceId: string | null;
}

interface StoredTrigger {
  id: string;
  occurrenceId: unknown;
  name: unknown;
  fireAtMs: number;
}

interface TriggerScheduler {
  /** Makes notifee's triggers match `status`. It reports a failure and never rejects. */
  syncTriggers(status: AlarmStatus): Promise<void>;
}

export function getSystemAlarmId(alarmId: string): string {
  return ALARM_ID_PREFIX + alarmId;
}

function planTriggers(
  { nextOccurrences, ring, canScheduleExactAlarms }: AlarmStatus,
  isForeground: boolean,
): TriggerPlan {
  const triggers = nextOccurrences.map(
    ({ alarmId, occurrenceId, name, fireAtMs }) => ({
      systemAlarmId: getSystemAlarmId(alarmId),
      occurrenceId,
      name,
      fireAtMs,
    }),
  );
  // In the foreground a notification would only cover the ringing screens.
  if (ring !== null && canScheduleExactAlarms && !isForeground) {
    triggers.push({
      systemAlarmId: getSystemAlarmId("refire"),
      occurrenceId: ring.occurrenceId,
      name: ring.name,
      fireAtMs: ring.refireAtMs,
    });
  }
  const isAudible = ring !== null && ring.muteReason === null;
  return {
    triggers,
    audibleOccurrenceId: isAudible && !isForeground ? ring.occurrenceId : null,
  };
}

function isSameTrigger(stored: StoredTrigger, planned: PlannedTrigger) {
  return (
    stored.fireAtMs === planned.fireAtMs &&
    stored.occurrenceId === planned.occurrenceId &&
    stored.name === planned.name
  );
}

export function createTriggerScheduler(
  notifee: AlarmNotifee,
  { clock, foregroundState, reportError }: AlarmAdapterOptions,
): TriggerScheduler {
  const enqueueTask = createSerialQueue();
  let appliedPlanJson: string | null = null;

  async function listStoredTriggers(): Promise<StoredTrigger[]> {
    const triggerNotifications = await notifee.getTriggerNotifications();
    return triggerNotifications
      .map(({ notification: { id = "", data = {} } }) => ({
        id,
        occurrenceId: data.occurrenceId,
        name: data.name,
        fireAtMs: Number(data.fireAtMs),
      }))
      .filter(({ id }) => id.startsWith(ALARM_ID_PREFIX));
  }

  async function createTrigger(trigger: PlannedTrigger): Promise<void> {
    const { systemAlarmId, occurrenceId, name, fireAtMs } = trigger;
    // notifee throws for a past timestamp. The sound service posts that notification instead.
    if (fireAtMs <= clock.getNowMs()) {
      return;
    }
    await notifee.createTriggerNotification(
      {
        ...createAlarmNotification(name),
        // notifee's database writes are unordered, so a reused id can lose its trigger.
        id: `${systemAlarmId}:${createUuid(Math.random)}`,
        data: { occurrenceId, name, fireAtMs: String(fireAtMs) },
      },
      createAlarmClockTrigger(fireAtMs),
    );
  }

  async function applyPlan(plan: TriggerPlan): Promise<void> {
    const storedTriggers = await listStoredTriggers();
    // The native alarm can arrive first. The due trigger must still post its notification.
    const isBeingDelivered = ({ occurrenceId, fireAtMs }: StoredTrigger) =>
      occurrenceId === plan.audibleOccurrenceId && fireAtMs <= clock.getNowMs();
    const staleIds = new Set(
      storedTriggers
        .filter((stored) => !isBeingDelivered(stored))
        .map(({ id }) => id),
    );
    for (const planned of plan.triggers) {
      const match = storedTriggers.find((stored) =>
        isSameTrigger(stored, planned),
      );
      if (match === undefined) {
        await createTrigger(planned);
      } else {
        staleIds.delete(match.id);
      }
    }
    if (staleIds.size > 0) {
      await notifee.cancelTriggerNotifications([...staleIds]);
    }
  }

  return {
    syncTriggers: (status) =>
      enqueueTask(async () => {
        const plan = planTriggers(status, foregroundState.isForeground());
        const planJson = JSON.stringify(plan);
        if (planJson !== appliedPlanJson) {
          appliedPlanJson = null;
          await applyPlan(plan);
          appliedPlanJson = planJson;
        }
      }).catch(reportError),
  };
}
