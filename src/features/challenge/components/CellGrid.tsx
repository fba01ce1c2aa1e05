import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface CellGridProps {
  rowCount: number;
  columnCount: number;
  gap: number;
  /** Returns the cell at a row-order index. The element sets its own size and `key`. */
  renderCell(cellIndex: number): ReactNode;
}

export function CellGrid({
  rowCount,
  columnCount,
  gap,
  renderCell,
}: CellGridProps) {
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) =>
            renderCell(rowIndex * columnCount + columnIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
