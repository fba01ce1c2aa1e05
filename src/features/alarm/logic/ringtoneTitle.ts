import { i18n } from "../../../core/i18n";
import { getRingtone } from "../../../core/ringtones";
import { SHUFFLE_RINGTONE_ID } from "../../../models/Ringtone";

export function getRingtoneTitle(ringtoneId: string): string {
  return ringtoneId === SHUFFLE_RINGTONE_ID
    ? i18n.t("alarm.ringtonePicker.shuffle")
    : getRingtone(ringtoneId).title;
}
