import { DrawnGrid } from "../../components/DrawnGrid";

export function TetrisDrawing() {
  return (
    <DrawnGrid
      rows={[
        ". . _ _ _ . .",
        ". . . _ . . .",
        "# . . . . . .",
        "# # . . . # #",
        "# # # . # # #",
      ]}
      cellWidth={14}
    />
  );
}
