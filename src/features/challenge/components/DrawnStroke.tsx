import { Path } from "react-native-svg";

import { drawingColors } from "../../../theme/palette";

interface DrawnStrokeProps {
  path: string;
  width: number;
  tone?: keyof typeof drawingColors;
}

/** A line with round ends for a challenge's drawing. A segment of almost no length is a dot. */
export function DrawnStroke({ path, width, tone = "dark" }: DrawnStrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={drawingColors[tone]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
