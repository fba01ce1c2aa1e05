import type { ReactNode } from "react";
import { View } from "react-native";

import { radii } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { type BoardGeometry, getCellFrame } from "../logic/boardGeometry";
import { listCellIndexes } from "../logic/squareGrid";

interface SquareBoardProps {
  geometry: BoardGeometry;
  cellRadius?: number;
  /** Drawn above the empty cells. Position each with `getCellFrame`. */
  children: ReactNode;
}

export function SquareBoard({
  geometry,
  cellRadius = radii.cell,
  children,
}: SquareBoardProps) {
  const { colors } = useAppTheme();
  const { boardWidth, sideLength, inset } = geometry;
  const cellStyle = {
    borderRadius: cellRadius,
    backgroundColor: colors.boardCell,
  };

  return (
    <View
      testID="square-board"
      style={{
        width: boardWidth,
        height: boardWidth,
        borderRadius: cellRadius + inset,
        backgroundColor: colors.board,
      }}
    >
      {listCellIndexes(sideLength).map((cellIndex) => (
        <View
          key={cellIndex}
          style={[getCellFrame(geometry, cellIndex), cellStyle]}
        />
      ))}
      {children}
    </View>
  );
}
