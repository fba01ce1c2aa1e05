export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const REGULAR_VIEWPORT = { width: 390, height: 844 };
