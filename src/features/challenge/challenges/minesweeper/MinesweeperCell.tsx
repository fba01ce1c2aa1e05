import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { CellCover } from "./CellCover";
import { MineCountDigit } from "./MineCountDigit";
import { getCellContent, getCellLabel } from "./minesweeperLabels";
import type { MinesweeperAction, MinesweeperState } from "./minesweeperRules";

const LONG_PRESS_DELAY_MS = 350;

interface MinesweeperCellProps {
  stateAtom: Atom<MinesweeperState>;
  cellIndex: number;
  sideLength: number;
  size: number;
  onAction(action: MinesweeperAction): void;
}

export function MinesweeperCell({
  stateAtom,
  cellIndex,
  sideLength,
  size,
  onAction,
}: MinesweeperCellProps) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const content = useStateSelector(stateAtom, (state) =>
    getCellContent(state, cellIndex),
  );
  const isRevealed = typeof content === "number";
  const backgroundColor = dark ? colors.boardCell : colors.surface;

  function handleToggleFlag() {
    onAction({ type: "toggleFlag", cellIndex });
  }

  return (
    <Pressable
      role="button"
      aria-label={getCellLabel(content, cellIndex, sideLength)}
      accessibilityActions={
        isRevealed
          ? []
          : [
              {
                name: "toggleFlag",
                label: t(`challenges.minesweeper.flagAction.${content}`),
              },
            ]
      }
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        styles.cell,
        { width: size, height: size, backgroundColor },
        pressed && styles.pressedCell,
      ]}
      onAccessibilityAction={handleToggleFlag}
      onLongPress={handleToggleFlag}
      onPress={() => onAction({ type: "tapCell", cellIndex })}
    >
      {isRevealed && content > 0 && (
        <MineCountDigit adjacentMineCount={content} cellSize={size} />
      )}
      <CellCover
        size={size}
        isFlagged={content === "flagged"}
        isRevealed={isRevealed}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.cell,
  },
  pressedCell: { opacity: 0.6 },
});
