import { i18n } from "../../../core/i18n";
import type { ChallengeOption } from "../../../models/Challenge";

/** Returns "Easy", "Medium" or "Hard", or the word count for Password. */
export function getLevelName({
  challengeType,
  difficulty,
}: ChallengeOption): string {
  return i18n.t(
    challengeType === "password"
      ? `challenges.password.level.${difficulty}`
      : `challenge.level.${difficulty}`,
  );
}

/** Returns text such as "Sudoku · Hard". */
export function getOptionName(option: ChallengeOption): string {
  return i18n.t("challenge.optionName", {
    title: i18n.t(`challenges.${option.challengeType}.title`),
    level: getLevelName(option),
  });
}
