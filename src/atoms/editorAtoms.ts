import { atom } from "jotai";

import { type AlarmDraft, DEFAULT_ALARM_DRAFT } from "../models/Alarm";

/** The unsaved alarm in the editor. The pickers and the Paywall write their choice here. */
export const editorDraftAtom = atom(DEFAULT_ALARM_DRAFT);

export const patchDraftAtom = atom(
  null,
  (get, set, patch: Partial<AlarmDraft>) => {
    set(editorDraftAtom, { ...get(editorDraftAtom), ...patch });
  },
);
