import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/storedStateAtoms";
import type { RingSession } from "../../../models/RingSession";
import { DawnMessage } from "../components/DawnMessage";
import { useBackPress } from "../hooks/useBackPress";

const DISPLAY_DURATION_MS = 4000;

interface GoodMorningScreenProps {
  session: RingSession;
  onClose(): void;
}

export function GoodMorningScreen({
  session,
  onClose,
}: GoodMorningScreenProps) {
  const { t } = useTranslation();
  const hasWakeUpCheck = useAtomValue(userSettingsAtom).wakeUpChecks.length > 0;

  useBackPress(onClose);

  useEffect(() => {
    const timer = setTimeout(onClose, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  return (
    <DawnMessage
      title={t("ringing.goodMorning.title")}
      message={t(
        hasWakeUpCheck
          ? "ringing.goodMorning.checkFollows"
          : `ringing.goodMorning.${session.kind}`,
      )}
      buttonLabel={t("common.done")}
      onPress={onClose}
    />
  );
}
