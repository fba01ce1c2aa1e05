import { createDeviceClock } from "../../../../src/core/platform/device/deviceClock";

const mockSystemSettings = { uses24HourClock: false };

jest.mock("react-native-localize", () => ({
  uses24HourClock: () => mockSystemSettings.uses24HourClock,
}));

describe("createDeviceClock", () => {
  it("reads the system time", () => {
    const clock = createDeviceClock();

    jest.useFakeTimers({ now: 1_800_000_000_000 });

    expect(clock.getNowMs()).toBe(1_800_000_000_000);
  });

  it("follows a change of the 24-hour setting", () => {
    const clock = createDeviceClock();
    expect(clock.uses24HourClock()).toBe(false);

    mockSystemSettings.uses24HourClock = true;

    expect(clock.uses24HourClock()).toBe(true);
  });
});
