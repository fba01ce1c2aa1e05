import { DrawnGrid } from "../../components/DrawnGrid";

export function BlockBlastDrawing() {
  return (
    <DrawnGrid
      rows={[
        ". . . _ _ . . .",
        ". . . . _ . . #",
        "# . . . . . . #",
        "# # # . . # # #",
        "# # # # . # # #",
      ]}
      cellWidth={14}
    />
  );
}
