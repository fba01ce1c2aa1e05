import { userSettingsAtom } from "../../../src/atoms/storedStateAtoms";
import {
  armedAlarmsAtom,
  firedOccurrenceIdsAtom,
} from "../../../src/atoms/systemAtoms";
import { findUpcomingRing } from "../../../src/core/time/upcomingRing";
import type { ExceptionName } from "../exceptions";
import { Violation } from "../invariants";
import { type ModelOccurrence, WAKE_UP_TIMEOUT_MS } from "../model/schedule";
import type { Simulation } from "../Simulation";

/** The faults that the widget learns of only when the app next runs. */
const WIDGET_EXCEPTIONS: ExceptionName[] = [
  "permissionRevoked",
  "iosTimeChange",
  "killBeforeNativeCall",
];

function formatTimestamp(timestampMs = Infinity): string {
  return timestampMs === Infinity
    ? "none"
    : new Date(timestampMs).toISOString();
}

function assertSameTime(
  subject: string,
  actualMs = Infinity,
  expectedMs = Infinity,
) {
  if (actualMs !== expectedMs) {
    throw new Violation(
      "agreement",
      `${subject} is ${formatTimestamp(actualMs)} instead of ${formatTimestamp(expectedMs)}`,
    );
  }
}

/** Countdowns leave out one-off rings, and every alarm while a permission is missing. */
function listCountdownOccurrences({
  phone,
  model,
}: Simulation): ModelOccurrence[] {
  return model.hasAlarmPermission && model.hasNotificationPermission
    ? model.listUpcoming(phone.nowMs).filter(({ alarm }) => alarm)
    : [];
}

/** Returns the exception that allows a wrong widget, or null if the widget is right. */
export function checkWidget(simulation: Simulation): ExceptionName | null {
  const { phone, model } = simulation;
  const { nextFireAt, name } = phone.device.getWidgetSnapshot();
  const occurrences = listCountdownOccurrences(simulation);
  const expectedMs = occurrences[0]?.fireAtMs;
  const isRight =
    nextFireAt === null
      ? expectedMs === undefined
      : Date.parse(nextFireAt) === expectedMs &&
        occurrences.some(
          ({ fireAtMs, alarm }) =>
            fireAtMs === expectedMs && alarm.draft.name === name,
        );
  if (isRight) {
    return null;
  }
  const exception =
    model.staleSchedules[0]?.exception ??
    WIDGET_EXCEPTIONS.find((fault) => model.pendingFaults.has(fault));
  if (exception === undefined) {
    throw new Violation(
      "agreement",
      `the widget shows "${name}" at ${nextFireAt} instead of ${formatTimestamp(expectedMs)}`,
    );
  }
  return exception;
}

function checkHeader(simulation: Simulation) {
  const { services, nowMs, timeZone } = simulation.phone;
  // The call that `CountdownHeader` makes.
  const headerRing = findUpcomingRing(
    services.store.get(armedAlarmsAtom),
    nowMs,
    timeZone,
    services.store.get(firedOccurrenceIdsAtom),
  );
  const [expected] = listCountdownOccurrences(simulation);
  assertSameTime("the header", headerRing?.fireAtMs, expected?.fireAtMs);
}

function checkReminders({ phone, model }: Simulation) {
  const { oneOffs } = model.schedule;
  const optionalIds = oneOffs
    .filter(({ exception }) => exception)
    .map(({ id }) => id);
  const reminderTimesMs = phone.reminders.scheduledReminders
    .filter(({ id }) => !optionalIds.includes(id))
    .map(({ showAtMs }) => showAtMs);
  const promptTimesMs = oneOffs
    .filter(({ sourceAlarmId, exception }) => sourceAlarmId && !exception)
    .filter(({ id }) => !model.rings.has(id))
    .map(({ fireAtMs }) => fireAtMs - WAKE_UP_TIMEOUT_MS);
  const getNextMs = (timesMs: number[]) =>
    Math.min(...timesMs.filter((timeMs) => timeMs > phone.nowMs));
  assertSameTime(
    "the next wake-up reminder",
    getNextMs(reminderTimesMs),
    getNextMs(promptTimesMs),
  );
}

/** Checks the header, the next system alarm and the wake-up reminders of a synced app. */
export function checkAgreement(simulation: Simulation) {
  const { phone, model } = simulation;
  checkHeader(simulation);
  checkReminders(simulation);

  const { pendingTest, wakeUpChecks } =
    phone.services.store.get(userSettingsAtom);
  const isHeld = ({ id, exception }) =>
    !exception ||
    [pendingTest, ...wakeUpChecks].some((held) => held?.id === id);
  const occurrences = model
    .listUpcoming(phone.nowMs)
    .filter(({ oneOff }) => !oneOff || isHeld(oneOff));
  // An open ring adds its refire, which `SoundMonitor` checks by its effect.
  if (model.rings.size === 0) {
    assertSameTime(
      "the next system alarm",
      phone.platform.getNextSystemAlarmMs(),
      model.hasAlarmPermission ? occurrences[0]?.fireAtMs : Infinity,
    );
  }
}
