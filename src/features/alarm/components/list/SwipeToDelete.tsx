import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Icon } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { hues } from "../../../../theme/palette";
import { radii, spacing } from "../../../../theme/spacing";

const ACTIVATION_DISTANCE = 12;
/** The fraction of the screen width that a swipe must cover to delete. */
const DELETE_DISTANCE_RATIO = 0.3;
const SETTLE_TIMING = { duration: 160 };

interface SwipeToDeleteProps {
  testID: string;
  /** Resolves with false if the row still exists. It then slides back. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({
  testID,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { width } = useSafeAreaFrame();
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }],
  }));

  async function deleteRow() {
    if (!(await onDelete())) {
      offsetX.value = withTiming(0, SETTLE_TIMING);
    }
  }

  const panGesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      "worklet";
      offsetX.value = Math.min(0, translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      "worklet";
      const shouldDelete =
        !canceled && translationX < -width * DELETE_DISTANCE_RATIO;
      offsetX.value = withTiming(shouldDelete ? -width : 0, SETTLE_TIMING);
      if (shouldDelete) {
        scheduleOnRN(deleteRow);
      }
    },
  });

  return (
    <View style={styles.container}>
      <View style={styles.underlay}>
        <Icon source="delete" size={28} color={hues.coral.onFace} />
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  // The inset keeps the colour from showing around the row's rounded corners.
  underlay: {
    position: "absolute",
    inset: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: hues.coral.face,
  },
});
