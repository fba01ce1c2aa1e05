import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { BoardArea } from "../../components/BoardArea";
import { CellGrid } from "../../components/CellGrid";
import type { ChallengeViewProps } from "../../contract";
import { PlayerLegend } from "./PlayerLegend";
import { SIDE_LENGTH } from "./ticTacToeBoard";
import { TicTacToeCell } from "./TicTacToeCell";
import type { TicTacToeAction, TicTacToeState } from "./ticTacToeRules";

const CELL_SPACING = spacing.sm;

export function TicTacToeView({
  stateAtom,
  onAction,
}: ChallengeViewProps<TicTacToeState, TicTacToeAction>) {
  const { colors } = useAppTheme();

  function renderBoard(boardWidth: number) {
    const cellSize = (boardWidth - CELL_SPACING) / SIDE_LENGTH - CELL_SPACING;
    return (
      <View style={[styles.board, { backgroundColor: colors.board }]}>
        <CellGrid
          rowCount={SIDE_LENGTH}
          columnCount={SIDE_LENGTH}
          gap={CELL_SPACING}
          renderCell={(cellIndex) => (
            <TicTacToeCell
              key={cellIndex}
              stateAtom={stateAtom}
              cellIndex={cellIndex}
              size={cellSize}
              onAction={onAction}
            />
          )}
        />
      </View>
    );
  }

  return (
    <>
      <PlayerLegend stateAtom={stateAtom} />
      <BoardArea aspectRatio={1} renderBoard={renderBoard} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { padding: CELL_SPACING, borderRadius: radii.card },
});
