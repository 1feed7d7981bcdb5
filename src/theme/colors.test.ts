import { COVER_SCRIM_ALPHAS } from '@/screens/home/coverScrim';
import { colorsByScheme, type ColorName } from './colors';
import { tones } from './tones';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'accentText', 'success', 'error'];
const SURFACE_COLORS: ColorName[] = [
  'background',
  'surface',
  'surfaceVariant',
  'overlayBackground',
];

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(tones).map(({ content, container }): [ColorName, ColorName] => [
    content,
    container,
  ]),
  ['onAccent', 'accent'],
  ['textPrimary', 'accentContainer'],
];

function parseColor(hexColor: string) {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('the %s palette', (scheme) => {
  const colors = colorsByScheme[scheme];

  it.each(COLOR_PAIRS)('keeps %s readable on %s', (text, surface) => {
    const contrast = computeContrast(parseColor(colors[text]), parseColor(colors[surface]));

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each([
    ['textPrimary', 'header'],
    ['textSecondary', 'body'],
    ['accentText', 'body'],
    ['textSecondary', 'footer'],
  ] as const)("keeps %s readable in the %s of Home's card over any cover", (text, region) => {
    const alpha = COVER_SCRIM_ALPHAS[scheme][region];
    // White is the worst cover for light text, and black for dark text.
    const coverChannel = scheme === 'dark' ? 1 : 0;
    const backdrop = parseColor(colors.surface).map(
      (channel) => channel * alpha + coverChannel * (1 - alpha),
    );

    expect(computeContrast(parseColor(colors[text]), backdrop)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
