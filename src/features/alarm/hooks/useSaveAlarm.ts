import { useState } from "react";
import { useTranslation } from "react-i18next";

import { permissionStatusAtom } from "../../../atoms/systemAtoms";
import { showToastAtom } from "../../../atoms/toastAtoms";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import type { AlarmDraft } from "../../../models/Alarm";
import { useScheduleToast } from "./useScheduleToast";

/** Saves the alarm `alarmId` and shows the outcome. Calls `onSaved` unless the editor must stay open. */
export function useSaveAlarm(alarmId: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { commands, store } = useServices();
  const showError = useShowError();
  const showScheduleToast = useScheduleToast();
  const [isSaving, setIsSaving] = useState(false);
  const isPermissionDenied = () => store.get(permissionStatusAtom) === "denied";

  async function saveDraft(draft: AlarmDraft) {
    const wasPermissionDenied = isPermissionDenied();
    setIsSaving(true);
    try {
      await commands.saveAlarm(alarmId, draft);
    } catch (error) {
      showError(error);
      return;
    } finally {
      setIsSaving(false);
    }
    if (isPermissionDenied()) {
      store.set(showToastAtom, {
        message: t("alarm.editor.savedWithoutPermission"),
      });
    } else {
      showScheduleToast(alarmId);
    }
    // After a new denial the editor stays open, so that its banner is seen.
    if (wasPermissionDenied || !isPermissionDenied()) {
      onSaved();
    }
  }

  return { isSaving, saveDraft };
}
