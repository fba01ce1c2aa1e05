import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { uses24HourClockAtom } from "../../../../atoms/systemAtoms";
import { ClockText } from "../../../../components/ClockText";
import { TextButton } from "../../../../components/TextButton";
import { TileSwitch } from "../../../../components/TileSwitch";
import { getAlarmTitle } from "../../../../core/i18n/alarmTitle";
import { formatTimeOfDay } from "../../../../core/time/timeText";
import type { Alarm } from "../../../../models/Alarm";
import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { ChallengeBadge } from "../../../challenge/components/ChallengeBadge";
import { getOptionName } from "../../../challenge/logic/optionText";
import type { RowActions } from "../../hooks/useRowActions";
import { formatRepeatDays } from "../../logic/repeatDays";
import { SkipLine } from "./SkipLine";
import { SwipeToDelete } from "./SwipeToDelete";
import { WontRingLine } from "./WontRingLine";

const FIRST_DAY_HOUR = 5;
/** Twelve hours after `FIRST_DAY_HOUR`, so the AM and PM forms of a time have different icons. */
const FIRST_NIGHT_HOUR = 17;

interface AlarmRowProps {
  alarm: Alarm;
  /** Whether the system will ring it. */
  isArmed: boolean;
  /** The local time of the next ring while a skip is pending. */
  ringAfterSkipLocalMs: number | null;
  actions: RowActions;
}

export const AlarmRow = memo(
  ({ alarm, isArmed, ringAfterSkipLocalMs, actions }: AlarmRowProps) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const time = formatTimeOfDay(alarm, useAtomValue(uses24HourClockAtom));
    const name = getAlarmTitle(alarm.name);
    const days = formatRepeatDays(alarm.repeatDays);
    const isDaytime =
      alarm.hour >= FIRST_DAY_HOUR && alarm.hour < FIRST_NIGHT_HOUR;
    const canSkip =
      isArmed && alarm.repeatDays.length > 0 && ringAfterSkipLocalMs === null;

    return (
      <SwipeToDelete
        testID={`swipe-${alarm.id}`}
        onDelete={() => actions.deleteAlarm(alarm)}
      >
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={styles.columns}>
            <TouchableRipple
              role="button"
              aria-label={t("alarm.list.rowLabel", {
                time,
                name,
                days,
                challenge: getOptionName(alarm),
              })}
              accessibilityHint={t("alarm.list.rowHint")}
              accessibilityActions={[
                { name: "delete", label: t("alarm.editor.delete") },
              ]}
              style={styles.summary}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === "delete" &&
                actions.deleteAlarm(alarm)
              }
              onPress={() => actions.openEditor(alarm)}
            >
              <View style={styles.lines}>
                <View style={[styles.line, styles.timeLine]}>
                  <ClockText
                    hour={alarm.hour}
                    minute={alarm.minute}
                    fontSize={38}
                    color={alarm.enabled ? colors.onSurface : colors.outline}
                  />
                  <Icon
                    source={
                      isDaytime ? "white-balance-sunny" : "moon-waning-crescent"
                    }
                    size={20}
                    color={alarm.enabled ? colors.tertiary : colors.outline}
                  />
                </View>
                <View style={styles.line}>
                  <View style={!alarm.enabled && styles.dimmed}>
                    <ChallengeBadge
                      challengeType={alarm.challengeType}
                      size={36}
                    />
                  </View>
                  <View style={styles.labels}>
                    <Text
                      variant="titleSmall"
                      numberOfLines={2}
                      maxFontSizeMultiplier={1.5}
                      style={
                        !alarm.enabled && { color: colors.onSurfaceVariant }
                      }
                    >
                      {name}
                    </Text>
                    <Text
                      variant="bodyMedium"
                      maxFontSizeMultiplier={1.5}
                      style={{ color: colors.onSurfaceVariant }}
                    >
                      {days}
                    </Text>
                  </View>
                </View>
              </View>
            </TouchableRipple>
            <View style={styles.controls}>
              <View style={styles.switch}>
                <TileSwitch
                  label={t("alarm.list.switchLabel", { name, time })}
                  value={alarm.enabled}
                  onValueChange={(enabled) =>
                    actions.toggleAlarm(alarm, enabled)
                  }
                />
              </View>
              {canSkip && (
                <TextButton
                  label={t("alarm.list.skipNext")}
                  color={colors.onSurfaceVariant}
                  onPress={() => actions.skipOccurrence(alarm)}
                />
              )}
            </View>
          </View>
          {alarm.enabled && !isArmed && <WontRingLine />}
          {isArmed && ringAfterSkipLocalMs !== null && (
            <SkipLine alarm={alarm} nextRingLocalMs={ringAfterSkipLocalMs} />
          )}
        </View>
      </SwipeToDelete>
    );
  },
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  columns: { flexDirection: "row" },
  summary: { flex: 1 },
  lines: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  timeLine: { flexWrap: "wrap" },
  labels: { flex: 1 },
  dimmed: { opacity: 0.45 },
  // At a large font scale "Skip next" wraps, so the time keeps its width.
  controls: {
    maxWidth: 94,
    alignItems: "flex-end",
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  switch: { paddingHorizontal: spacing.md },
});
