import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../../atoms/storedStateAtoms";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { useStartTest } from "../../../../hooks/useStartTest";
import type { Alarm } from "../../../../models/Alarm";

interface TestReminderDialogProps {
  alarm: Alarm;
  onClose(): void;
}

export function TestReminderDialog({
  alarm,
  onClose,
}: TestReminderDialogProps) {
  const { t } = useTranslation();
  const startTest = useStartTest();
  const { firstAlarmTested, pendingTest } = useAtomValue(userSettingsAtom);

  function handleConfirm() {
    onClose();
    startTest(alarm);
  }

  if (firstAlarmTested || pendingTest !== null) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t("alarm.testReminder.title")}
      message={t("alarm.testReminder.message")}
      cancelLabel={t("alarm.testReminder.cancel")}
      confirmLabel={t("alarm.testReminder.confirm")}
      onCancel={onClose}
      onConfirm={handleConfirm}
    />
  );
}
