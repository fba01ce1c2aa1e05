import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { BoardArea } from "../../components/BoardArea";
import type { ChallengeViewProps } from "../../contract";
import { SudokuCell } from "./SudokuCell";
import { BOX_LENGTH, CELL_POSITIONS, SIDE_LENGTH } from "./sudokuGrid";
import { SudokuKeypad } from "./SudokuKeypad";
import type { SudokuAction, SudokuState } from "./sudokuRules";

const CELL_SPACING = 1.5;
/** Added to `CELL_SPACING` around each box. */
const BOX_SPACING = 4.5;
const DIVIDER_WIDTH = 2;
/** The rows and columns that have a divider before them. */
const DIVIDER_INDEXES = [BOX_LENGTH, 2 * BOX_LENGTH];

export function SudokuView({
  stateAtom,
  onAction,
}: ChallengeViewProps<SudokuState, SudokuAction>) {
  const { colors, dark } = useAppTheme();
  const backgroundColor = dark ? colors.background : colors.board;
  const dividerStyle = { backgroundColor: colors.secondary };

  function renderBoard(boardWidth: number) {
    const cellPitch =
      (boardWidth - CELL_SPACING - (BOX_LENGTH + 1) * BOX_SPACING) /
      SIDE_LENGTH;
    const getOffset = (index: number) =>
      CELL_SPACING +
      index * cellPitch +
      (Math.floor(index / BOX_LENGTH) + 1) * BOX_SPACING;

    return (
      <View
        style={[
          styles.board,
          { width: boardWidth, height: boardWidth, backgroundColor },
        ]}
      >
        {DIVIDER_INDEXES.map((index) => {
          const offset =
            getOffset(index) - (BOX_SPACING + CELL_SPACING + DIVIDER_WIDTH) / 2;
          return (
            <Fragment key={index}>
              <View
                style={[styles.rowDivider, dividerStyle, { top: offset }]}
              />
              <View
                style={[styles.columnDivider, dividerStyle, { left: offset }]}
              />
            </Fragment>
          );
        })}
        {CELL_POSITIONS.map(({ rowIndex, columnIndex }, cellIndex) => (
          <SudokuCell
            key={cellIndex}
            stateAtom={stateAtom}
            cellIndex={cellIndex}
            left={getOffset(columnIndex)}
            top={getOffset(rowIndex)}
            size={cellPitch - CELL_SPACING}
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
  rowDivider: {
    position: "absolute",
    left: BOX_SPACING,
    right: BOX_SPACING,
    height: DIVIDER_WIDTH,
  },
  columnDivider: {
    position: "absolute",
    top: BOX_SPACING,
    bottom: BOX_SPACING,
    width: DIVIDER_WIDTH,
  },
});
