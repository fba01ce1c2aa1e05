import { radii, spacing } from "../../../../theme/spacing";
import { BoardArea } from "../../components/BoardArea";
import { SquareBoard } from "../../components/SquareBoard";
import { SwipeArea } from "../../components/SwipeArea";
import type { ChallengeViewProps } from "../../contract";
import { getBoardGeometry } from "../../logic/boardGeometry";
import { BlockedMoveNudge } from "./BlockedMoveNudge";
import { type G2048Action, type G2048State, SIDE_LENGTH } from "./g2048Rules";
import { MilestoneRow } from "./MilestoneRow";
import { TileLayer } from "./TileLayer";

/** The height of the milestone row, as a fraction of the board's width. */
const MILESTONE_HEIGHT_RATIO = 0.17;

export function G2048View({
  stateAtom,
  onAction,
}: ChallengeViewProps<G2048State, G2048Action>) {
  function renderBoard(boardWidth: number) {
    const geometry = getBoardGeometry(boardWidth, SIDE_LENGTH, spacing.sm);
    return (
      <>
        <MilestoneRow
          stateAtom={stateAtom}
          height={boardWidth * MILESTONE_HEIGHT_RATIO}
        />
        <BlockedMoveNudge stateAtom={stateAtom}>
          <SquareBoard geometry={geometry} cellRadius={radii.tile}>
            <TileLayer stateAtom={stateAtom} geometry={geometry} />
          </SquareBoard>
        </BlockedMoveNudge>
      </>
    );
  }

  return (
    <SwipeArea
      allowsTurns={false}
      onSwipe={(direction) => onAction({ direction })}
    >
      <BoardArea
        aspectRatio={1 / (1 + MILESTONE_HEIGHT_RATIO)}
        renderBoard={renderBoard}
      />
    </SwipeArea>
  );
}
