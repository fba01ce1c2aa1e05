import { useTranslation } from "react-i18next";

import { TileButton } from "../../../components/TileButton";
import { useServices } from "../../../hooks/useServices";
import type { RingSession } from "../../../models/RingSession";
import { useMuteSecondsLeft } from "../hooks/useMuteSecondsLeft";

interface StopButtonProps {
  session: RingSession;
}

export function StopButton({ session }: StopButtonProps) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const secondsLeft = useMuteSecondsLeft(session);

  return (
    <TileButton
      isLarge
      tone="neutral"
      icon={secondsLeft === null ? undefined : "bell-sleep"}
      label={t("ringing.stop")}
      caption={
        secondsLeft === null
          ? t("ringing.stopCaption")
          : t("ringing.ringsAgainIn", { secondsLeft })
      }
      onPress={commands.pauseRinging}
    />
  );
}
