import { DrawnGrid } from "../../components/DrawnGrid";
import { DrawnStroke } from "../../components/DrawnStroke";

export function LinesDrawing() {
  return (
    <>
      <DrawnGrid
        rows={[". . . . .", ". . . . .", ". . . . ."]}
        cellWidth={23}
      />
      <DrawnStroke
        path="M-46 0h.01M-23 0h.01M0 0h.01M23 0h.01M46 23h.01"
        width={16}
      />
      <DrawnStroke
        path="M-23 -23h.01M23 -23h.01M-46 23h.01"
        width={16}
        tone="light"
      />
      <DrawnStroke path="M46 0h.01M46 9h.01" width={4} />
    </>
  );
}
