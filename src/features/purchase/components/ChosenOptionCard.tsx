import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { TextButton } from "../../../components/TextButton";
import type { ChallengeOption } from "../../../models/Challenge";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { ChallengeBadge } from "../../challenge/components/ChallengeBadge";
import { getOptionName } from "../../challenge/logic/optionText";

interface ChosenOptionCardProps {
  option: ChallengeOption;
  onTry(option: ChallengeOption): void;
}

export function ChosenOptionCard({ option, onTry }: ChosenOptionCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <ChallengeBadge challengeType={option.challengeType} size={36} />
      <View style={styles.labels}>
        <Text variant="titleMedium" maxFontSizeMultiplier={1.3}>
          {getOptionName(option)}
        </Text>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={1.3}
          style={{ color: colors.onSurfaceVariant }}
        >
          {t(`challenges.${option.challengeType}.goal.${option.difficulty}`)}
        </Text>
      </View>
      <TextButton
        icon="play"
        label={t("purchase.try")}
        onPress={() => onTry(option)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  labels: { flex: 1, marginLeft: spacing.sm },
});
