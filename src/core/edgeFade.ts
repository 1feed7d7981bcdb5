const STEP_COUNT = 8;

interface FadeStop {
  /** 0 at the clip edge of the lyrics, 1 where the fade ends. */
  progress: number;
  scrimAlpha: number;
  backgroundAlpha: number;
}

/**
 * Returns the stops of a scrim and of the background under it, which composite to `panelAlpha`
 * everywhere, so that the scrim dims the lyrics without showing as a band.
 */
export function computeFadeStops(panelAlpha: number): FadeStop[] {
  const isOpaque = panelAlpha === 1;
  return Array.from({ length: STEP_COUNT + 1 }, (_, step) => {
    const strength = 1 - step / STEP_COUNT;
    // Equal ratios of transmittance keep the composite constant between two stops as well.
    const scrimAlpha = isOpaque ? strength ** 2 : 1 - (1 - panelAlpha) ** strength;
    return {
      progress: 1 - Math.sqrt(Math.min(1, scrimAlpha / panelAlpha)),
      scrimAlpha,
      backgroundAlpha: isOpaque ? 1 : (panelAlpha - scrimAlpha) / (1 - scrimAlpha),
    };
  });
}
