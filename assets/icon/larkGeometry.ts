import { dawnColors, hues } from "../../src/theme/palette";

/** The side of the square viewport that holds the mark. All lengths here are in its units. */
export const MARK_SIZE = 104;
/** The radius around the viewport's centre that contains every tile. */
export const MARK_RADIUS = 62.5;
/** A round-joined stroke in the fill colour rounds each tile. Paths are 4 apart, which leaves gaps of 2. */
export const TILE_STROKE_WIDTH = 2;

export const ICON_BACKGROUND_COLOR = dawnColors.zenith;

/** After a change, run `npm run generate:icons`. */
export const LARK_TILES = [
  {
    name: "frontCrest",
    color: hues.amber.face,
    path: "M72 12A21 21 0 0 0 58.5 16.9L47 3.2A25 25 0 0 1 72 12Z",
  },
  {
    name: "rearCrest",
    color: hues.orange.face,
    path: "M55.7 19.8A21 21 0 0 0 51.2 30.2L37.5 16.5A20 20 0 0 1 55.7 19.8Z",
  },
  {
    // Shows through the hole in the head, so that the eye is dark on a light background too.
    name: "eye",
    color: ICON_BACKGROUND_COLOR,
    path: "M71 26.5H81V36.5H71Z",
  },
  {
    name: "head",
    color: hues.amber.face,
    // The second subpath winds the other way, which cuts a hole for the eye.
    path: "M55 33A17 17 0 0 1 89 33V48H55ZM71.2 31.5A4.8 4.8 0 0 0 80.8 31.5A4.8 4.8 0 0 0 71.2 31.5Z",
  },
  {
    name: "beak",
    color: hues.orange.face,
    path: "M92.4 28L102.8 27L93 34ZM93 38L101 41L93 42.5Z",
  },
  {
    name: "breast",
    color: hues.amber.face,
    path: "M55 52H89A36 36 0 0 1 55 86V72H56.3A9 9 0 1 0 56.3 60H55Z",
  },
  {
    name: "wing",
    color: hues.orange.face,
    path: "M20.8 66.2L51 36V61.5A2.5 2.5 0 0 0 53.5 64H56.5A3.6 3.6 0 0 0 59.2 62.8A5 5 0 1 1 59.2 69.2A3.6 3.6 0 0 0 56.5 68H53.5A2.5 2.5 0 0 0 51 70.5V86A36 36 0 0 1 20.8 66.2Z",
  },
  {
    name: "tail",
    color: hues.coral.face,
    path: "M17.9 69.1L1.2 85.8A13.4 13.4 0 0 0 20.2 85.8L26.3 79.7A40 40 0 0 1 17.9 69.1Z",
  },
  {
    name: "legs",
    color: hues.orange.face,
    path: "M49.8 90H51V98.6H56V99.8H49.8ZM63 88.7L64.2 88.4V98.6H69.2V99.8H63Z",
  },
] as const;
