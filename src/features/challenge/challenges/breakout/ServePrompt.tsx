import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type BreakoutState, MAX_LIFE_COUNT } from "./breakoutRules";

interface ServePromptProps {
  stateAtom: Atom<BreakoutState>;
}

/** The text that is shown while the ball is on the paddle. */
export function ServePrompt({ stateAtom }: ServePromptProps) {
  const { t } = useTranslation();
  const isServed = useStateSelector(stateAtom, (state) => state.ball !== null);
  const lifeCount = useStateSelector(stateAtom, (state) => state.lifeCount);

  if (isServed) {
    return null;
  }
  return (
    <View style={styles.prompt}>
      {lifeCount < MAX_LIFE_COUNT && (
        <Text allowFontScaling={false} style={styles.lives}>
          {t("challenges.breakout.livesLeft", { count: lifeCount })}
        </Text>
      )}
      <Text allowFontScaling={false} style={styles.instruction}>
        {t("challenges.breakout.serve")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: "absolute",
    bottom: 170,
    width: "100%",
    alignItems: "center",
    gap: spacing.xs,
  },
  lives: {
    color: hues.coral.highlight,
    fontFamily: fontFamilies.medium,
    fontSize: 20,
  },
  instruction: {
    color: hues.sand.highlight,
    fontFamily: fontFamilies.semiBold,
    fontSize: 28,
  },
});
