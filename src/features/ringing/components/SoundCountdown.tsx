import { useTranslation } from "react-i18next";

import type { RingSession } from "../../../models/RingSession";
import { StatusPill } from "../../challenge/components/StatusPill";
import { useMuteSecondsLeft } from "../hooks/useMuteSecondsLeft";

const WARNING_THRESHOLD_SEC = 10;

interface SoundCountdownProps {
  session: RingSession;
}

/** The seconds until the sound returns. */
export function SoundCountdown({ session }: SoundCountdownProps) {
  const { t } = useTranslation();
  const secondsLeft = useMuteSecondsLeft(session);

  if (secondsLeft === null) {
    return (
      <StatusPill
        isHighlighted
        icon="bell-ring"
        text={t("ringing.ringingNow")}
      />
    );
  }
  return (
    <StatusPill
      isHighlighted={secondsLeft <= WARNING_THRESHOLD_SEC}
      icon="bell-sleep"
      text={t("time.seconds", { count: secondsLeft })}
      label={t("ringing.ringsAgainIn", { secondsLeft })}
    />
  );
}
