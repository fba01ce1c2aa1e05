import { type Atom, useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { ScaleIn } from "../../components/ScaleIn";
import { AnswerField } from "./AnswerField";
import type { MathState } from "./mathRules";
import { ProblemTiles } from "./ProblemTiles";

/** Below this panel height the answer is beside the problem, not under it. */
const MIN_STACKED_HEIGHT = 230;
const COMPACT_TILE_SIZE = 62;
const STACKED_TILE_SIZE = 96;

interface ProblemPanelProps {
  stateAtom: Atom<MathState>;
}

function getAnnouncementKey({ solvedCount, errorCount }: MathState) {
  if (errorCount > 0) {
    return "wrong";
  }
  return solvedCount > 0 ? "correct" : "first";
}

/** The current problem and the answer typed so far. */
export function ProblemPanel({ stateAtom }: ProblemPanelProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isCompact, setIsCompact] = useState(false);
  const state = useAtomValue(stateAtom);
  const { problem, typedDigits, errorCount } = state;
  const tileSize = isCompact ? COMPACT_TILE_SIZE : STACKED_TILE_SIZE;
  const question = t(`challenges.math.question.${problem.operator}`, {
    ...problem,
  });

  useAnnouncement(
    t(`challenges.math.announcement.${getAnnouncementKey(state)}`, {
      question,
    }),
  );

  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent: { layout } }) =>
        setIsCompact(layout.height < MIN_STACKED_HEIGHT)
      }
    >
      <View style={isCompact ? styles.compact : styles.stacked}>
        <View accessible role="img" aria-label={question}>
          <ScaleIn key={question}>
            <ProblemTiles problem={problem} tileSize={tileSize} />
          </ScaleIn>
        </View>
        <AnswerField
          typedDigits={typedDigits}
          errorCount={errorCount}
          height={tileSize}
        />
      </View>
      <Text
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.errorText, { color: colors.error }]}
      >
        {errorCount > 0 &&
          typedDigits === "" &&
          t("challenges.math.wrongAnswer")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: "center", justifyContent: "center" },
  compact: { flexDirection: "row" },
  stacked: { gap: spacing.sm },
  errorText: { height: spacing.xl, marginTop: spacing.xs },
});
