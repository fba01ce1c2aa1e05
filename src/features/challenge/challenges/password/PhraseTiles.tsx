import { type Atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { spacing } from "../../../../theme/spacing";
import { BoardArea } from "../../components/BoardArea";
import { ChallengeMessage } from "../../components/ChallengeMessage";
import { useErrorFlash } from "../../hooks/useErrorFlash";
import { useErrorShake } from "../../hooks/useErrorShake";
import { type LetterStatus, LetterTile } from "./LetterTile";
import type { PasswordState } from "./passwordRules";

const MAX_TILE_SIZE = 68;
/** The height of a row, gap included, in tile widths. */
const ROW_HEIGHT_RATIO = 1.25;

interface PhraseTilesProps {
  stateAtom: Atom<PasswordState>;
}

/** The phrase, one word a row. */
export function PhraseTiles({ stateAtom }: PhraseTilesProps) {
  const { t } = useTranslation();
  const { words, typedCount, errorCount } = useAtomValue(stateAtom);
  const isFlashing = useErrorFlash(errorCount);
  const shakeStyle = useErrorShake(errorCount);
  const columnCount = Math.max(...words.map((word) => word.length));
  const phrase = words.join(" ").toLowerCase();
  const nextLetter = words.join("").charAt(typedCount);

  useAnnouncement(phrase);

  function getLetterStatus(
    wordIndex: number,
    letterIndex: number,
  ): LetterStatus {
    const phraseIndex = words.slice(0, wordIndex).join("").length + letterIndex;
    if (phraseIndex === typedCount) {
      return isFlashing ? "wrong" : "next";
    }
    return phraseIndex < typedCount ? "typed" : "pending";
  }

  function renderPhrase(boardWidth: number) {
    const size = Math.min(
      MAX_TILE_SIZE,
      Math.floor(boardWidth / columnCount) - spacing.xs,
    );
    return (
      <Animated.View
        accessible
        role="img"
        aria-label={t("challenges.password.phraseLabel", {
          phrase,
          nextLetter,
        })}
        testID="password-phrase"
        style={[{ gap: size / 4 }, shakeStyle]}
      >
        {words.map((word, wordIndex) => (
          <View key={word} style={styles.word}>
            {Array.from(word, (letter, letterIndex) => (
              <LetterTile
                key={letterIndex}
                letter={letter}
                size={size}
                status={getLetterStatus(wordIndex, letterIndex)}
              />
            ))}
          </View>
        ))}
      </Animated.View>
    );
  }

  return (
    <>
      <BoardArea
        aspectRatio={columnCount / (words.length * ROW_HEIGHT_RATIO)}
        renderBoard={renderPhrase}
      />
      <ChallengeMessage
        isError
        message={
          isFlashing ? t("challenges.password.wrongLetter", { nextLetter }) : ""
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
});
