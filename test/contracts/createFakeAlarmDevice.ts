import { FakeAlarmScheduler } from "../../dev/fakes/FakeAlarmScheduler";
import { FakeAlarmSound } from "../../dev/fakes/FakeAlarmSound";
import { FakeSystemAlarms } from "../../dev/fakes/FakeSystemAlarms";
import type { CreateAlarmDevice } from "./AlarmDevice";

/** Presents the fakes of dev/ to the contract suite. They have no native calls to intercept. */
export const createFakeAlarmDevice: CreateAlarmDevice = ({
  clock,
  timeZone,
}) => {
  const scheduler = new FakeAlarmScheduler(clock, timeZone);
  const observedStates = new Set<string>();
  let isPoweredOn = true;

  return {
    resumeLatencyMs: 0,
    launchApp: () => ({
      systemAlarms: new FakeSystemAlarms(scheduler),
      alarmSound: new FakeAlarmSound(scheduler),
    }),
    terminateApp() {},
    setAppForeground() {},
    getNextWakeMs: () => (isPoweredOn ? scheduler.getNextFireAtMs() : null),
    deliverDueAlarms() {
      if (isPoweredOn) {
        scheduler.deliverDueAlarms();
      }
    },
    notifyTimeChange: () => scheduler.deliverDueAlarms(),
    pressSystemStop: () => scheduler.pressSystemStop(),
    powerOff() {
      isPoweredOn = false;
    },
    powerOn() {
      isPoweredOn = true;
      scheduler.deliverDueAlarms();
    },
    setPermissionGranted(isGranted) {
      scheduler.state.permissionStatus = isGranted ? "granted" : "denied";
    },
    isAudible: () => isPoweredOn && scheduler.isAudible(),
    getWidgetSnapshot: () => scheduler.getWidgetSnapshot(),
    getMutationCount: () =>
      observedStates.add(JSON.stringify(scheduler.state)).size,
  };
};
