import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { isSessionOpenAtom } from "../../../atoms/storedStateAtoms";
import { HeaderButton } from "../../../components/HeaderButton";
import { LarkMark } from "../../../components/LarkMark";
import { MessagePanel } from "../../../components/MessagePanel";
import { TextButton } from "../../../components/TextButton";
import { TileButton } from "../../../components/TileButton";
import type { ScreenProps } from "../../../core/routes";
import { SECOND_MS } from "../../../core/time/durations";
import { useGoBack } from "../../../hooks/useGoBack";
import { useServices } from "../../../hooks/useServices";
import { ChallengeFrame } from "../components/ChallengeFrame";
import { ChallengeHost } from "../components/ChallengeHost";
import { StatusPill } from "../components/StatusPill";
import { getOptionName } from "../logic/optionText";

export function PracticeScreen({
  route: { params: option },
}: ScreenProps<"Practice">) {
  const { t } = useTranslation();
  const { commands, dependencies } = useServices();
  const { clock } = dependencies;
  const goBack = useGoBack();
  const isSessionOpen = useAtomValue(isSessionOpenAtom);
  const [startedAtMs, setStartedAtMs] = useState(() => clock.getNowMs());
  const [durationSec, setDurationSec] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // A ring ends the practice run.
  useEffect(() => {
    if (isSessionOpen) {
      goBack();
    }
  }, [goBack, isSessionOpen]);

  function handleSolved() {
    setDurationSec(
      Math.max(1, Math.round((clock.getNowMs() - startedAtMs) / SECOND_MS)),
    );
    void commands.countPracticeRun();
  }

  function handleRestart() {
    setStartedAtMs(clock.getNowMs());
    setDurationSec(null);
  }

  return (
    <ChallengeFrame
      exitButton={
        <HeaderButton
          icon="close"
          label={t("challenge.practice.exit")}
          onPress={goBack}
        />
      }
      title={t(
        `challenges.${hasFailed ? "password" : option.challengeType}.title`,
      )}
      status={
        <StatusPill isHighlighted text={t("challenge.practice.banner")} />
      }
    >
      {durationSec === null ? (
        <ChallengeHost
          {...option}
          isActive
          usesFallback={hasFailed}
          onFailed={() => setHasFailed(true)}
          onSolved={handleSolved}
        />
      ) : (
        <MessagePanel
          illustration={<LarkMark size={128} />}
          title={t("challenge.practice.solvedIn", { durationSec })}
          message={getOptionName(option)}
        >
          <TileButton label={t("common.done")} onPress={goBack} />
          <TextButton
            label={t("challenge.practice.playAgain")}
            onPress={handleRestart}
          />
        </MessagePanel>
      )}
    </ChallengeFrame>
  );
}
