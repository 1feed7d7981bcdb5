const darkColors = {
  background: '#0F0D0B',
  surface: '#1A1714',
  surfaceVariant: '#26211C',
  /** Translucent, so that a control shows on a cover or on the overlay's panel too. */
  controlFill: '#B5AB9D1F',
  border: '#2F2923',
  textPrimary: '#F7F3EC',
  textSecondary: '#B5AB9D',
  accent: '#FFB547',
  onAccent: '#241500',
  accentText: '#FFC46B',
  accentContainer: '#3A2A10',
  success: '#7BD99B',
  successContainer: '#16301F',
  error: '#FF8A7A',
  errorContainer: '#3A1A15',
  overlayBackground: '#14110E',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceVariant: '#EEE9E0',
  controlFill: '#8A734D29',
  border: '#E5DED2',
  textPrimary: '#1C1813',
  textSecondary: '#665D51',
  accent: '#FFB547',
  onAccent: '#241500',
  accentText: '#8F4E00',
  accentContainer: '#FFEBC7',
  success: '#17703C',
  successContainer: '#DDF3E4',
  error: '#B3321F',
  errorContainer: '#FCE4DF',
  overlayBackground: '#FFFDF9',
};

export const colorsByScheme = { dark: darkColors, light: lightColors };

/** Converts `hexColor` (#RRGGBB) and `alpha` (0 to 1) to an rgba() string. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const [red, green, blue] = [1, 3, 5].map((start) =>
    parseInt(hexColor.slice(start, start + 2), 16),
  );
  return `rgba(${[red, green, blue, Number(alpha.toFixed(4))].join(', ')})`;
}
