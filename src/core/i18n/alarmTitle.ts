import { i18n } from "./index";

/** Returns `name`, or "Alarm" if it is empty. */
export function getAlarmTitle(name: string): string {
  return name === "" ? i18n.t("common.defaultAlarmName") : name;
}
