import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { radii, spacing } from "../../../../theme/spacing";
import { BoardArea } from "../../components/BoardArea";
import { SquareBoard } from "../../components/SquareBoard";
import { SwipeArea } from "../../components/SwipeArea";
import type { ChallengeViewProps } from "../../contract";
import { getBoardGeometry } from "../../logic/boardGeometry";
import type { Direction } from "../../logic/direction";
import { BlockedMoveNudge } from "./BlockedMoveNudge";
import { type G2048Action, type G2048State, SIDE_LENGTH } from "./g2048Rules";
import { MilestoneRow } from "./MilestoneRow";
import { TileLayer } from "./TileLayer";

const DIRECTIONS: Direction[] = ["up", "right", "down", "left"];
/** The height of the milestone row, as a fraction of the board's width. */
const MILESTONE_HEIGHT_RATIO = 0.17;

export function G2048View({
  stateAtom,
  onAction,
}: ChallengeViewProps<G2048State, G2048Action>) {
  const { t } = useTranslation();

  function handleSwipe(direction: Direction) {
    onAction({ direction });
  }

  function renderBoard(boardWidth: number) {
    const geometry = getBoardGeometry(boardWidth, SIDE_LENGTH, spacing.sm);
    return (
      <>
        <MilestoneRow
          stateAtom={stateAtom}
          height={boardWidth * MILESTONE_HEIGHT_RATIO}
        />
        <View
          accessible
          role="group"
          aria-label={t("challenges.g2048.boardLabel")}
          accessibilityActions={DIRECTIONS.map((direction) => ({
            name: direction,
            label: t(`challenges.g2048.slide.${direction}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            handleSwipe(nativeEvent.actionName as Direction)
          }
        >
          <BlockedMoveNudge stateAtom={stateAtom}>
            <SquareBoard geometry={geometry} cellRadius={radii.tile}>
              <TileLayer stateAtom={stateAtom} geometry={geometry} />
            </SquareBoard>
          </BlockedMoveNudge>
        </View>
      </>
    );
  }

  return (
    <SwipeArea allowsTurns={false} onSwipe={handleSwipe}>
      <BoardArea
        aspectRatio={1 / (1 + MILESTONE_HEIGHT_RATIO)}
        renderBoard={renderBoard}
      />
    </SwipeArea>
  );
}
