import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../hooks/useServices";
import type { ChallengeOption } from "../../../models/Challenge";
import { CHALLENGE_CATALOG } from "../catalog";
import { fallbackChallenge } from "../challenges/password/passwordChallenge";
import { type ChallengeControlProps, ChallengeStage } from "./ChallengeStage";

interface ChallengeHostProps extends ChallengeOption, ChallengeControlProps {
  /** Replaces the challenge with five one-word Password rounds. */
  usesFallback?: boolean;
  /** Called when the challenge has thrown and the fallback replaces it. */
  onFailed?(): void;
}

/** Hosts a challenge. If it throws, the error is reported and the fallback replaces it. */
export function ChallengeHost({
  challengeType,
  difficulty,
  usesFallback = false,
  onFailed,
  ...controlProps
}: ChallengeHostProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices().dependencies;
  const [hasFailed, setHasFailed] = useState(false);
  const { hue, getDefinition } = CHALLENGE_CATALOG[challengeType];

  function handleError(error: unknown) {
    crashReporter.record(error);
    setHasFailed(true);
    onFailed?.();
  }

  if (usesFallback || hasFailed) {
    return (
      <ChallengeStage
        {...controlProps}
        goal={t("challenge.fallbackGoal")}
        hue={CHALLENGE_CATALOG.password.hue}
        difficulty="easy"
        getDefinition={() => fallbackChallenge}
        onError={handleError}
      />
    );
  }
  return (
    <ErrorBoundary fallback={null} onError={handleError}>
      <ChallengeStage
        {...controlProps}
        goal={t(`challenges.${challengeType}.goal.${difficulty}`)}
        hue={hue}
        difficulty={difficulty}
        getDefinition={getDefinition}
        onError={handleError}
      />
    </ErrorBoundary>
  );
}
