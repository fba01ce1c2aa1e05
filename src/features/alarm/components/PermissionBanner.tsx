import { useTranslation } from "react-i18next";

import { permissionStatusAtom } from "../../../atoms/systemAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";

export function PermissionBanner() {
  const { t } = useTranslation();
  const { commands, dependencies, store } = useServices();
  const showError = useShowError();

  function handlePress() {
    // The system's settings have no switch for a permission that was never requested.
    const isUnrequested = store.get(permissionStatusAtom) === "notDetermined";
    const result = isUnrequested
      ? commands.requestPermission()
      : dependencies.systemAlarms.openSystemSettings();
    result.catch(showError);
  }

  return (
    <NoticeBanner
      tone="error"
      icon="bell-off"
      message={t("alarm.permissionDenied")}
      actions={[{ label: t("common.openSettings"), onPress: handlePress }]}
    />
  );
}
