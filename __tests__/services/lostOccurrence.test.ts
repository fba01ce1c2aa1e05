import { createAndroidAlarmDevice } from "../../test/android/createAndroidAlarmDevice";
import { buildSession } from "../../test/builders";
import { AlarmDeviceDriver } from "../../test/contracts/AlarmDeviceDriver";
import { createFakeAlarmDevice } from "../../test/contracts/createFakeAlarmDevice";
import { createTestPhone } from "../../test/createTestPhone";
import { createIosAlarmDevice } from "../../test/ios/createIosAlarmDevice";
import { launchServices } from "../../test/launchServices";

describe.each([
  ["the fake", createFakeAlarmDevice],
  ["Android", createAndroidAlarmDevice],
  ["iOS", createIosAlarmDevice],
])(
  "a stored open session that %s has no record of",
  (_platformName, createDevice) => {
    let driver;
    let app;

    beforeEach(async () => {
      const phone = createTestPhone({
        ringSessions: [buildSession({ firedAt: "2027-01-10T07:00:00Z" })],
      });
      driver = new AlarmDeviceDriver(createDevice);
      app = await launchServices({
        ...phone,
        systemAlarms: driver.systemAlarms,
        alarmSound: driver.alarmSound,
      });
      await driver.advanceBy(driver.device.resumeLatencyMs);
    });

    it("sounds at launch", () => {
      expect(driver.device.isAudible()).toBe(true);
    });

    it("sounds again after Stop with the app killed", async () => {
      await app.commands.pauseRinging();
      driver.device.terminateApp();

      await driver.advanceBy(30_000);

      expect(driver.device.isAudible()).toBe(true);
    });

    it("ends with one solve", async () => {
      await app.solveChallenge();
      await driver.advanceBy(60_000);

      expect(app.getState().ringSessions).toMatchObject([
        { state: "dismissed" },
      ]);
      expect(driver.device.isAudible()).toBe(false);
    });
  },
);
