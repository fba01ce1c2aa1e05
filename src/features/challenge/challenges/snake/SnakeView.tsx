import { BoardArea } from "../../components/BoardArea";
import { SwipeArea } from "../../components/SwipeArea";
import type { ChallengeViewProps } from "../../contract";
import { SnakeBoard } from "./SnakeBoard";
import {
  COLUMN_COUNT,
  ROW_COUNT,
  type SnakeAction,
  type SnakeState,
} from "./snakeRules";

export function SnakeView({
  stateAtom,
  onAction,
}: ChallengeViewProps<SnakeState, SnakeAction>) {
  return (
    <SwipeArea allowsTurns onSwipe={(direction) => onAction({ direction })}>
      <BoardArea
        aspectRatio={COLUMN_COUNT / ROW_COUNT}
        renderBoard={(boardWidth) => (
          <SnakeBoard stateAtom={stateAtom} width={boardWidth} />
        )}
      />
    </SwipeArea>
  );
}
