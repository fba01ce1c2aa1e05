import { memo, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import { TRAVEL_DURATION_MS } from "./ballAppearance";
import { BallFigure } from "./BallFigure";
import type { Ball } from "./ballGrid";
import { useTravelStyle } from "./useTravelStyle";

const SCALE_BY_STATUS = { upcoming: 0.4, placed: 1, cleared: 0 };
const SCALE_TIMING = { duration: 160 };
const BOUNCE_TIMING = { duration: 280 };
const BOUNCE_HEIGHT = 5;

export type BallStatus = keyof typeof SCALE_BY_STATUS;

interface MovingBallProps {
  ball: Ball;
  status: BallStatus;
  isSelected: boolean;
  geometry: BoardGeometry;
}

export const MovingBall = memo(function MovingBallContent({
  ball,
  status,
  isSelected,
  geometry,
}: MovingBallProps) {
  const travelStyle = useTravelStyle(ball, geometry);
  const scale = useSharedValue(0);
  const bounceOffset = useSharedValue(0);

  // Spawns and clears follow the moved ball's arrival.
  useEffect(() => {
    scale.value = withDelay(
      TRAVEL_DURATION_MS,
      withTiming(SCALE_BY_STATUS[status], SCALE_TIMING),
    );
  }, [scale, status]);

  useEffect(() => {
    bounceOffset.value = isSelected
      ? withRepeat(withTiming(-BOUNCE_HEIGHT, BOUNCE_TIMING), -1, true)
      : 0;
  }, [bounceOffset, isSelected]);

  const figureStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: bounceOffset.value }, { scale: scale.value }],
  }));

  return (
    <Animated.View
      testID={`ball-${ball.id}`}
      style={[getCellFrame(geometry, 0), travelStyle]}
    >
      <Animated.View style={figureStyle}>
        <BallFigure shape={ball.shape} size={geometry.cellSize} />
      </Animated.View>
    </Animated.View>
  );
});
