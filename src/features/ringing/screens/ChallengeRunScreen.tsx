import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HeaderButton } from "../../../components/HeaderButton";
import { useServices } from "../../../hooks/useServices";
import type { RingSession } from "../../../models/RingSession";
import { ChallengeFrame } from "../../challenge/components/ChallengeFrame";
import { ChallengeHost } from "../../challenge/components/ChallengeHost";
import { SoundCountdown } from "../components/SoundCountdown";

interface ChallengeRunScreenProps {
  session: RingSession;
  /** While true, the screen shows nothing and keeps the challenge's progress. */
  isHidden: boolean;
  usesFallback: boolean;
  fallbackButton: ReactNode;
  onBack(): void;
  onFailed(): void;
  onSolved(): void;
  onUnavailable(): void;
}

export function ChallengeRunScreen({
  session,
  isHidden,
  usesFallback,
  fallbackButton,
  onBack,
  onFailed,
  onSolved,
  onUnavailable,
}: ChallengeRunScreenProps) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const { challengeType, difficulty } = session;

  return (
    <View style={isHidden ? styles.hidden : styles.visible}>
      <ChallengeFrame
        exitButton={
          <HeaderButton
            icon="arrow-left"
            label={t("common.back")}
            onPress={onBack}
          />
        }
        title={t(
          `challenges.${usesFallback ? "password" : challengeType}.title`,
        )}
        status={<SoundCountdown session={session} />}
      >
        <ChallengeHost
          challengeType={challengeType}
          difficulty={difficulty}
          isActive={session.state === "solving"}
          isHidden={isHidden}
          usesFallback={usesFallback}
          onInput={commands.reportInput}
          onFailed={onFailed}
          onSolved={onSolved}
          onUnavailable={onUnavailable}
        />
        {!isHidden && fallbackButton}
      </ChallengeFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
