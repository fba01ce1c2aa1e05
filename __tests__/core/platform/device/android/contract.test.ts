import {
  type AndroidAlarmDevice,
  createAndroidAlarmDevice,
} from "../../../../../test/android/createAndroidAlarmDevice";
import type { AlarmDeviceOptions } from "../../../../../test/contracts/AlarmDevice";
import { describeRingContract } from "../../../../../test/contracts/describeRingContract";
import { describeScheduleContract } from "../../../../../test/contracts/describeScheduleContract";

describe.each<[string, Partial<AndroidAlarmDevice["faults"]>]>([
  ["no fault", {}],
  ["notifee's trigger arriving first", { isNotifeeDeliveredFirst: true }],
  ["every notifee event lost", { areNotifeeEventsLost: true }],
  ["notifee unresponsive", { isNotifeeUnresponsive: true }],
  ["the sound service refused", { isServiceStartRefused: true }],
])("Android adapter with %s", (_, faults) => {
  function createDevice(options: AlarmDeviceOptions) {
    const device = createAndroidAlarmDevice(options);
    Object.assign(device.faults, faults);
    return device;
  }

  describeScheduleContract(createDevice);
  describeRingContract(createDevice);
});
