import {
  activeSessionAtom,
  storedStateAtom,
} from "../src/atoms/storedStateAtoms";
import { createAppServices } from "../src/services/appServices";
import { buildAlarm } from "./builders";
import {
  advancePhoneTime,
  createTestPhone,
  type TestPhoneOptions,
} from "./createTestPhone";

/** Launches the app's state and commands on `phone`, with no screens. */
export async function launchServices(phone = createTestPhone()) {
  const services = createAppServices(phone);
  const terminateApp = services.startServices();
  await advancePhoneTime(phone, 0);
  const getActiveSession = () => services.store.get(activeSessionAtom);

  return {
    ...services,
    phone,
    terminateApp,
    getActiveSession,
    getState: () => services.store.get(storedStateAtom),
    advanceBy: (durationMs: number) => advancePhoneTime(phone, durationMs),
    advanceTo: (isoTime: string) =>
      advancePhoneTime(phone, Date.parse(isoTime) - Date.now()),
    getNextFireAt: () => phone.scheduler.getWidgetSnapshot().nextFireAt,

    async solveChallenge() {
      await services.commands.startSolving();
      await services.commands.completeChallenge(getActiveSession().id);
    },

    /** Kills the app and launches it again. No alarm is delivered before `isoTime`, as when the phone is off. */
    restartApp(isoTime?: string) {
      terminateApp();
      if (isoTime !== undefined) {
        jest.setSystemTime(Date.parse(isoTime));
      }
      return launchServices(phone);
    },
  };
}

/** Launches with `buildAlarm()`, unless `options` has other alarms, and advances to Monday 07:00. */
export async function launchRinging(options: TestPhoneOptions = {}) {
  const app = await launchServices(
    createTestPhone({ alarms: [buildAlarm()], ...options }),
  );
  await app.advanceTo("2027-01-11T07:00:00Z");
  return app;
}
