import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { TextButton } from "../../../components/TextButton";
import { useServices } from "../../../hooks/useServices";
import type { RingSession } from "../../../models/RingSession";
import { useBackPress } from "../hooks/useBackPress";
import { useIsFallbackDue } from "../hooks/useIsFallbackDue";
import { ChallengeRunScreen } from "../screens/ChallengeRunScreen";
import { RingingScreen } from "../screens/RingingScreen";

interface SessionFlowProps {
  session: RingSession;
  onSolved(): void;
}

/** Switches one open session between the Ringing Screen and Challenge Run. */
export function SessionFlow({ session, onSolved }: SessionFlowProps) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const [challengeVisibility, setChallengeVisibility] = useState<
    "unmounted" | "visible" | "hidden"
  >("unmounted");
  const [isChallengeUnavailable, setIsChallengeUnavailable] = useState(false);
  const [usesFallback, setUsesFallback] = useState(false);
  const isFallbackDue = useIsFallbackDue(session);

  // Every way back into the app leads to the Ringing Screen.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "background") {
        setChallengeVisibility((visibility) =>
          visibility === "visible" ? "hidden" : visibility,
        );
      }
    });
    return () => subscription.remove();
  }, []);

  async function handleSolve() {
    // `firstSolveAt` is stored first, so a challenge that crashes the app still leads to the fallback.
    await commands.startSolving();
    setChallengeVisibility("visible");
  }

  function handleBack() {
    if (challengeVisibility === "visible") {
      setChallengeVisibility("hidden");
      void commands.leaveChallenge();
    }
  }

  function handleFallbackPress() {
    setUsesFallback(true);
    void handleSolve();
  }

  useBackPress(handleBack);

  const fallbackButton = !usesFallback &&
    (isFallbackDue || isChallengeUnavailable) && (
      <TextButton
        icon="keyboard-outline"
        label={t("ringing.typeWordsInstead")}
        onPress={handleFallbackPress}
      />
    );

  return (
    <>
      {challengeVisibility !== "unmounted" && (
        <ChallengeRunScreen
          session={session}
          isHidden={challengeVisibility === "hidden"}
          usesFallback={usesFallback}
          fallbackButton={fallbackButton}
          onBack={handleBack}
          onFailed={() => setUsesFallback(true)}
          onSolved={onSolved}
          onUnavailable={() => setIsChallengeUnavailable(true)}
        />
      )}
      {challengeVisibility !== "visible" && (
        <RingingScreen
          session={session}
          fallbackButton={fallbackButton}
          onSolve={handleSolve}
        />
      )}
    </>
  );
}
