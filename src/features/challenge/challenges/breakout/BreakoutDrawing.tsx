import { DrawnGrid } from "../../components/DrawnGrid";
import { DrawnStroke } from "../../components/DrawnStroke";

export function BreakoutDrawing() {
  return (
    <>
      <DrawnGrid
        rows={["# # # # #", "_ _ ~ _ _"]}
        cellWidth={23}
        cellHeight={12}
        centerY={-24}
      />
      <DrawnStroke path="M-30 31H2" width={8} />
      <DrawnStroke path="M3 2h.01" width={11} tone="light" />
      <DrawnStroke path="M-4 13h.01M-9 21h.01" width={3.5} tone="light" />
    </>
  );
}
