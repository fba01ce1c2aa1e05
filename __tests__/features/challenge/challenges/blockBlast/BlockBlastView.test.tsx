import { act, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import type {
  BlockBlastAction,
  BlockBlastState,
} from "../../../../../src/features/challenge/challenges/blockBlast/blockBlastRules";
import { listCoveredIndexes } from "../../../../../src/features/challenge/challenges/blockBlast/blockGrid";
import {
  getBlockGeometry,
  getLiftDistance,
  getPlacedCenter,
  getSlotFrame,
} from "../../../../../src/features/challenge/challenges/blockBlast/dragGeometry";
import { blockBlastBot } from "../../../../../test/bots/blockBlastBot";
import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { listRenderedTestIds } from "../../../../../test/challenges/renderedElements";
import { repeatUntil } from "../../../../../test/challenges/repeatUntil";

const GEOMETRY = getBlockGeometry(374);
const FIRST_DROP = { handIndex: 0, originIndex: 0 };

function renderBlockBlast() {
  return renderChallenge<BlockBlastState>("blockBlast");
}

/** Drags a piece over `originIndex` and keeps the finger down. */
function startDrag(
  { hand }: BlockBlastState,
  { handIndex, originIndex }: BlockBlastAction,
) {
  const slot = getSlotFrame(GEOMETRY, handIndex);
  const center = getPlacedCenter(GEOMETRY, hand[handIndex], originIndex);
  const touch = {
    x: center.x - slot.left,
    y: center.y - slot.top + getLiftDistance(GEOMETRY, hand[handIndex]),
  };
  const gesture = createGestureController(`hand-piece-${handIndex}`);
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(touch);
  });
  return {
    endDrag: () => act(() => gesture.end(touch)),
    cancelDrag: () => act(() => gesture.cancel(touch)),
  };
}

function listTestIds(pattern: RegExp): string[] {
  return screen.queryAllByTestId(pattern).map(({ props }) => props.testID);
}

it("is solved by the bot's drags", async () => {
  const { getState, isSolved, onSolved } = await renderBlockBlast();

  await repeatUntil(isSolved, () => {
    startDrag(getState(), blockBlastBot.getAction(getState())).endDrag();
  });

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("previews the cells under a dragged piece", async () => {
  const { getState } = await renderBlockBlast();

  startDrag(getState(), FIRST_DROP);

  expect(listTestIds(/^preview-/)).toEqual(
    listCoveredIndexes(getState().hand[0], 0).map(
      (index) => `preview-${index}`,
    ),
  );
});

it("leaves the board empty when the system cancels a drag", async () => {
  const { getState } = await renderBlockBlast();

  startDrag(getState(), FIRST_DROP).cancelDrag();

  expect(listTestIds(/^(block|preview)-/)).toEqual([]);
});

it("renders only the cells that a drop fills", async () => {
  const { getState } = await renderBlockBlast();
  startDrag(getState(), FIRST_DROP).endDrag();
  const state = getState();
  const action = blockBlastBot.getAction(state);

  const testIds = listRenderedTestIds(/^block-/, () =>
    startDrag(state, action).endDrag(),
  );

  expect(testIds).toEqual(
    listCoveredIndexes(state.hand[action.handIndex], action.originIndex).map(
      (index) => `block-${index}`,
    ),
  );
});
