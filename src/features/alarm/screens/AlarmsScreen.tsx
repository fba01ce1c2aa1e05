import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { savedAlarmsAtom } from "../../../atoms/storedStateAtoms";
import { armedAlarmsAtom } from "../../../atoms/systemAtoms";
import { MessagePanel } from "../../../components/MessagePanel";
import { TileButton } from "../../../components/TileButton";
import type { ScreenProps } from "../../../core/routes";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../hooks/useNowMs";
import { useServices } from "../../../hooks/useServices";
import { useAppTheme } from "../../../theme/theme";
import { AlarmRow } from "../components/list/AlarmRow";
import { CountdownHeader } from "../components/list/CountdownHeader";
import { EmptyListHeader } from "../components/list/EmptyListHeader";
import {
  FLOATING_CONTROLS_HEIGHT,
  FloatingControls,
} from "../components/list/FloatingControls";
import { HomeAppbar } from "../components/list/HomeAppbar";
import { ListNotices } from "../components/list/ListNotices";
import { TestReminderDialog } from "../components/list/TestReminderDialog";
import { useRowActions } from "../hooks/useRowActions";
import { getRingAfterSkipLocalMs } from "../logic/pendingSkip";

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 6;

const sortedAlarmsAtom = atom((get) =>
  [...get(savedAlarmsAtom)].sort(
    (first, second) => first.hour - second.hour || first.minute - second.minute,
  ),
);

// Constant elements do not render again with the screen.
const appbar = <HomeAppbar />;
const listHeader = (
  <>
    <CountdownHeader />
    <ListNotices />
  </>
);
const emptyListHeader = (
  <>
    <EmptyListHeader />
    <ListNotices />
  </>
);

export function AlarmsScreen({ navigation, route }: ScreenProps<"AlarmList">) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeZone } = useServices().dependencies;
  const insets = useSafeAreaInsets();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const armedAlarms = new Set(useAtomValue(armedAlarmsAtom));
  const nowMs = useNowMs(MINUTE_MS);
  const actions = useRowActions();
  const hasAlarms = alarms.length > 0;
  const untestedAlarm = alarms.find(
    ({ id }) => id === route.params?.untestedAlarmId,
  );
  const paddingBottom =
    insets.bottom + (hasAlarms ? FLOATING_CONTROLS_HEIGHT : 0);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {appbar}
      <FlatList
        data={alarms}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        // An overscroll would open a gap between the app bar and the sky.
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={hasAlarms ? listHeader : emptyListHeader}
        ListEmptyComponent={
          <MessagePanel
            title={t("alarm.list.emptyTitle")}
            message={t("alarm.list.emptyMessage")}
          >
            <TileButton
              icon="plus"
              label={t("alarm.list.create")}
              onPress={actions.openEditor}
            />
          </MessagePanel>
        }
        renderItem={({ item: alarm }) => (
          <AlarmRow
            alarm={alarm}
            isArmed={armedAlarms.has(alarm)}
            ringAfterSkipLocalMs={getRingAfterSkipLocalMs(
              alarm,
              nowMs,
              timeZone,
            )}
            actions={actions}
          />
        )}
      />
      <FloatingControls hasAddButton={hasAlarms} onAdd={actions.openEditor} />
      {untestedAlarm !== undefined && (
        <TestReminderDialog
          alarm={untestedAlarm}
          onClose={() => navigation.setParams({ untestedAlarmId: undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
