import { PixelRatio, type TextStyle } from 'react-native';

const MAX_FIXED_LINE_HEIGHT_SCALE = 1.15;
const FONT_LINE_HEIGHT: TextStyle = { lineHeight: undefined, includeFontPadding: true };

/**
 * Returns the style that restores the font's own line height at a large system font scale. A fixed
 * one would clip: Android scales it less than the font, and ignores `maxFontSizeMultiplier` for it.
 */
export function getLargeTextStyle(): TextStyle | null {
  return PixelRatio.getFontScale() > MAX_FIXED_LINE_HEIGHT_SCALE ? FONT_LINE_HEIGHT : null;
}
