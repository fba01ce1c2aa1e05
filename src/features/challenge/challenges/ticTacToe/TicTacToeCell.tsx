import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { ScaleIn } from "../../components/ScaleIn";
import { useStateSelector } from "../../hooks/useStateSelector";
import { getCellNumbers } from "../../logic/cellNumbers";
import { MarkTile } from "./MarkTile";
import { SIDE_LENGTH } from "./ticTacToeBoard";
import type { TicTacToeAction, TicTacToeState } from "./ticTacToeRules";

/** Both marks enter the state together. The delay shows them as two turns. */
const REPLY_DELAY_MS = 200;

interface TicTacToeCellProps {
  stateAtom: Atom<TicTacToeState>;
  cellIndex: number;
  size: number;
  onAction(action: TicTacToeAction): void;
}

export function TicTacToeCell({
  stateAtom,
  cellIndex,
  size,
  onAction,
}: TicTacToeCellProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const mark = useStateSelector(stateAtom, ({ board }) => board[cellIndex]);

  return (
    <Pressable
      role="button"
      aria-label={t(
        `challenges.ticTacToe.cell.${mark ?? "empty"}`,
        getCellNumbers(cellIndex, SIDE_LENGTH),
      )}
      style={({ pressed }) => [
        styles.cell,
        {
          width: size,
          height: size,
          backgroundColor: pressed ? colors.key : colors.boardCell,
        },
      ]}
      onPress={() => onAction({ cellIndex })}
    >
      {mark !== null && (
        <ScaleIn delayMs={mark === "O" ? REPLY_DELAY_MS : 0}>
          <MarkTile mark={mark} size={size} />
        </ScaleIn>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radii.tile },
});
