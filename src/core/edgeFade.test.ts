import { computeFadeStops } from './edgeFade';

const PANEL_ALPHAS = [0.1, 0.4, 0.85, 0.9, 0.99, 1];

function compositeAlpha(scrimAlpha: number, backgroundAlpha: number) {
  return scrimAlpha + backgroundAlpha * (1 - scrimAlpha);
}

it.each(PANEL_ALPHAS)('composites to the panel alpha %d at each stop', (panelAlpha) => {
  for (const { scrimAlpha, backgroundAlpha } of computeFadeStops(panelAlpha)) {
    expect(compositeAlpha(scrimAlpha, backgroundAlpha)).toBeCloseTo(panelAlpha, 6);
  }
});

it.each(PANEL_ALPHAS)('stays within 1/255 of the panel alpha %d between stops', (panelAlpha) => {
  const stops = computeFadeStops(panelAlpha);
  const errors = stops.slice(1).map((stop, index) => {
    const getMean = (key) => (stop[key] + stops[index][key]) / 2;
    return Math.abs(compositeAlpha(getMean('scrimAlpha'), getMean('backgroundAlpha')) - panelAlpha);
  });
  expect(Math.max(...errors)).toBeLessThan(1 / 255);
});

it.each(PANEL_ALPHAS)('fades the scrim from the panel alpha %d to 0', (panelAlpha) => {
  const stops = computeFadeStops(panelAlpha);
  expect([stops[0], stops[8]]).toMatchObject([
    { progress: expect.closeTo(0), scrimAlpha: expect.closeTo(panelAlpha) },
    { progress: 1, scrimAlpha: 0 },
  ]);
});
