import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BoardArea } from "../../components/BoardArea";
import { SwipeArea } from "../../components/SwipeArea";
import type { ChallengeViewProps } from "../../contract";
import { type Direction, DIRECTIONS } from "../../logic/direction";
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
  const { t } = useTranslation();

  function renderBoard(boardWidth: number) {
    return (
      <View
        accessible
        role="group"
        aria-label={t("challenges.snake.boardLabel")}
        accessibilityActions={DIRECTIONS.map((name) => ({
          name,
          label: t(`challenges.snake.turn.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onAction({ direction: nativeEvent.actionName as Direction })
        }
      >
        <SnakeBoard stateAtom={stateAtom} width={boardWidth} />
      </View>
    );
  }

  return (
    <SwipeArea allowsTurns onSwipe={(direction) => onAction({ direction })}>
      <BoardArea
        aspectRatio={COLUMN_COUNT / ROW_COUNT}
        renderBoard={renderBoard}
      />
    </SwipeArea>
  );
}
