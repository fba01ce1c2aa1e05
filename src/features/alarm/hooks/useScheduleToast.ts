import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import {
  armedAlarmsAtom,
  firedOccurrenceIdsAtom,
} from "../../../atoms/systemAtoms";
import { showToastAtom } from "../../../atoms/toastAtoms";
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
      if (ring !== null) {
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
