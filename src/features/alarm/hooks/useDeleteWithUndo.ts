import { atom } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import {
  showToastAtom,
  type Toast,
  toastAtom,
} from "../../../atoms/toastAtoms";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import type { Alarm } from "../../../models/Alarm";

const undoOfferAtom = atom<{ toast: Toast; alarms: Alarm[] } | null>(null);

/**
 * Returns a stable function that deletes an alarm, offers Undo and resolves with whether it
 * succeeded. A delete while the offer is visible adds to it.
 */
export function useDeleteWithUndo(): (alarm: Alarm) => Promise<boolean> {
  const { t } = useTranslation();
  const { commands, store } = useServices();
  const showError = useShowError();

  return useCallback(
    async (alarm) => {
      try {
        await commands.deleteAlarm(alarm.id);
      } catch (error) {
        showError(error);
        return false;
      }
      const offer = store.get(undoOfferAtom);
      const alarms =
        offer !== null && offer.toast === store.get(toastAtom)
          ? [...offer.alarms, alarm]
          : [alarm];
      const toast: Toast = {
        message: t("alarm.list.deleted", { count: alarms.length }),
        action: {
          label: t("common.undo"),
          onPress: () => commands.undoDeletions(alarms).catch(showError),
        },
      };
      store.set(undoOfferAtom, { toast, alarms });
      store.set(showToastAtom, toast);
      return true;
    },
    [commands, showError, store, t],
  );
}
