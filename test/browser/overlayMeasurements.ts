import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export function getActiveRow(overlay: Locator): Locator {
  return overlay.getByTestId('lyric-line').and(overlay.locator('[aria-selected=true]'));
}

async function measureCenter(locator: Locator) {
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the vertical distance of `row` from the centre of the lyrics viewport. */
export async function measureCenterDistance(overlay: Locator, row = getActiveRow(overlay)) {
  const viewportCenter = await measureCenter(overlay.getByTestId('lyrics-viewport'));
  return Math.abs((await measureCenter(row)).y - viewportCenter.y);
}

export async function expectCentered(overlay: Locator, row?: Locator) {
  await expect.poll(() => measureCenterDistance(overlay, row)).toBeLessThanOrEqual(1);
}

export function pauseAt(page: Page, positionMs: number) {
  return page.evaluate(
    (changes) => {
      window.cueline.fakes.mediaSessions.updateSession('demo-player', changes);
    },
    { state: 'paused', positionMs } as const,
  );
}

/** Drags from the centre of `locator`, and leaves the button down. */
export async function startDrag(locator: Locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  const start = await measureCenter(locator);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: 10 });
}
