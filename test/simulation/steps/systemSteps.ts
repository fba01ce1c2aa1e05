import fc from "fast-check";

import { applyClockChange } from "../model/schedule";
import {
  DAY_MS,
  getZoneCalendar,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../model/ZoneCalendar";
import type { Simulation } from "../Simulation";
import { ZONE_NAMES } from "../startConditions";
import {
  createDurationArbitrary,
  createWeightedArbitrary,
  type StepDefinition,
} from "./stepDefinition";

const LATE_INTENT_DELAY_MS = 2 * SECOND_MS;

const jumpArbitrary = createWeightedArbitrary(
  [3, createDurationArbitrary(SECOND_MS, 90)],
  [4, createDurationArbitrary(MINUTE_MS, 90)],
  [2, createDurationArbitrary(HOUR_MS, 26)],
  [1, createDurationArbitrary(DAY_MS, 3)],
);

function hasIosAlert({ phone, model }: Simulation): boolean {
  return model.isIos && phone.device.alarmKit.getVisibleAlert() !== undefined;
}

/** Presses a button outside the app, with the fake's `faults` set for that press only. */
async function pressSystemButton(
  simulation: Simulation,
  methodName: string,
  faults = {},
) {
  const { phone } = simulation;
  const previousFaults = { ...phone.device.faults };
  Object.assign(phone.device.faults, faults);
  phone.device[methodName]();
  Object.assign(phone.device.faults, previousFaults);
  simulation.soundMonitor.recordMute();
  await simulation.checkInvariants();
}

function notifyTimeChange(simulation: Simulation) {
  simulation.phone.device.notifyTimeChange();
  return simulation.checkInvariants();
}

/** The user changes a permission in the system's settings, so the app is in the background. */
async function setPermission(
  simulation: Simulation,
  permission: string,
  isGranted: boolean,
) {
  const { phone, model } = simulation;
  await simulation.leaveApp();
  if (!model.isIos && !isGranted) {
    phone.terminateApp();
  }
  if (permission === "alarm" || model.isIos) {
    phone.device.setPermissionGranted(isGranted);
    model.hasAlarmPermission = isGranted;
    model.waiveUnseenIosRings("permissionRevoked");
  } else {
    const { failingConditions } = phone.device.system;
    failingConditions[isGranted ? "delete" : "add"]("notificationPermission");
    model.hasNotificationPermission = isGranted;
  }
  model.pendingFaults.add("permissionRevoked");
  await simulation.checkInvariants();
}

function hasPermissions({ model }: Simulation): boolean {
  return model.hasAlarmPermission && model.hasNotificationPermission;
}

/** What happens outside the app's screens: the system's buttons, the app's lifecycle and every fault. */
export const SYSTEM_STEPS: Record<string, StepDefinition> = {
  openApp: {
    weight: 3,
    isPossible: ({ phone }) => !phone.isAppForeground,
    runStep: (simulation) => simulation.openApp(),
  },

  leaveApp: {
    weight: 6,
    isPossible: ({ phone }) => phone.isAppForeground,
    runStep: (simulation) => simulation.leaveApp(),
  },

  pressSystemStop: {
    weight: 10,
    isPossible: (simulation) =>
      simulation.model.isIos
        ? hasIosAlert(simulation)
        : simulation.phone.device.isAudible(),
    runStep: (simulation) => pressSystemButton(simulation, "pressSystemStop"),
  },

  pressIosSolve: {
    weight: 2,
    isPossible: hasIosAlert,
    runStep: (simulation) => pressSystemButton(simulation, "pressSystemSolve"),
  },

  loseIosStop: {
    weight: 1,
    isPossible: hasIosAlert,
    runStep(simulation) {
      simulation.model.silenceException = "iosUnreportedStop";
      simulation.model.waiveUnseenIosRings("iosUnreportedStop");
      return pressSystemButton(simulation, "pressSystemStop", {
        intentRunCount: 0,
      });
    },
  },

  delayIosStop: {
    weight: 1,
    isPossible: hasIosAlert,
    async runStep(simulation) {
      await pressSystemButton(simulation, "pressSystemStop", {
        intentDelayMs: LATE_INTENT_DELAY_MS,
      });
      await simulation.advanceTime(LATE_INTENT_DELAY_MS);
      simulation.soundMonitor.recordMute();
      simulation.counters.countWaivedInterval("iosLateStop");
    },
  },

  duplicateIosStop: {
    weight: 1,
    isPossible: hasIosAlert,
    runStep: (simulation) =>
      pressSystemButton(simulation, "pressSystemStop", { intentRunCount: 2 }),
  },

  replayIosStop: {
    weight: 1,
    isPossible: ({ model }) => model.isIos,
    runStep(simulation) {
      simulation.model.pendingFaults.add("iosReplayedStop");
      simulation.model.sessionException = "iosReplayedStop";
      return pressSystemButton(simulation, "replayStopIntent");
    },
  },

  killApp: {
    weight: 3,
    runStep(simulation) {
      simulation.phone.terminateApp();
      return simulation.checkInvariants();
    },
  },

  killAfterCalls: {
    weight: 6,
    argument: fc.oneof(fc.nat(6), fc.nat(12), fc.nat(45)),
    async runStep({ phone }, callCount) {
      phone.callCountUntilKill = callCount;
    },
  },

  failStorage: {
    weight: 3,
    argument: fc.tuple(
      fc.constantFrom("write", "write", "read"),
      fc.integer({ min: 1, max: 8 }),
    ),
    async runStep({ phone }, [operation, callCount]) {
      phone.storageFailureCounts[operation] = callCount;
    },
  },

  setEventDelivery: {
    weight: 3,
    argument: fc.constantFrom(
      "delivered",
      "delivered",
      "lost",
      "late",
      "duplicated",
    ),
    async runStep(simulation, eventDelivery) {
      simulation.phone.platform.setEventDelivery(eventDelivery);
      simulation.areEventsReliable = !["lost", "late"].includes(eventDelivery);
    },
  },

  rebootPhone: {
    weight: 2,
    argument: jumpArbitrary,
    async runStep(simulation, offDurationMs) {
      const { phone, model } = simulation;
      phone.terminateApp();
      phone.device.powerOff();
      model.isPoweredOn = false;
      model.waiveUnseenIosRings("phoneOff");
      await simulation.advanceTime(offDurationMs);
      phone.device.powerOn();
      model.isPoweredOn = true;
      model.silenceException = model.isIos ? "phoneOff" : null;
      await simulation.checkInvariants();
    },
  },

  moveClock: {
    weight: 3,
    argument: fc.oneof(
      jumpArbitrary,
      jumpArbitrary.map((jumpMs) => -jumpMs),
    ),
    // The system forgets a future dismissal by design, and storage would then have the only record.
    isPossible: ({ hasUnstoredSolve }, jumpMs) =>
      jumpMs > 0 || !hasUnstoredSolve,
    runStep(simulation, jumpMs) {
      const { phone, model } = simulation;
      const nowMs = phone.nowMs + jumpMs;
      for (const holder of [model, ...model.staleSchedules]) {
        holder.schedule = applyClockChange(holder.schedule, phone.nowMs, nowMs);
      }
      model.recordTimeChange(phone.nowMs);
      phone.nowMs = nowMs;
      if (model.isIos && jumpMs < 0) {
        model.silenceException = "iosTimeChange";
      } else if (model.isIos) {
        simulation.soundMonitor.recordForwardClockJump();
      }
      return notifyTimeChange(simulation);
    },
  },

  changeZone: {
    weight: 2,
    argument: fc.constantFrom(...ZONE_NAMES),
    runStep(simulation, zoneName) {
      simulation.model.recordTimeChange(simulation.phone.nowMs);
      simulation.phone.calendar = getZoneCalendar(zoneName);
      simulation.model.calendar = getZoneCalendar(zoneName);
      return notifyTimeChange(simulation);
    },
  },

  revokePermission: {
    weight: 1,
    argument: fc.constantFrom("alarm", "notification"),
    isPossible: hasPermissions,
    runStep: (simulation, permission) =>
      setPermission(simulation, permission, false),
  },

  grantPermission: {
    weight: 25,
    isPossible: (simulation) => !hasPermissions(simulation),
    runStep: (simulation) =>
      setPermission(
        simulation,
        simulation.model.hasAlarmPermission ? "notification" : "alarm",
        true,
      ),
  },

  togglePro: {
    weight: 2,
    runStep(simulation) {
      const { billing } = simulation.phone;
      billing.setOwned(!billing.state.isOwned);
      return simulation.checkInvariants();
    },
  },
};
