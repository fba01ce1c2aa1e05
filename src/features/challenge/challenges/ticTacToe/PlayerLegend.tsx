import { type Atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { getCellNumbers } from "../../logic/cellNumbers";
import { MarkTile } from "./MarkTile";
import { SIDE_LENGTH } from "./ticTacToeBoard";
import type { TicTacToeState } from "./ticTacToeRules";

const MARK_SIZE = 40;

interface PlayerLegendProps {
  stateAtom: Atom<TicTacToeState>;
}

/** Shows who plays which mark, and announces the opponent's moves. */
export function PlayerLegend({ stateAtom }: PlayerLegendProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { difficulty, replyIndex } = useAtomValue(stateAtom);
  const opponentName = t(`challenges.ticTacToe.opponent.${difficulty}`);

  useAnnouncement(
    replyIndex === null
      ? ""
      : t(
          "challenges.ticTacToe.reply",
          getCellNumbers(replyIndex, SIDE_LENGTH),
        ),
  );

  return (
    <View
      accessible
      role="note"
      aria-label={t("challenges.ticTacToe.legendLabel", { opponentName })}
      style={[styles.legend, { backgroundColor: colors.surface }]}
    >
      <MarkTile mark="X" size={MARK_SIZE} />
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={1.3}
        style={styles.playerName}
      >
        {t("challenges.ticTacToe.player")}
      </Text>
      <Text variant="titleMedium" maxFontSizeMultiplier={1.3}>
        {opponentName}
      </Text>
      <MarkTile mark="O" size={MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  playerName: { flex: 1 },
});
