import { useSetAtom } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { showToastAtom } from "../atoms/toastAtoms";
import { MAX_ALARM_COUNT, MAX_NAME_LENGTH } from "../models/Alarm";
import { CommandError } from "../services/CommandError";
import { useServices } from "./useServices";

/** Returns a stable function that shows an error in a toast, and reports it if it is unexpected. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useServices().dependencies;
  const showToast = useSetAtom(showToastAtom);

  return useCallback(
    (error) => {
      const code = error instanceof CommandError ? error.code : "unexpected";
      if (code === "unexpected") {
        crashReporter.record(error);
      }
      showToast({
        message: t(`errors.${code}`, {
          maxCount: MAX_ALARM_COUNT,
          maxLength: MAX_NAME_LENGTH,
        }),
      });
    },
    [crashReporter, showToast, t],
  );
}
