import { memo } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { Icon, Text } from "react-native-paper";

import type { ChallengeOption, ChallengeType } from "../../../models/Challenge";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { ChallengeDrawing } from "./ChallengeDrawing";

interface ChallengeCardProps extends ChallengeOption {
  isLocked: boolean;
  isSelected: boolean;
  onLayout?(event: LayoutChangeEvent): void;
  onSelect(challengeType: ChallengeType): void;
}

export const ChallengeCard = memo(
  ({
    challengeType,
    difficulty,
    isLocked,
    isSelected,
    onLayout,
    onSelect,
  }: ChallengeCardProps) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const title = t(`challenges.${challengeType}.title`);
    const goal = t(`challenges.${challengeType}.goal.${difficulty}`);
    const backgroundColor = isSelected ? colors.inverseSurface : colors.surface;
    const titleColor = isSelected ? colors.inverseOnSurface : colors.onSurface;

    return (
      <Pressable
        role="radio"
        aria-label={
          isLocked ? t("challenge.picker.lockedLabel", { name: title }) : title
        }
        aria-checked={isSelected}
        accessibilityHint={goal}
        style={({ pressed }) => [
          styles.card,
          { backgroundColor },
          pressed && styles.pressed,
        ]}
        onLayout={onLayout}
        onPress={() => onSelect(challengeType)}
      >
        <ChallengeDrawing challengeType={challengeType} />
        {(isLocked || isSelected) && (
          <View style={[styles.badge, { backgroundColor }]}>
            <Icon
              source={isLocked ? "lock" : "check-bold"}
              size={14}
              color={titleColor}
            />
          </View>
        )}
        <View style={styles.labels}>
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={1.1}
            style={{ color: titleColor }}
          >
            {title}
          </Text>
          <Text
            variant="bodySmall"
            maxFontSizeMultiplier={1.4}
            style={{ color: isSelected ? titleColor : colors.onSurfaceVariant }}
          >
            {goal}
          </Text>
        </View>
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  card: { width: "48.5%", padding: spacing.xs, borderRadius: radii.card },
  pressed: { opacity: 0.8 },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: spacing.xs + 2,
    borderTopRightRadius: radii.card,
    borderBottomLeftRadius: radii.tile,
  },
  labels: { padding: spacing.sm },
});
