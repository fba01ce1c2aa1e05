import { StyleSheet, View } from "react-native";

import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { BoardArea } from "../../components/BoardArea";
import type { ChallengeViewProps } from "../../contract";
import { SudokuCell } from "./SudokuCell";
import { BOX_LENGTH, CELL_POSITIONS, SIDE_LENGTH } from "./sudokuGrid";
import { SudokuKeypad } from "./SudokuKeypad";
import type { SudokuAction, SudokuState } from "./sudokuRules";

const CELL_GAP = 1.5;
/** Added to `CELL_GAP` around each box. */
const BOX_GAP = 3.5;

export function SudokuView({
  stateAtom,
  onAction,
}: ChallengeViewProps<SudokuState, SudokuAction>) {
  const { colors, dark } = useAppTheme();
  const backgroundColor = dark ? colors.background : colors.keyEdge;

  function renderBoard(boardWidth: number) {
    const cellPitch =
      (boardWidth - CELL_GAP - (BOX_LENGTH + 1) * BOX_GAP) / SIDE_LENGTH;
    const getOffset = (index: number) =>
      CELL_GAP +
      index * cellPitch +
      (Math.floor(index / BOX_LENGTH) + 1) * BOX_GAP;

    return (
      <View
        style={[
          styles.board,
          { width: boardWidth, height: boardWidth, backgroundColor },
        ]}
      >
        {CELL_POSITIONS.map(({ rowIndex, columnIndex }, cellIndex) => (
          <SudokuCell
            key={cellIndex}
            stateAtom={stateAtom}
            cellIndex={cellIndex}
            left={getOffset(columnIndex)}
            top={getOffset(rowIndex)}
            size={cellPitch - CELL_GAP}
            onAction={onAction}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <BoardArea aspectRatio={1} renderBoard={renderBoard} />
      <SudokuKeypad stateAtom={stateAtom} onAction={onAction} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radii.tile },
});
