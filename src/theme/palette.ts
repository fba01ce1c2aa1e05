/** One tile colour: its face, a lighter highlight, its darker edge and text with AA contrast on the face. */
export interface Hue {
  face: string;
  highlight: string;
  edge: string;
  onFace: string;
}

const INK = "#101A3C";

/** Tile colours. They are the same in light and dark. */
export const hues = {
  amber: {
    face: "#FFB52E",
    highlight: "#FFD98A",
    edge: "#C47A00",
    onFace: INK,
  },
  orange: {
    face: "#FF8F4D",
    highlight: "#FFBE96",
    edge: "#C4561A",
    onFace: INK,
  },
  coral: {
    face: "#FF7474",
    highlight: "#FFB0B0",
    edge: "#C43D46",
    onFace: INK,
  },
  rose: { face: "#F784B8", highlight: "#FCBBD9", edge: "#BC4A82", onFace: INK },
  orchid: {
    face: "#D48CF2",
    highlight: "#E9C2FA",
    edge: "#9A53BC",
    onFace: INK,
  },
  violet: {
    face: "#A697FF",
    highlight: "#CFC7FF",
    edge: "#6B5ACD",
    onFace: INK,
  },
  blue: { face: "#6FA0FF", highlight: "#B0CBFF", edge: "#3A66C9", onFace: INK },
  sky: { face: "#56C4F5", highlight: "#A5E1FB", edge: "#1F88BA", onFace: INK },
  teal: { face: "#3ED0C4", highlight: "#9AEAE3", edge: "#12918A", onFace: INK },
  green: {
    face: "#55D187",
    highlight: "#A4E9C0",
    edge: "#239455",
    onFace: INK,
  },
  lime: { face: "#B2D94F", highlight: "#D7EE9C", edge: "#74991C", onFace: INK },
  sand: { face: "#F3DFBA", highlight: "#FFF6E4", edge: "#AD9060", onFace: INK },
  slate: {
    face: "#A3B2D6",
    highlight: "#D0D9EE",
    edge: "#66769F",
    onFace: INK,
  },
} as const satisfies Record<string, Hue>;

export type HueName = keyof typeof hues;

/** The dawn illustration, from the top of the sky to the ground. It is the same in light and dark. */
export const dawnColors = {
  zenith: "#0A1230",
  sky: "#182A66",
  haze: "#4A3F86",
  horizon: "#E8825A",
  sun: hues.amber.face,
  star: "#FFF6E4",
  farHill: "#1C2759",
} as const;

/** The two tones of a challenge's drawing, on the face of its hue. */
export const drawingColors = { dark: INK, light: "#FFFFFF" } as const;
