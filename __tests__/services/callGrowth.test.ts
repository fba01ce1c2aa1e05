import { createAndroidAlarmDevice } from "../../test/android/createAndroidAlarmDevice";
import { buildAlarm, EVERY_DAY } from "../../test/builders";
import { createTestPhone } from "../../test/createTestPhone";
import { createIosAlarmDevice } from "../../test/ios/createIosAlarmDevice";
import { launchServices } from "../../test/launchServices";

describe.each([
  ["Android", createAndroidAlarmDevice],
  ["iOS", createIosAlarmDevice],
])("with the %s adapter", (_platform, createDevice) => {
  async function launchWithAlarms(alarmCount: number) {
    const phone = createTestPhone({
      alarms: Array.from({ length: alarmCount }, (_alarm, index) =>
        buildAlarm({
          id: `alarm-${index}`,
          minute: index,
          repeatDays: EVERY_DAY,
        }),
      ),
    });
    const beforeNativeCall = jest.fn();
    const getUtcOffsetMs = jest.spyOn(phone.timeZone, "getUtcOffsetMs");
    const device = createDevice({
      clock: phone.clock,
      timeZone: phone.timeZone,
      beforeNativeCall,
      reportError(error) {
        throw error;
      },
    });
    const app = await launchServices({ ...phone, ...device.launchApp() });
    const getNativeCallCount = () =>
      beforeNativeCall.mock.calls.length + getUtcOffsetMs.mock.calls.length;
    return { ...app, device, getNativeCallCount };
  }

  async function leaveAndReturn({ device, advanceBy, handleForeground }) {
    device.setAppForeground(false);
    await advanceBy(60_000);
    device.setAppForeground(true);
    await handleForeground();
    await advanceBy(0);
  }

  it.each([
    ["foreground", leaveAndReturn],
    ["toggle", ({ commands }) => commands.toggleAlarm("alarm-0", false)],
  ])(
    "the native calls of a %s grow no faster than the alarm count",
    async (_name, runAction) => {
      async function countNativeCalls(alarmCount: number) {
        const app = await launchWithAlarms(alarmCount);
        const initialCount = app.getNativeCallCount();
        await runAction(app);
        await app.advanceBy(0);
        return app.getNativeCallCount() - initialCount;
      }

      const smallCount = await countNativeCalls(10);
      const mediumCount = await countNativeCalls(20);
      const largeCount = await countNativeCalls(30);

      // The ratio is 1 for linear growth and 1.67 for quadratic growth.
      expect(
        (largeCount - mediumCount) / (mediumCount - smallCount),
      ).toBeLessThan(1.05);
    },
  );
});
