import { DrawnGrid } from "../../components/DrawnGrid";
import { DrawnStroke } from "../../components/DrawnStroke";

export function TicTacToeDrawing() {
  return (
    <>
      <DrawnGrid rows={[". . .", ". . .", ". . ."]} cellWidth={25} />
      <DrawnStroke
        path="M-31 -31l12 12m0 -12l-12 12M-6 -6l12 12m0 -12l-12 12M19 19l12 12m0 -12l-12 12"
        width={4}
      />
      <DrawnStroke
        path="M18.5 -25a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0M-31.5 0a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0"
        width={4}
        tone="light"
      />
    </>
  );
}
