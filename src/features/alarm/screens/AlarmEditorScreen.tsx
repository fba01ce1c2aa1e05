import { useAtom, useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { editorDraftAtom } from "../../../atoms/editorAtoms";
import {
  isProAtom,
  savedAlarmsAtom,
  userSettingsAtom,
} from "../../../atoms/storedStateAtoms";
import { permissionStatusAtom } from "../../../atoms/systemAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { HeaderButton } from "../../../components/HeaderButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TileButton } from "../../../components/TileButton";
import { isOptionLocked } from "../../../core/access/accessRules";
import type { ScreenProps } from "../../../core/routes";
import { useStartTest } from "../../../hooks/useStartTest";
import { DEFAULT_ALARM_DRAFT } from "../../../models/Alarm";
import { DEFAULT_CHALLENGE_OPTION } from "../../../models/Challenge";
import { spacing } from "../../../theme/spacing";
import { DiscardGuard } from "../components/editor/DiscardGuard";
import { EditorForm } from "../components/editor/EditorForm";
import { useDeleteWithUndo } from "../hooks/useDeleteWithUndo";
import { useDraftRefresh } from "../hooks/useDraftRefresh";
import { useSaveAlarm } from "../hooks/useSaveAlarm";
import { hasDraftChanges } from "../logic/draftChanges";

export function AlarmEditorScreen({
  navigation,
  route,
}: ScreenProps<"AlarmEditor">) {
  const { alarmId } = route.params;
  const { t } = useTranslation();
  const [draft, setDraft] = useAtom(editorDraftAtom);
  const savedAlarm = useAtomValue(savedAlarmsAtom).find(
    ({ id }) => id === alarmId,
  );
  const isPro = useAtomValue(isProAtom);
  const isPermissionDenied = useAtomValue(permissionStatusAtom) === "denied";
  const { firstAlarmTested } = useAtomValue(userSettingsAtom);
  const [isNew] = useState(savedAlarm === undefined);
  const [openDialog, setOpenDialog] = useState<"delete" | "locked" | null>(
    null,
  );
  const [isFinished, setIsFinished] = useState(false);
  const { isSaving, saveDraft } = useSaveAlarm(alarmId, () =>
    setIsFinished(true),
  );
  const deleteAlarm = useDeleteWithUndo();
  const startTest = useStartTest();
  const needsTestReminder = isNew && !firstAlarmTested && !isPermissionDenied;

  useDraftRefresh(savedAlarm);

  // Leaving from an effect lets `DiscardGuard` turn off first.
  useEffect(() => {
    if (isFinished) {
      navigation.popTo("AlarmList", {
        untestedAlarmId: needsTestReminder ? alarmId : undefined,
      });
    }
  }, [alarmId, isFinished, navigation, needsTestReminder]);

  function handleSave() {
    if (isOptionLocked(draft, isPro)) {
      setOpenDialog("locked");
    } else {
      void saveDraft(draft);
    }
  }

  function handleSaveWithPassword() {
    const freeDraft = { ...draft, ...DEFAULT_CHALLENGE_OPTION };
    setOpenDialog(null);
    setDraft(freeDraft);
    void saveDraft(freeDraft);
  }

  async function handleDelete() {
    setOpenDialog(null);
    if (savedAlarm !== undefined) {
      setIsFinished(await deleteAlarm(savedAlarm));
    }
  }

  return (
    <ScreenLayout
      title={t(isNew ? "alarm.editor.newTitle" : "alarm.editor.editTitle")}
      actions={
        !isNew && (
          <HeaderButton
            icon="delete-outline"
            label={t("alarm.editor.delete")}
            onPress={() => setOpenDialog("delete")}
          />
        )
      }
      footer={
        <View style={styles.buttons}>
          <TileButton
            tone="neutral"
            label={t("alarm.editor.test")}
            caption={t("alarm.editor.testCaption")}
            onPress={() => startTest(draft)}
          />
          <TileButton
            icon="check"
            label={t("alarm.editor.save")}
            isDisabled={isSaving}
            style={styles.saveButton}
            onPress={handleSave}
          />
        </View>
      }
    >
      <EditorForm
        alarmId={alarmId}
        isPermissionDenied={isPermissionDenied}
        isSaving={isSaving}
      />
      <DiscardGuard
        hasChanges={
          !isFinished &&
          hasDraftChanges(draft, savedAlarm ?? DEFAULT_ALARM_DRAFT)
        }
      />
      {openDialog === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("alarm.deleteDialog.title")}
          message={t("alarm.deleteDialog.message")}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("alarm.deleteDialog.confirm")}
          onCancel={() => setOpenDialog(null)}
          onConfirm={handleDelete}
        />
      )}
      {openDialog === "locked" && (
        <ConfirmDialog
          title={t("alarm.lockedDialog.title")}
          message={t("alarm.lockedDialog.message")}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("alarm.lockedDialog.confirm")}
          onCancel={() => setOpenDialog(null)}
          onConfirm={handleSaveWithPassword}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  saveButton: { flex: 1 },
});
