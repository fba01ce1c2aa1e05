import { type Hue, hues } from "../../../../theme/palette";
import type { BallShape } from "./ballGrid";

export const TRAVEL_DURATION_MS = 160;

/** `outline` and `highlight` are SVG paths in a 40 x 40 box. */
export const BALL_APPEARANCES: Record<
  BallShape,
  { hue: Hue; outline: string; highlight: string }
> = {
  circle: {
    hue: hues.violet,
    outline: "M20 6.5a13 12 0 1 0 0 24a13 12 0 1 0 0-24z",
    highlight: "M11.5 16a9 9 0 0 1 6-6",
  },
  heart: {
    hue: hues.coral,
    outline: "M20 30.5L9.5 20C3 12 14 2.5 20 12.5C26 2.5 37 12 30.5 20z",
    highlight: "M10 15a4.5 4.5 0 0 1 4-4.5",
  },
  diamond: {
    hue: hues.sky,
    outline: "M20 5.5L32.5 18.5L20 31.5L7.5 18.5z",
    highlight: "M12.5 17.5L19 10.5",
  },
  triangle: {
    hue: hues.green,
    outline: "M20 6.5L33 29H7z",
    highlight: "M14.5 21.5L19 13.5",
  },
  star: {
    hue: hues.amber,
    outline:
      "M20 5.5L23.8 14.3L33.3 15.2L26.2 21.5L28.2 30.8L20 26L11.8 30.8L13.8 21.5L6.7 15.2L16.2 14.3z",
    highlight: "M13 17.3L17.7 16.5L19.5 12",
  },
};
