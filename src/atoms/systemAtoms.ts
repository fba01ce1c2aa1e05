import { atom } from "jotai";

import type {
  DeliveryCheck,
  PermissionStatus,
} from "../core/platform/systemAlarms";
import { savedAlarmsAtom } from "./storedStateAtoms";

// What the operating system last reported. None of it is stored.

export const permissionStatusAtom = atom<PermissionStatus>("notDetermined");
export const deliveryChecksAtom = atom<readonly DeliveryCheck[]>([]);
export const firedOccurrenceIdsAtom = atom<ReadonlySet<string>>(
  new Set<string>(),
);
/** The ids of the schedule entries that the system did not accept. */
export const refusedAlarmIdsAtom = atom<ReadonlySet<string>>(new Set<string>());
export const uses24HourClockAtom = atom(false);
/** Increases whenever the clock or the time zone may have changed. */
export const clockRevisionAtom = atom(0);

/** The enabled alarms that the system will ring. Any other enabled alarm is marked "Won't ring". */
export const armedAlarmsAtom = atom((get) => {
  const refusedAlarmIds = get(refusedAlarmIdsAtom);
  return get(permissionStatusAtom) === "granted"
    ? get(savedAlarmsAtom).filter(
        ({ id, enabled }) => enabled && !refusedAlarmIds.has(id),
      )
    : [];
});
