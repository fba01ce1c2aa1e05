import { useTranslation } from "react-i18next";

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

  function handleConfirm() {
    onClose();
    startTest(alarm);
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
