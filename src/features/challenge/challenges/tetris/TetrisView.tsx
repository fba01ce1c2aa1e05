import { StyleSheet, View } from "react-native";

import { spacing } from "../../../../theme/spacing";
import { BoardArea } from "../../components/BoardArea";
import type { ChallengeViewProps } from "../../contract";
import { NextPieces } from "./NextPieces";
import { COLUMN_COUNT, ROW_COUNT } from "./playfield";
import { TetrisBoard } from "./TetrisBoard";
import { TetrisKeypad } from "./TetrisKeypad";
import type { TetrisAction, TetrisState } from "./tetrisRules";

/** The size of the board, its padding and the list of next pieces together, in cells. */
const LAYOUT_WIDTH = COLUMN_COUNT + 2.6;
const LAYOUT_HEIGHT = ROW_COUNT + 0.4;

export function TetrisView({
  stateAtom,
  onAction,
}: ChallengeViewProps<TetrisState, TetrisAction>) {
  function renderBoard(boardWidth: number) {
    const cellSize = Math.floor(boardWidth / LAYOUT_WIDTH);
    return (
      <View style={styles.layout}>
        {/* The key stops blocks from animating to their positions after a resize. */}
        <TetrisBoard key={cellSize} stateAtom={stateAtom} cellSize={cellSize} />
        <NextPieces stateAtom={stateAtom} />
      </View>
    );
  }

  return (
    <>
      <BoardArea
        aspectRatio={LAYOUT_WIDTH / LAYOUT_HEIGHT}
        renderBoard={renderBoard}
      />
      <TetrisKeypad onAction={onAction} />
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
});
