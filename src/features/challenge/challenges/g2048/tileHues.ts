import { type Hue, hues } from "../../../../theme/palette";

/** A round ends at 512 at the latest. */
export const HUE_BY_VALUE: Record<number, Hue> = {
  2: hues.sand,
  4: hues.sky,
  8: hues.green,
  16: hues.violet,
  32: hues.rose,
  64: hues.orange,
  128: hues.lime,
  256: hues.coral,
  512: hues.amber,
};
