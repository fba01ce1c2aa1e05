import { usePanGesture } from "react-native-gesture-handler";
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { BoardGeometry } from "../../logic/boardGeometry";
import type { BlockBlastAction } from "./blockBlastRules";
import type { BlockGrid } from "./blockGrid";
import {
  findSnapOrigin,
  getLiftDistance,
  getPieceSize,
  getSlotFrame,
  type Point,
} from "./dragGeometry";
import type { Piece } from "./pieces";

const LIFT_TIMING = { duration: 120 };
/** A shorter movement is a tap, which places nothing. */
const MIN_DRAG_DISTANCE = 8;
const MAX_RESTING_SCALE = 0.62;
/** The largest fraction of its slot that a resting piece spans. */
const MAX_SLOT_FILL = 0.72;

export interface PieceDragOptions {
  geometry: BoardGeometry;
  grid: BlockGrid;
  piece: Piece;
  handIndex: number;
  /** Receives what a release would do now, and null when the touch ends. */
  onPreview(action: BlockBlastAction | null): void;
  onDrop(action: BlockBlastAction): void;
}

/** Returns the gesture for a slot, and the style that moves its piece above the finger. */
export function usePieceDrag({
  geometry,
  grid,
  piece,
  handIndex,
  onPreview,
  onDrop,
}: PieceDragOptions) {
  const slot = getSlotFrame(geometry, handIndex);
  const liftDistance = getLiftDistance(geometry, piece);
  const { width, height } = getPieceSize(geometry, piece);
  const restingScale = Math.min(
    MAX_RESTING_SCALE,
    (MAX_SLOT_FILL * slot.size) / Math.max(width, height),
  );
  const liftProgress = useSharedValue(0);
  const offset = useSharedValue<Point>({ x: 0, y: 0 });

  // Each `touch` is relative to the slot.
  function movePiece(touch: Point) {
    offset.value = {
      x: touch.x - slot.size / 2,
      y: touch.y - slot.size / 2 - liftDistance,
    };
  }

  function getDropAction(touch: Point): BlockBlastAction {
    const center = {
      x: slot.left + touch.x,
      y: slot.top + touch.y - liftDistance,
    };
    return {
      handIndex,
      originIndex: findSnapOrigin(geometry, grid, piece, center),
    };
  }

  const panGesture = usePanGesture({
    testID: `hand-piece-${handIndex}`,
    runOnJS: true,
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: (touch) => {
      movePiece(touch);
      liftProgress.value = withTiming(1, LIFT_TIMING);
    },
    onUpdate: (touch) => {
      movePiece(touch);
      onPreview(getDropAction(touch));
    },
    onDeactivate: (touch) => {
      onPreview(null);
      if (!touch.canceled) {
        onDrop(getDropAction(touch));
      }
    },
    onFinalize: () => {
      liftProgress.value = withTiming(0, LIFT_TIMING);
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.value.x * liftProgress.value },
      { translateY: offset.value.y * liftProgress.value },
      { scale: interpolate(liftProgress.value, [0, 1], [restingScale, 1]) },
    ],
  }));

  return { panGesture, dragStyle };
}
