import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../../components/ConfirmDialog";

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before any navigation removes the screen while `hasChanges` is true. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t("alarm.discardDialog.title")}
      message={t("alarm.discardDialog.message")}
      cancelLabel={t("alarm.discardDialog.cancel")}
      confirmLabel={t("alarm.discardDialog.confirm")}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
