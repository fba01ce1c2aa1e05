import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { savedAlarmsAtom } from "../../../../atoms/storedStateAtoms";
import { uses24HourClockAtom } from "../../../../atoms/systemAtoms";
import { NoticeBanner } from "../../../../components/NoticeBanner";
import { getAlarmTitle } from "../../../../core/i18n/alarmTitle";
import { getTimeOfDay } from "../../../../core/time/localTime";
import {
  formatLocalDate,
  formatTimeOfDay,
} from "../../../../core/time/timeText";
import { useServices } from "../../../../hooks/useServices";

export function MissedAlarmNotice() {
  const { t } = useTranslation();
  const { commands } = useServices();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const misses = useAtomValue(savedAlarmsAtom)
    .flatMap(({ name, missedLocalMs }) =>
      missedLocalMs === null ? [] : { name, localMs: missedLocalMs },
    )
    .sort((first, second) => second.localMs - first.localMs);

  if (misses.length === 0) {
    return null;
  }
  const [{ name, localMs }] = misses;
  return (
    <NoticeBanner
      tone="warning"
      icon="alarm-off"
      message={t("alarm.notices.missed", {
        count: misses.length,
        name: getAlarmTitle(name),
        date: formatLocalDate(localMs),
        time: formatTimeOfDay(getTimeOfDay(localMs), uses24HourClock),
      })}
      actions={[
        { label: t("common.close"), onPress: commands.closeMissedAlarmNotice },
      ]}
    />
  );
}
