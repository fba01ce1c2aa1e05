import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { userSettingsAtom } from "../../../../atoms/storedStateAtoms";
import {
  armedAlarmsAtom,
  firedOccurrenceIdsAtom,
  uses24HourClockAtom,
} from "../../../../atoms/systemAtoms";
import { DawnScene } from "../../../../components/dawn/DawnScene";
import { MINUTE_MS } from "../../../../core/time/durations";
import { getTimeOfDay, toLocalMs } from "../../../../core/time/localTime";
import {
  formatCountdown,
  formatRelativeDate,
  formatTimeOfDay,
} from "../../../../core/time/timeText";
import { findUpcomingRing } from "../../../../core/time/upcomingRing";
import { useNowMs } from "../../../../hooks/useNowMs";
import { useServices } from "../../../../hooks/useServices";
import { darkColors } from "../../../../theme/colors";
import { spacing } from "../../../../theme/spacing";

/** The time until the next alarm, on a night sky. The sun is up only while an alarm is set. */
export function CountdownHeader() {
  const { t } = useTranslation();
  const { timeZone } = useServices().dependencies;
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const hasWakeUpCheck = useAtomValue(userSettingsAtom).wakeUpChecks.length > 0;
  const nowMs = useNowMs(MINUTE_MS);
  const ring = findUpcomingRing(
    useAtomValue(armedAlarmsAtom),
    nowMs,
    timeZone,
    useAtomValue(firedOccurrenceIdsAtom),
  );

  function formatFireTime(fireAtMs: number): string {
    const localMs = toLocalMs(fireAtMs, timeZone);
    return t("alarm.list.nextAlarmDetail", {
      date: formatRelativeDate(localMs, toLocalMs(nowMs, timeZone)),
      time: formatTimeOfDay(getTimeOfDay(localMs), uses24HourClock),
    });
  }

  return (
    <View>
      <DawnScene
        sunSize={140}
        sunCenterX="76%"
        sunAltitude={ring === null ? 0 : 44}
        riseDurationMs={900}
      />
      <View accessible role="timer" style={styles.labels}>
        {ring !== null && (
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={1.5}
            style={styles.caption}
          >
            {t("alarm.list.nextAlarm")}
          </Text>
        )}
        <Text
          variant="displayMedium"
          maxFontSizeMultiplier={1}
          style={styles.countdown}
        >
          {ring === null
            ? t("alarm.list.noNextAlarm")
            : formatCountdown(ring.fireAtMs - nowMs)}
        </Text>
        <Text
          variant="bodyLarge"
          maxFontSizeMultiplier={1.5}
          style={styles.detail}
        >
          {ring === null
            ? t(
                hasWakeUpCheck
                  ? "alarm.list.wakeUpCheckPending"
                  : "alarm.list.noNextAlarmDetail",
              )
            : formatFireTime(ring.fireAtMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    minHeight: 188,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingBottom: 80,
  },
  caption: { color: darkColors.primary },
  countdown: { color: darkColors.onBackground, letterSpacing: -1 },
  detail: { color: darkColors.onBackground },
});
