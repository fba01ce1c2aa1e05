import { DrawnGrid } from "../../components/DrawnGrid";

/** A square board, and beside it the piece that fits its gap. */
export function BlockBlastDrawing() {
  return (
    <DrawnGrid
      rows={[
        "# # # . # ~ ~ ~",
        "# . # # # ~ _ ~",
        "# . # # . ~ _ ~",
        "# . . # # ~ _ _",
        ". # # # # ~ ~ ~",
      ]}
      cellWidth={14}
    />
  );
}
