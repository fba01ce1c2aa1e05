import { G, Rect, Text } from "react-native-svg";

import { fontFamilies } from "../../../theme/fonts";
import { drawingColors } from "../../../theme/palette";

interface DrawnGridProps {
  /**
   * One string for each row, with its cells separated by spaces. "." is an empty cell, "#" a dark
   * tile, "_" a light tile and "~" no cell. Other text labels a light tile, or a dark one after "#".
   */
  rows: string[];
  cellWidth: number;
  cellHeight?: number;
  centerY?: number;
}

/** A grid of tiles for a challenge's drawing, centred on x = 0. */
export function DrawnGrid({
  rows,
  cellWidth,
  cellHeight = cellWidth,
  centerY = 0,
}: DrawnGridProps) {
  const gap = Math.max(1.5, cellHeight / 10);
  const width = cellWidth - gap;
  const height = cellHeight - gap;

  function renderCell(cell: string, x: number, y: number) {
    const isDark = cell.startsWith("#");
    const label = cell.replace(/^[#._]/, "");
    const fontSize = height * (label.length > 1 ? 0.46 : 0.66);
    return (
      <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
        <Rect
          x={-width / 2}
          y={-height / 2}
          width={width}
          height={height}
          rx={height / 4.5}
          fill={
            isDark || cell === "." ? drawingColors.dark : drawingColors.light
          }
          opacity={cell === "." ? 0.14 : 1}
        />
        {label !== "" && (
          <Text
            y={fontSize * 0.35}
            textAnchor="middle"
            fontFamily={fontFamilies.semiBold}
            fontSize={fontSize}
            fill={isDark ? drawingColors.light : drawingColors.dark}
          >
            {label}
          </Text>
        )}
      </G>
    );
  }

  return rows.flatMap((row, rowIndex) => {
    const cells = row.split(" ");
    const y = centerY + (rowIndex - (rows.length - 1) / 2) * cellHeight;
    return cells.map(
      (cell, columnIndex) =>
        cell !== "~" &&
        renderCell(cell, (columnIndex - (cells.length - 1) / 2) * cellWidth, y),
    );
  });
}
