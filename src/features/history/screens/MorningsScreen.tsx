import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ringSessionsAtom } from "../../../atoms/storedStateAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { SunDisc } from "../../../components/dawn/SunDisc";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { MessagePanel } from "../../../components/MessagePanel";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TextButton } from "../../../components/TextButton";
import { getAlarmTitle } from "../../../core/i18n/alarmTitle";
import { formatLocalDate } from "../../../core/time/timeText";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { AverageCard } from "../components/AverageCard";
import { WakeUpChart } from "../components/WakeUpChart";
import {
  formatWakeUpDuration,
  getAverage,
  listWakeUps,
} from "../logic/wakeUps";

export function MorningsScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { commands, dependencies } = useServices();
  const showError = useShowError();
  const wakeUps = listWakeUps(
    useAtomValue(ringSessionsAtom),
    dependencies.timeZone,
  );
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function handleClear() {
    setIsConfirmingClear(false);
    commands.clearHistory().catch(showError);
  }

  if (wakeUps.length === 0) {
    return (
      <ScreenLayout title={t("history.title")}>
        <MessagePanel
          illustration={<SunDisc size={160} />}
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={t("history.title")}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.averages}>
          <AverageCard
            label={t("history.averageDuration")}
            value={formatWakeUpDuration(
              getAverage(wakeUps.map(({ durationMs }) => durationMs)),
            )}
          />
          <AverageCard
            label={t("history.averageStops")}
            value={getAverage(
              wakeUps.map(({ stopCount }) => stopCount),
            ).toFixed(1)}
          />
        </View>
        <WakeUpChart wakeUps={wakeUps} />
        <ListGroup>
          {[...wakeUps]
            .reverse()
            .map(({ sessionId, name, firedLocalMs, durationMs, stopCount }) => (
              <ListRow
                key={sessionId}
                icon="weather-sunset-up"
                title={t("history.rowTitle", {
                  date: formatLocalDate(firedLocalMs),
                  name: getAlarmTitle(name),
                })}
                description={t("history.summary", {
                  count: stopCount,
                  duration: formatWakeUpDuration(durationMs),
                })}
              />
            ))}
        </ListGroup>
        <TextButton
          icon="delete-outline"
          label={t("history.clear")}
          color={colors.error}
          onPress={() => setIsConfirmingClear(true)}
        />
      </ScrollView>
      {isConfirmingClear && (
        <ConfirmDialog
          isDestructive
          title={t("history.clearDialog.title")}
          message={t("history.clearDialog.message")}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("history.clearDialog.confirm")}
          onCancel={() => setIsConfirmingClear(false)}
          onConfirm={handleClear}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  averages: { flexDirection: "row", gap: spacing.md },
});
