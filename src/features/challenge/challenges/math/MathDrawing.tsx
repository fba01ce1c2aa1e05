import { DrawnGrid } from "../../components/DrawnGrid";

export function MathDrawing() {
  return <DrawnGrid rows={["7 + 5", "= #1 #2"]} cellWidth={32} />;
}
