import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { showToastAtom } from "../atoms/toastAtoms";
import type { AlarmDraft } from "../models/Alarm";
import { useServices } from "./useServices";
import { useShowError } from "./useShowError";

/** Returns a function that schedules a test ring of `draft` and shows the outcome in a toast. */
export function useStartTest(): (draft: AlarmDraft) => void {
  const { t } = useTranslation();
  const { commands } = useServices();
  const showToast = useSetAtom(showToastAtom);
  const showError = useShowError();

  return (draft) => {
    commands
      .startTest(draft)
      .then(() => showToast({ message: t("alarm.testScheduled") }), showError);
  };
}
