/** The size of the field in the units of the arcade rules. The origin is the top left corner. */
export const FIELD_WIDTH = 360;
export const FIELD_HEIGHT = 520;
