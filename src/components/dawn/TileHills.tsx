import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { dawnColors } from "../../theme/palette";

const HEIGHT = 60;
const COLUMN_WIDTH = 40;
const STEP_HEIGHT = 12;
const CORNER_RADIUS = 6;
/** The height of each column in steps, from left to right. */
const FAR_STEP_COUNTS = [3, 4, 4, 3, 2, 2, 2, 2, 2, 2, 3, 4, 5];
const NEAR_STEP_COUNTS = [2, 2, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 3];
const WIDTH = FAR_STEP_COUNTS.length * COLUMN_WIDTH;

/** Returns the outline of a row of columns, with a rounded corner at both ends of each step. */
function createSkylinePath(stepCounts: number[]): string {
  const topsY = stepCounts.map((stepCount) => HEIGHT - stepCount * STEP_HEIGHT);
  const steps = topsY.slice(1).map((toY, index) => {
    const fromY = topsY[index];
    const x = (index + 1) * COLUMN_WIDTH;
    const cornerY = Math.sign(toY - fromY) * CORNER_RADIUS;
    return `H${x - CORNER_RADIUS} Q${x} ${fromY} ${x} ${fromY + cornerY} V${toY - cornerY} Q${x} ${toY} ${x + CORNER_RADIUS} ${toY}`;
  });
  return `M0 ${HEIGHT} V${topsY[0]} ${steps.join(" ")} H${WIDTH} V${HEIGHT} Z`;
}

const FAR_PATH = createSkylinePath(FAR_STEP_COUNTS);
const NEAR_PATH = createSkylinePath(NEAR_STEP_COUNTS);

interface TileHillsProps {
  /** The colour of the area below the hills. */
  groundColor: string;
}

/** Two stepped ridges along the bottom of the parent. */
export function TileHills({ groundColor }: TileHillsProps) {
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.hills}
    >
      <Path d={FAR_PATH} fill={dawnColors.farHill} />
      <Path d={NEAR_PATH} fill={groundColor} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the sky's last row of pixels at fractional heights.
  hills: { position: "absolute", bottom: -1, left: 0 },
});
