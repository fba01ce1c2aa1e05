import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { MINUTE_MS } from "../../../core/time/durations";
import { formatLocalDate } from "../../../core/time/timeText";
import { hues } from "../../../theme/palette";
import { radii, spacing, TILE_EDGE_HEIGHT } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import type { WakeUp } from "../logic/wakeUps";

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 6;
/** The scale spans at least this, so that a quick morning has a short bar. */
const MIN_SCALE_MS = 5 * MINUTE_MS;

interface WakeUpChartProps {
  wakeUps: readonly WakeUp[];
}

/** One column for each wake-up. A screen reader gets the same values from the list below it. */
export function WakeUpChart({ wakeUps }: WakeUpChartProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scaleMs = Math.max(
    MIN_SCALE_MS,
    ...wakeUps.map(({ durationMs }) => durationMs),
  );
  const secondaryText = { color: colors.onSurfaceVariant };

  return (
    <View
      accessible
      role="img"
      aria-label={t("history.chartTitle")}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Text variant="titleSmall">{t("history.chartTitle")}</Text>
      <View style={[styles.columns, styles.plot]}>
        {wakeUps.map(({ sessionId, durationMs }) => (
          <View key={sessionId} style={styles.column}>
            <Text
              variant="labelSmall"
              allowFontScaling={false}
              style={styles.value}
            >
              {durationMs < MINUTE_MS
                ? t("history.underOneMinute")
                : Math.round(durationMs / MINUTE_MS)}
            </Text>
            <View style={styles.barEdge}>
              <View
                style={[
                  styles.barFace,
                  {
                    height: Math.max(
                      MIN_BAR_HEIGHT,
                      (durationMs / scaleMs) * MAX_BAR_HEIGHT,
                    ),
                  },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
      <Text variant="titleSmall">{t("history.stopsTitle")}</Text>
      <View style={styles.columns}>
        {wakeUps.map(({ sessionId, stopCount }) => (
          <View
            key={sessionId}
            style={[
              styles.column,
              styles.stopCell,
              {
                backgroundColor:
                  stopCount > 0 ? hues.blue.face : colors.surfaceVariant,
              },
            ]}
          >
            <Text
              variant="labelSmall"
              allowFontScaling={false}
              style={[
                styles.value,
                stopCount > 0 ? styles.stopCount : secondaryText,
              ]}
            >
              {stopCount}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.dates}>
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={1.5}
          style={secondaryText}
        >
          {formatLocalDate(wakeUps[0].firedLocalMs)}
        </Text>
        {wakeUps.length > 1 && (
          <Text
            variant="bodySmall"
            maxFontSizeMultiplier={1.5}
            style={secondaryText}
          >
            {formatLocalDate(wakeUps[wakeUps.length - 1].firedLocalMs)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  columns: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  plot: { height: MAX_BAR_HEIGHT + spacing.xl, marginBottom: spacing.sm },
  column: { flex: 1, maxWidth: 72 },
  // The negative margin lets a three-digit value overhang a narrow column.
  value: { marginHorizontal: -spacing.sm, textAlign: "center" },
  barEdge: {
    paddingBottom: TILE_EDGE_HEIGHT,
    borderRadius: radii.cell,
    backgroundColor: hues.amber.edge,
  },
  barFace: { borderRadius: radii.cell, backgroundColor: hues.amber.face },
  stopCell: { paddingVertical: spacing.xs, borderRadius: radii.cell },
  stopCount: { color: hues.blue.onFace },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
