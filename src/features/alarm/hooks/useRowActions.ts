import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { editorDraftAtom } from "../../../atoms/editorAtoms";
import { createUuid } from "../../../core/createUuid";
import type { AppNavigation } from "../../../core/routes";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import { type Alarm, DEFAULT_ALARM_DRAFT } from "../../../models/Alarm";
import { useDeleteWithUndo } from "./useDeleteWithUndo";
import { useScheduleToast } from "./useScheduleToast";

export interface RowActions {
  /** Opens `alarm` in the editor, or a new alarm if it is omitted. */
  openEditor(alarm?: Alarm): void;
  toggleAlarm(alarm: Alarm, enabled: boolean): void;
  skipOccurrence(alarm: Alarm): void;
  deleteAlarm(alarm: Alarm): Promise<boolean>;
}

/** Returns the list's actions with a stable identity, so that memoized rows do not render again. */
export function useRowActions(): RowActions {
  const navigation = useNavigation<AppNavigation>();
  const { commands, dependencies, store } = useServices();
  const showError = useShowError();
  const showScheduleToast = useScheduleToast();
  const deleteAlarm = useDeleteWithUndo();

  return useMemo(
    () => ({
      openEditor(alarm) {
        // A second tap during the transition would replace the open editor's alarm.
        if (!navigation.isFocused()) {
          return;
        }
        store.set(editorDraftAtom, alarm ?? DEFAULT_ALARM_DRAFT);
        navigation.navigate("AlarmEditor", {
          alarmId: alarm?.id ?? createUuid(dependencies.random),
        });
      },
      toggleAlarm: ({ id }, enabled) =>
        commands
          .toggleAlarm(id, enabled)
          .then(() => showScheduleToast(id), showError),
      skipOccurrence: (alarm) =>
        commands.skipOccurrence(alarm).catch(showError),
      deleteAlarm,
    }),
    [
      commands,
      deleteAlarm,
      dependencies,
      navigation,
      showError,
      showScheduleToast,
      store,
    ],
  );
}
