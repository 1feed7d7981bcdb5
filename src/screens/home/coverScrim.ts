/**
 * The opacity of the card's colour over the blurred cover. `header` keeps `textPrimary` readable
 * over any cover, and `body` every other text colour.
 */
export const COVER_SCRIM_ALPHAS = {
  dark: { header: 0.64, body: 0.83, footer: 0.94 },
  light: { header: 0.72, body: 0.85, footer: 0.96 },
};

/** Where `header`, `body` and `footer` apply, as fractions of the card's height. */
export const COVER_SCRIM_LOCATIONS = [0, 0.32, 1];
