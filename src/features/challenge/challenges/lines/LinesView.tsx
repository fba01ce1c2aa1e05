import { StyleSheet, View } from "react-native";

import { BoardArea } from "../../components/BoardArea";
import { SquareBoard } from "../../components/SquareBoard";
import type { ChallengeViewProps } from "../../contract";
import { getBoardGeometry } from "../../logic/boardGeometry";
import { listCellIndexes } from "../../logic/squareGrid";
import { SIDE_LENGTH } from "./ballGrid";
import { BallLayer } from "./BallLayer";
import { LinesCell } from "./LinesCell";
import type { LinesAction, LinesState } from "./linesRules";
import { TurnEffects } from "./TurnEffects";
import { TurnStatus } from "./TurnStatus";

const GRID_LINE_WIDTH = 2;
/** The height of the status row, as a fraction of the board's width. */
const STATUS_HEIGHT_RATIO = 0.17;

export function LinesView({
  stateAtom,
  onAction,
}: ChallengeViewProps<LinesState, LinesAction>) {
  function renderBoard(boardWidth: number) {
    const geometry = getBoardGeometry(boardWidth, SIDE_LENGTH, GRID_LINE_WIDTH);
    return (
      <>
        <TurnStatus
          stateAtom={stateAtom}
          height={boardWidth * STATUS_HEIGHT_RATIO}
        />
        <SquareBoard geometry={geometry}>
          {listCellIndexes(SIDE_LENGTH).map((cellIndex) => (
            <LinesCell
              key={cellIndex}
              stateAtom={stateAtom}
              geometry={geometry}
              cellIndex={cellIndex}
              onPress={() => onAction({ cellIndex })}
            />
          ))}
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
            <TurnEffects stateAtom={stateAtom} geometry={geometry} />
            <BallLayer stateAtom={stateAtom} geometry={geometry} />
          </View>
        </SquareBoard>
      </>
    );
  }

  return (
    <BoardArea
      aspectRatio={1 / (1 + STATUS_HEIGHT_RATIO)}
      renderBoard={renderBoard}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
});
