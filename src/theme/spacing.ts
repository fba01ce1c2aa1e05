export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { cell: 6, tile: 12, card: 18 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The height of the darker edge under a raised tile. */
export const TILE_EDGE_HEIGHT = 4;
