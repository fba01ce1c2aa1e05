import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { NoticeBanner } from "../../../components/NoticeBanner";

/** iOS gives an app no way to detect that it is hidden or locked, so the warning is permanent there. */
export function AppLockWarning() {
  const { t } = useTranslation();

  if (Platform.OS !== "ios") {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="eye-off-outline"
      message={t("settings.appLockWarning")}
    />
  );
}
