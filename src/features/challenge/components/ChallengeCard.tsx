import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import type { ChallengeOption, ChallengeType } from "../../../models/Challenge";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { ChallengeBadge } from "./ChallengeBadge";

interface ChallengeCardProps extends ChallengeOption {
  isLocked: boolean;
  isSelected: boolean;
  onSelect(challengeType: ChallengeType): void;
}

export const ChallengeCard = memo(
  ({
    challengeType,
    difficulty,
    isLocked,
    isSelected,
    onSelect,
  }: ChallengeCardProps) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const title = t(`challenges.${challengeType}.title`);
    const goal = t(`challenges.${challengeType}.goal.${difficulty}`);

    return (
      <Pressable
        role="radio"
        aria-label={
          isLocked ? t("challenge.picker.lockedLabel", { name: title }) : title
        }
        aria-checked={isSelected}
        accessibilityHint={goal}
        style={[
          styles.card,
          {
            backgroundColor: colors.surface,
            borderColor: isSelected ? colors.primary : colors.surface,
          },
        ]}
        onPress={() => onSelect(challengeType)}
      >
        <View style={styles.drawing}>
          <ChallengeBadge challengeType={challengeType} size={56} />
          {isLocked && (
            <Icon source="lock" size={18} color={colors.onSurfaceVariant} />
          )}
        </View>
        <Text variant="titleMedium">{title}</Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {goal}
        </Text>
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    width: "48%",
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  drawing: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginBottom: spacing.sm,
  },
});
