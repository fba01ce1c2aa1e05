import { DrawnGrid } from "../../components/DrawnGrid";
import { DrawnStroke } from "../../components/DrawnStroke";

export function MinesweeperDrawing() {
  return (
    <>
      <DrawnGrid
        rows={["_ 1 # # #", "_ 1 2 # #", "_ _ 1 1 2"]}
        cellWidth={23}
      />
      <DrawnStroke path="M20 6V-6l8 3.5l-8 3.5" width={2.5} tone="light" />
    </>
  );
}
