import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToastAtom } from "../../../../atoms/toastAtoms";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { SwitchRow } from "../../../../components/SwitchRow";
import { useServices } from "../../../../hooks/useServices";
import { useShowError } from "../../../../hooks/useShowError";
import type { AlarmDraft } from "../../../../models/Alarm";

interface MoreOptionsProps {
  draft: AlarmDraft;
  onChange(patch: Partial<AlarmDraft>): void;
  onExpand(): void;
}

export function MoreOptions({ draft, onChange, onExpand }: MoreOptionsProps) {
  const { t } = useTranslation();
  const { reminders, systemAlarms } = useServices().dependencies;
  const showToast = useSetAtom(showToastAtom);
  const showError = useShowError();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsSoundOptions = isExpanded && systemAlarms.supportsSoundOptions;

  function handleToggle() {
    setIsExpanded(!isExpanded);
    if (!isExpanded) {
      onExpand();
    }
  }

  /** Without its notification the check would ring with no warning, so it stays off. */
  async function setWakeUpCheck(wakeUpCheckEnabled: boolean) {
    if (!wakeUpCheckEnabled || (await reminders.requestPermission())) {
      onChange({ wakeUpCheckEnabled });
      return;
    }
    showToast({
      message: t("alarm.editor.wakeUpCheckDenied"),
      action: {
        label: t("common.openSettings"),
        onPress: () =>
          systemAlarms
            .openSystemSettings("notificationPermission")
            .catch(showError),
      },
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon="tune-variant"
        title={t("alarm.editor.moreOptions")}
        isExpanded={isExpanded}
        onPress={handleToggle}
      />
      {isExpanded && (
        <SwitchRow
          icon="eye-check-outline"
          title={t("alarm.editor.wakeUpCheck")}
          description={t("alarm.editor.wakeUpCheckDescription")}
          value={draft.wakeUpCheckEnabled}
          onValueChange={(isEnabled) =>
            setWakeUpCheck(isEnabled).catch(showError)
          }
        />
      )}
      {showsSoundOptions && (
        <SwitchRow
          icon="vibrate"
          title={t("alarm.editor.vibration")}
          value={draft.vibrationEnabled}
          onValueChange={(vibrationEnabled) => onChange({ vibrationEnabled })}
        />
      )}
      {showsSoundOptions && (
        <SwitchRow
          icon="volume-medium"
          title={t("alarm.editor.gradualVolume")}
          description={t("alarm.editor.gradualVolumeDescription")}
          value={draft.gradualVolumeEnabled}
          onValueChange={(gradualVolumeEnabled) =>
            onChange({ gradualVolumeEnabled })
          }
        />
      )}
    </ListGroup>
  );
}
