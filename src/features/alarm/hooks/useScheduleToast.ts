import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import {
  armedAlarmsAtom,
  firedOccurrenceIdsAtom,
} from "../../../atoms/systemAtoms";
import { showToastAtom, toastAtom } from "../../../atoms/toastAtoms";
import { formatCountdown } from "../../../core/time/timeText";
import { findUpcomingRing } from "../../../core/time/upcomingRing";
import { useServices } from "../../../hooks/useServices";

/** Returns a stable function that shows "Rings in …" for the alarm `alarmId`, if it will ring. */
export function useScheduleToast(): (alarmId: string) => void {
  const { t } = useTranslation();
  const { store, dependencies } = useServices();

  return useCallback(
    (alarmId) => {
      const nowMs = dependencies.clock.getNowMs();
      const alarms = store
        .get(armedAlarmsAtom)
        .filter(({ id }) => id === alarmId);
      const ring = findUpcomingRing(
        alarms,
        nowMs,
        dependencies.timeZone,
        store.get(firedOccurrenceIdsAtom),
      );
      // Replacing a toast that offers Undo would make its delete final.
      const isActionOffered = store.get(toastAtom)?.action !== undefined;
      if (ring !== null && !isActionOffered) {
        store.set(showToastAtom, {
          message: t("alarm.ringsIn", {
            countdown: formatCountdown(ring.fireAtMs - nowMs),
          }),
        });
      }
    },
    [dependencies, store, t],
  );
}
