import { G } from "react-native-svg";

import { DrawnGrid } from "../../components/DrawnGrid";
import { DrawnStroke } from "../../components/DrawnStroke";

export function ShakeDrawing() {
  return (
    <>
      <G transform="rotate(14)">
        <DrawnGrid rows={["#"]} cellWidth={42} cellHeight={66} />
        <DrawnGrid rows={["_"]} cellWidth={31} cellHeight={50} centerY={-2} />
      </G>
      <DrawnStroke
        path="M-33 -14Q-39 0 -33 14M-45 -22Q-55 0 -45 22M33 -14Q39 0 33 14M45 -22Q55 0 45 22"
        width={4.5}
        tone="light"
      />
    </>
  );
}
