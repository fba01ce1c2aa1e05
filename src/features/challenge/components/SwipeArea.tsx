import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { type Direction, DIRECTIONS, getDirection } from "../logic/direction";

const MIN_SWIPE_DISTANCE = 20;

interface SwipeAreaProps {
  /** If true, one touch reports another swipe each time it changes direction. */
  allowsTurns: boolean;
  onSwipe(direction: Direction): void;
  children: ReactNode;
}

/**
 * Fills its parent and reports a swipe when it crosses the threshold, before the finger lifts.
 * Each direction is also an accessibility action.
 */
export function SwipeArea({ allowsTurns, onSwipe, children }: SwipeAreaProps) {
  const { t } = useTranslation();
  const originRef = useRef({ x: 0, y: 0, direction: null as Direction | null });

  const panGesture = usePanGesture({
    testID: "swipe-area",
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x, y }) => {
      originRef.current = { x, y, direction: null };
    },
    onUpdate: ({ x, y }) => {
      const origin = originRef.current;
      if (Math.hypot(x - origin.x, y - origin.y) < MIN_SWIPE_DISTANCE) {
        return;
      }
      const direction = getDirection(x - origin.x, y - origin.y);
      originRef.current = { x, y, direction };
      if (
        origin.direction === null ||
        (allowsTurns && direction !== origin.direction)
      ) {
        onSwipe(direction);
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        collapsable={false}
        role="group"
        aria-label={t("challenge.boardLabel")}
        accessibilityActions={DIRECTIONS.map((name) => ({
          name,
          label: t(`challenge.move.${name}`),
        }))}
        style={styles.area}
        onAccessibilityAction={({ nativeEvent }) =>
          onSwipe(nativeEvent.actionName as Direction)
        }
        testID="swipe-area"
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
