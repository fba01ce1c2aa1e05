import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type BoardGeometry, getCellFrame } from "../../logic/boardGeometry";
import { getCellNumbers } from "../../logic/cellNumbers";
import { findBall, type LinesState } from "./linesRules";

interface LinesCellProps {
  stateAtom: Atom<LinesState>;
  geometry: BoardGeometry;
  cellIndex: number;
  onPress(): void;
}

/** The touch target of one cell. An empty cell that the selected ball cannot reach is dimmed. */
export function LinesCell({
  stateAtom,
  geometry,
  cellIndex,
  onPress,
}: LinesCellProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const content = useStateSelector(
    stateAtom,
    ({ balls }) => findBall(balls, cellIndex)?.shape ?? "empty",
  );
  const isSelected = useStateSelector(
    stateAtom,
    ({ selection }) => selection?.ball.cellIndex === cellIndex,
  );
  const isUnreachable = useStateSelector(
    stateAtom,
    ({ selection }) =>
      content === "empty" &&
      selection !== null &&
      !selection.paths.has(cellIndex),
  );
  const label = t(
    `challenges.lines.${isSelected ? "selectedCellLabel" : "cellLabel"}`,
    {
      ...getCellNumbers(cellIndex, geometry.sideLength),
      content: t(`challenges.lines.content.${content}`),
    },
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={(geometry.cellPitch - geometry.cellSize) / 2}
      style={({ pressed }) => [
        getCellFrame(geometry, cellIndex),
        styles.cell,
        { borderColor: colors.primary },
        isUnreachable && [
          styles.unreachable,
          { backgroundColor: colors.board },
        ],
        (pressed || isSelected) && { backgroundColor: colors.key },
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radii.cell },
  selected: { borderWidth: 2 },
  unreachable: { opacity: 0.7 },
});
