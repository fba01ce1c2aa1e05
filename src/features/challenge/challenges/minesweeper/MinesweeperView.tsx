import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { BoardArea } from "../../components/BoardArea";
import { CellGrid } from "../../components/CellGrid";
import type { ChallengeViewProps } from "../../contract";
import { useStateSelector } from "../../hooks/useStateSelector";
import { MinesweeperCell } from "./MinesweeperCell";
import { MinesweeperControls } from "./MinesweeperControls";
import type { MinesweeperAction, MinesweeperState } from "./minesweeperRules";

const CELL_SPACING = 2;
const BOARD_INSET = spacing.xs;

export function MinesweeperView({
  stateAtom,
  onAction,
}: ChallengeViewProps<MinesweeperState, MinesweeperAction>) {
  const { colors } = useAppTheme();
  const sideLength = useStateSelector(stateAtom, (state) => state.sideLength);

  function renderBoard(boardWidth: number) {
    const cellSize =
      (boardWidth - 2 * BOARD_INSET + CELL_SPACING) / sideLength - CELL_SPACING;
    return (
      <View style={[styles.board, { backgroundColor: colors.board }]}>
        <CellGrid
          rowCount={sideLength}
          columnCount={sideLength}
          gap={CELL_SPACING}
          renderCell={(cellIndex) => (
            <MinesweeperCell
              key={cellIndex}
              stateAtom={stateAtom}
              cellIndex={cellIndex}
              sideLength={sideLength}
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
      <BoardArea aspectRatio={1} renderBoard={renderBoard} />
      <MinesweeperControls stateAtom={stateAtom} onAction={onAction} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { padding: BOARD_INSET, borderRadius: radii.cell + BOARD_INSET },
});
