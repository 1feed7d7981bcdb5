/** The header and the footer are equally high, so the lyrics keep their centre when both hide. */
export const BAR_HEIGHT = 46;
export const OFFSET_SHEET_HEIGHT = 104;
/** The bars have a fixed height, which limits how far their text follows the system font scale. */
export const MAX_FONT_SCALE = 1.2;
