import { useSetAtom } from "jotai";
import { useEffect, useRef } from "react";

import { editorDraftAtom } from "../../../atoms/editorAtoms";
import type { Alarm } from "../../../models/Alarm";

/** Keeps an unedited draft equal to `savedAlarm`, which a solve can turn off while the editor is open. */
export function useDraftRefresh(savedAlarm: Alarm | undefined): void {
  const setDraft = useSetAtom(editorDraftAtom);
  const previousAlarmRef = useRef(savedAlarm);

  useEffect(() => {
    if (savedAlarm !== undefined) {
      setDraft((draft) =>
        draft === previousAlarmRef.current ? savedAlarm : draft,
      );
    }
    previousAlarmRef.current = savedAlarm;
  }, [savedAlarm, setDraft]);
}
