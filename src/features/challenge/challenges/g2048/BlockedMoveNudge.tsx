import type { Atom } from "jotai";
import { type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useHasChanged } from "../../hooks/useHasChanged";
import { useStateSelector } from "../../hooks/useStateSelector";
import { OFFSET_BY_DIRECTION } from "../../logic/direction";
import type { G2048State } from "./g2048Rules";

const NUDGE_TIMING = { duration: 70 };
const NUDGE_DISTANCE = 6;

interface BlockedMoveNudgeProps {
  stateAtom: Atom<G2048State>;
  children: ReactNode;
}

function createNudgeAnimation(offset: number) {
  return withSequence(
    withTiming(offset, NUDGE_TIMING),
    withTiming(0, NUDGE_TIMING),
  );
}

/** Nudges its children in the direction of a swipe that moved no tile. */
export function BlockedMoveNudge({
  stateAtom,
  children,
}: BlockedMoveNudgeProps) {
  const blockedAction = useStateSelector(
    stateAtom,
    (state) => state.blockedAction,
  );
  const hasChanged = useHasChanged(blockedAction);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (hasChanged && blockedAction !== null) {
      const { column, row } = OFFSET_BY_DIRECTION[blockedAction.direction];
      offsetX.value = createNudgeAnimation(column * NUDGE_DISTANCE);
      offsetY.value = createNudgeAnimation(row * NUDGE_DISTANCE);
    }
  }, [blockedAction, hasChanged, offsetX, offsetY]);

  const nudgeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }, { translateY: offsetY.value }],
  }));

  return <Animated.View style={nudgeStyle}>{children}</Animated.View>;
}
