import { useAtomValue, useSetAtom } from "jotai";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { editorDraftAtom, patchDraftAtom } from "../../../atoms/editorAtoms";
import { isProAtom } from "../../../atoms/storedStateAtoms";
import { ChoiceChip } from "../../../components/ChoiceChip";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TileButton } from "../../../components/TileButton";
import { isOptionLocked } from "../../../core/access/accessRules";
import type { ScreenProps } from "../../../core/routes";
import { useGoBack } from "../../../hooks/useGoBack";
import { useLatestCallback } from "../../../hooks/useLatestCallback";
import {
  CHALLENGE_TYPES,
  type ChallengeOption,
  type ChallengeType,
  DIFFICULTIES,
} from "../../../models/Challenge";
import { spacing } from "../../../theme/spacing";
import { ChallengeCard } from "../components/ChallengeCard";
import { getLevelName } from "../logic/optionText";

export function ChallengePickerScreen({
  navigation,
}: ScreenProps<"ChallengePicker">) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isPro = useAtomValue(isProAtom);
  const draft = useAtomValue(editorDraftAtom);
  const patchDraft = useSetAtom(patchDraftAtom);
  // Any option can be highlighted and tried. A level chip or Done puts an unlocked one in the draft.
  const [option, setOption] = useState<ChallengeOption>({
    challengeType: draft.challengeType,
    difficulty: draft.difficulty,
  });
  const isLocked = isOptionLocked(option, isPro);

  const scrollViewRef = useRef<ScrollView>(null);
  const [initialType] = useState(draft.challengeType);
  const hasScrolledRef = useRef(false);

  /** Opens the grid at the draft's challenge, below half of the previous row. */
  const handleInitialCardLayout = useLatestCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (!hasScrolledRef.current) {
        hasScrolledRef.current = true;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, layout.y - layout.height / 2),
          animated: false,
        });
      }
    },
  );

  /** Without Pro, a card stands for Easy, the only level that can be free. */
  function getCardOption(challengeType: ChallengeType): ChallengeOption {
    const keepsLevel = isPro || challengeType === option.challengeType;
    return {
      challengeType,
      difficulty: keepsLevel ? option.difficulty : "easy",
    };
  }

  const handleCardSelect = useLatestCallback((challengeType: ChallengeType) =>
    setOption(getCardOption(challengeType)),
  );

  function chooseOption(nextOption: ChallengeOption) {
    setOption(nextOption);
    if (isOptionLocked(nextOption, isPro)) {
      navigation.navigate("Paywall", { option: nextOption });
    } else {
      patchDraft(nextOption);
    }
  }

  function handleConfirm() {
    chooseOption(option);
    if (!isLocked) {
      goBack();
    }
  }

  const footer = (
    <View style={styles.footer}>
      <View
        role="radiogroup"
        aria-label={t("challenge.picker.level")}
        style={styles.levels}
      >
        {DIFFICULTIES.map((difficulty) => {
          const levelOption = { ...option, difficulty };
          const name = getLevelName(levelOption);
          const isLevelLocked = isOptionLocked(levelOption, isPro);
          return (
            <ChoiceChip
              key={difficulty}
              role="radio"
              text={name}
              label={
                isLevelLocked
                  ? t("challenge.picker.lockedLabel", { name })
                  : name
              }
              icon={isLevelLocked ? "lock" : undefined}
              isChecked={difficulty === option.difficulty}
              onPress={() => chooseOption(levelOption)}
            />
          );
        })}
      </View>
      <View style={styles.buttons}>
        <TileButton
          tone="neutral"
          icon="play"
          label={t("challenge.picker.try")}
          style={styles.button}
          onPress={() => navigation.navigate("Practice", option)}
        />
        <TileButton
          label={t(isLocked ? "challenge.picker.unlock" : "common.done")}
          style={styles.button}
          onPress={handleConfirm}
        />
      </View>
    </View>
  );

  return (
    <ScreenLayout title={t("challenge.picker.title")} footer={footer}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.grid}>
        {CHALLENGE_TYPES.map((challengeType) => (
          <ChallengeCard
            key={challengeType}
            {...getCardOption(challengeType)}
            isLocked={isOptionLocked(getCardOption(challengeType), isPro)}
            isSelected={challengeType === option.challengeType}
            onLayout={
              challengeType === initialType
                ? handleInitialCardLayout
                : undefined
            }
            onSelect={handleCardSelect}
          />
        ))}
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.md },
  levels: { flexDirection: "row" },
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});
