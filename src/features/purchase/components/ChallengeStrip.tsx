import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { PressableTile } from "../../../components/PressableTile";
import {
  CHALLENGE_TYPES,
  type ChallengeOption,
} from "../../../models/Challenge";
import { spacing } from "../../../theme/spacing";
import { CHALLENGE_CATALOG } from "../../challenge/catalog";

interface ChallengeStripProps {
  onTry(option: ChallengeOption): void;
}

/** A scrolling row with one tile for each challenge, on Easy. */
export function ChallengeStrip({ onTry }: ChallengeStripProps) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {CHALLENGE_TYPES.map((challengeType) => {
        const { icon, hue } = CHALLENGE_CATALOG[challengeType];
        const title = t(`challenges.${challengeType}.title`);
        return (
          <PressableTile
            key={challengeType}
            hue={hue}
            aria-label={t("purchase.tryChallenge", { title })}
            faceStyle={styles.face}
            onPress={() => onTry({ challengeType, difficulty: "easy" })}
          >
            <Icon source={icon} size={32} color={hue.onFace} />
            <Text variant="labelMedium" style={{ color: hue.onFace }}>
              {title}
            </Text>
          </PressableTile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the row to the screen's edges.
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  face: { minWidth: 72, padding: spacing.sm, gap: spacing.xs },
});
