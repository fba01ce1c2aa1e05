import { DrawnGrid } from "../../components/DrawnGrid";

export function SudokuDrawing() {
  return (
    <DrawnGrid rows={["5 . 3 . 9", ". #7 . 1 .", "8 . 6 . 2"]} cellWidth={23} />
  );
}
