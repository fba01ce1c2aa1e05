import { type AlarmDraft, DEFAULT_ALARM_DRAFT } from "../../../models/Alarm";

const DRAFT_FIELDS = Object.keys(DEFAULT_ALARM_DRAFT);

/** Returns whether saving `draft` would change a field of `original`. */
export function hasDraftChanges(
  draft: AlarmDraft,
  original: AlarmDraft,
): boolean {
  const trimmedDraft = { ...draft, name: draft.name.trim() };
  return (
    JSON.stringify(trimmedDraft, DRAFT_FIELDS) !==
    JSON.stringify(original, DRAFT_FIELDS)
  );
}
