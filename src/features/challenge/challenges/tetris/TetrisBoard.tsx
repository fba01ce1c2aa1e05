import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { FallingPiece } from "./FallingPiece";
import { LandingPreview } from "./LandingPreview";
import type { LayerProps } from "./layerProps";
import { LineClearEffect } from "./LineClearEffect";
import { LockedRows } from "./LockedRows";
import { LockEffect } from "./LockEffect";
import { COLUMN_COUNT, ROW_COUNT } from "./playfield";

const GRID_PATH = [
  ...Array.from(
    { length: COLUMN_COUNT - 1 },
    (_line, index) => `M${index + 1} 0V${ROW_COUNT}`,
  ),
  ...Array.from(
    { length: ROW_COUNT - 1 },
    (_line, index) => `M0 ${index + 1}H${COLUMN_COUNT}`,
  ),
].join("");

export function TetrisBoard(layerProps: LayerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { cellSize } = layerProps;

  return (
    <View
      accessible
      role="img"
      aria-label={t("challenge.boardLabel")}
      style={[styles.frame, { backgroundColor: colors.board }]}
    >
      <View style={[styles.playfield, { backgroundColor: colors.boardCell }]}>
        <Svg
          width={cellSize * COLUMN_COUNT}
          height={cellSize * ROW_COUNT}
          viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
        >
          <Path d={GRID_PATH} stroke={colors.board} strokeWidth={0.05} />
        </Svg>
        <LockEffect {...layerProps} />
        <LandingPreview {...layerProps} />
        <LockedRows {...layerProps} />
        <FallingPiece {...layerProps} />
        <LineClearEffect {...layerProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.xs, borderRadius: radii.tile },
  playfield: { borderRadius: radii.tile - spacing.xs, overflow: "hidden" },
});
