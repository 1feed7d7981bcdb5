export const spacing = { xxs: 4, xs: 8, s: 12, m: 16, l: 20, xl: 24 };

export const radii = { tile: 10, input: 14, card: 20, overlay: 24, hero: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  overlayTouchTarget: 44,
  rowMinHeight: 60,
  titleBarHeight: 56,
  contentMaxWidth: 600,
};

export const opacities = { pressed: 0.72, disabled: 0.42 };

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typography;
