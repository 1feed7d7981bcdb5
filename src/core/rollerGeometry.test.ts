import fc from 'fast-check';
import { computeRowPlacement, computeThreeRowHeight, computeZoom } from './rollerGeometry';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

function buildLayout(heights: number[], viewportHeight = 268) {
  return { rowHeights: { ...heights }, lineHeight: 29, viewportHeight, zoom: 1 };
}

function placeRows(heights: number[], position: number, viewportHeight?: number) {
  const layout = buildLayout(heights, viewportHeight);
  return heights.map((_, index) => computeRowPlacement(layout, index, position));
}

/** Returns the top and bottom of each visible row. */
function listEdges(heights: number[], position: number, viewportHeight?: number) {
  return placeRows(heights, position, viewportHeight).flatMap((placement, index) => {
    if (placement === null) return [];
    const halfHeight = (heights[index] * placement.scale) / 2;
    return [{ top: placement.offset - halfHeight, bottom: placement.offset + halfHeight }];
  });
}

const anyHeights = fc.array(fc.integer({ min: 19, max: 400 }), { minLength: 7, maxLength: 7 });
const anyPosition = fc.double({ min: 0, max: 6, noNaN: true });
const anyViewportHeight = fc.integer({ min: 90, max: 800 });

describe('computeRowPlacement', () => {
  it('scales and dims the rows by their distance from the centre', () => {
    expect(placeRows([29, 29, 29, 29], 0)).toMatchObject([
      { scale: 1, opacity: 1 },
      { scale: 0.76, opacity: 0.62 },
      { scale: 0.66, opacity: 0.36 },
      null,
    ]);
  });

  it('shows five two-line rows in the default window', () => {
    const opacities = placeRows([58, 58, 58, 58, 58], 2).map((placement) => placement?.opacity);
    expect(opacities).toEqual([0.36, 0.62, 1, 0.62, 0.36]);
  });

  it('hides the outer rows when five do not fit', () => {
    const isVisible = placeRows([80, 80, 80, 80, 80], 2).map((placement) => placement !== null);
    expect(isVisible).toEqual([false, true, true, true, false]);
  });

  it('shows a row that fills the viewport before it reaches the centre', () => {
    expect(placeRows([200, 200], 0.7, 148)[1]?.opacity).toBeCloseTo(0.35);
  });

  it('hides a row until it is measured', () => {
    expect(computeRowPlacement(buildLayout([29]), 1, 0)).toBeNull();
  });

  it('keeps the gaps equal for any heights, at rest and in motion', () => {
    const property = fc.property(anyHeights, anyPosition, (heights, position) => {
      const edges = listEdges(heights, position, 1200);
      const gaps = edges.slice(1).map(({ top }, index) => top - edges[index].bottom);
      for (const gap of gaps) expect(gap).toBeCloseTo(gaps[0], 6);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('never shows a row that crosses the edge of the viewport', () => {
    const property = fc.property(
      anyHeights,
      anyPosition,
      anyViewportHeight,
      (heights, position, viewportHeight) => {
        for (const { top, bottom } of listEdges(heights, position, viewportHeight)) {
          expect(Math.max(-top, bottom)).toBeLessThan(viewportHeight / 2 + 1e-6);
        }
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('centres the active row at full opacity for any height', () => {
    const property = fc.property(anyHeights, anyViewportHeight, (heights, viewportHeight) => {
      expect(placeRows(heights, 3, viewportHeight)[3]).toMatchObject({ offset: 0, opacity: 1 });
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('computeZoom', () => {
  it.each([
    [29, 1],
    [58, 0.83],
    [200, 0.75],
  ])('fits three rows of %d dp into the smallest window at %d', (height, expectedZoom) => {
    const threeRowHeight = computeThreeRowHeight({ 0: height, 1: height, 2: height });
    expect(computeZoom(threeRowHeight, 148)).toBeCloseTo(expectedZoom);
  });
});
