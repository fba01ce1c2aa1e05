import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { TetrisBlock } from "./TetrisBlock";
import { PREVIEW_PIECE_COUNT, type TetrisState } from "./tetrisRules";
import { getBoxCells, getBoxSize } from "./tetrominoes";

const CELL_SIZE = 12;

interface NextPiecesProps {
  stateAtom: Atom<TetrisState>;
}

export function NextPieces({ stateAtom }: NextPiecesProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const queuedTypes = useStateSelector(stateAtom, (state) => state.queuedTypes);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Text
        variant="labelLarge"
        allowFontScaling={false}
        style={{ color: colors.onSurfaceVariant }}
      >
        {t("challenges.tetris.next")}
      </Text>
      {queuedTypes.slice(0, PREVIEW_PIECE_COUNT).map((type, queueIndex) => (
        <View
          key={queueIndex}
          style={[styles.piece, { width: getBoxSize(type) * CELL_SIZE }]}
        >
          {getBoxCells(type, 0).map((cell, blockIndex) => (
            <TetrisBlock
              key={blockIndex}
              type={type}
              cellSize={CELL_SIZE}
              {...cell}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: spacing.lg,
    width: 5 * CELL_SIZE,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  piece: { height: 2 * CELL_SIZE },
});
