import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { savedAlarmsAtom } from "../../../../atoms/storedStateAtoms";
import {
  firedOccurrenceIdsAtom,
  permissionStatusAtom,
} from "../../../../atoms/systemAtoms";
import { NoticeBanner } from "../../../../components/NoticeBanner";
import { MINUTE_MS } from "../../../../core/time/durations";
import { findUnfiredFireTime } from "../../../../core/time/occurrences";
import { formatCountdown } from "../../../../core/time/timeText";
import { useNowMs } from "../../../../hooks/useNowMs";
import { useServices } from "../../../../hooks/useServices";
import type { AlarmDraft } from "../../../../models/Alarm";
import { getRetainedSkip } from "../../../../services/alarmEdits";
import { useAppTheme } from "../../../../theme/theme";
import { hasDuplicate } from "../../logic/duplicates";

interface ScheduleSummaryProps {
  alarmId: string;
  draft: AlarmDraft;
}

/** Says when `draft` would ring if it were saved now, and warns of a duplicate. */
export function ScheduleSummary({ alarmId, draft }: ScheduleSummaryProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeZone } = useServices().dependencies;
  const alarms = useAtomValue(savedAlarmsAtom);
  const firedOccurrenceIds = useAtomValue(firedOccurrenceIdsAtom);
  const isPermissionDenied = useAtomValue(permissionStatusAtom) === "denied";
  const nowMs = useNowMs(MINUTE_MS);
  const skippedEpochDay = getRetainedSkip(
    alarms.find(({ id }) => id === alarmId),
    draft,
  );
  const { fireAtMs } = findUnfiredFireTime(
    { ...draft, alarmId, skippedEpochDay },
    nowMs,
    timeZone,
    firedOccurrenceIds,
  );
  const otherAlarms = alarms.filter(({ id }) => id !== alarmId);

  return (
    <>
      {!isPermissionDenied && (
        <Text
          variant="titleMedium"
          style={[
            styles.line,
            {
              color: draft.enabled ? colors.tertiary : colors.onSurfaceVariant,
            },
          ]}
        >
          {draft.enabled
            ? t("alarm.ringsIn", {
                countdown: formatCountdown(fireAtMs - nowMs),
              })
            : t("alarm.isOff")}
        </Text>
      )}
      {hasDuplicate(draft, otherAlarms, nowMs, timeZone) && (
        <NoticeBanner
          tone="warning"
          icon="alarm-multiple"
          message={t("alarm.editor.duplicate")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: "center" },
});
