import type { Atom } from "jotai";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { SnakeBody } from "./SnakeBody";
import { SnakeFood } from "./SnakeFood";
import { COLUMN_COUNT, ROW_COUNT, type SnakeState } from "./snakeRules";
import { SnakeScoreEffect } from "./SnakeScoreEffect";

const WALL_WIDTH = spacing.xs;

/** One line a row, each odd one starting a cell early. A dash pattern turns them into a checkerboard. */
const CHECKERBOARD_PATH = Array.from(
  { length: ROW_COUNT },
  (_row, rowIndex) => `M${-(rowIndex % 2)} ${rowIndex + 0.5}H${COLUMN_COUNT}`,
).join("");

interface SnakeBoardProps {
  stateAtom: Atom<SnakeState>;
  width: number;
}

export function SnakeBoard({ stateAtom, width }: SnakeBoardProps) {
  const { colors } = useAppTheme();
  const cellSize = Math.floor((width - 2 * WALL_WIDTH) / COLUMN_COUNT);

  return (
    <View style={styles.wall}>
      <View testID="snake-board">
        <View style={[styles.ground, { backgroundColor: colors.boardCell }]}>
          <Svg
            width={cellSize * COLUMN_COUNT}
            height={cellSize * ROW_COUNT}
            viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
          >
            <Path
              d={CHECKERBOARD_PATH}
              stroke={colors.board}
              strokeWidth={1}
              strokeOpacity={0.45}
              strokeDasharray="1 1"
            />
          </Svg>
        </View>
        <SnakeFood stateAtom={stateAtom} cellSize={cellSize} />
        <SnakeBody stateAtom={stateAtom} cellSize={cellSize} />
        <SnakeScoreEffect stateAtom={stateAtom} cellSize={cellSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    padding: WALL_WIDTH,
    borderRadius: radii.tile,
    backgroundColor: hues.slate.edge,
  },
  ground: { borderRadius: radii.tile - WALL_WIDTH, overflow: "hidden" },
});
