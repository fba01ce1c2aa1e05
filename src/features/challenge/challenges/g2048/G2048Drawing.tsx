import { DrawnGrid } from "../../components/DrawnGrid";

export function G2048Drawing() {
  return <DrawnGrid rows={["2 . 4", "16 64 #128"]} cellWidth={34} />;
}
