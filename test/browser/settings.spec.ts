import type { Page } from '@playwright/test';
import { expect, openScenario, test } from './fixtures';

const THUMB_SIZE = 20;

/** Presses the slider's centre and moves to `fraction` of its range, without releasing it. */
async function dragSlider(page: Page, title: string, fraction: number) {
  const slider = page.getByRole('slider', { name: title });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  const targetX = x + THUMB_SIZE / 2 + (width - THUMB_SIZE) * fraction;
  await page.mouse.move(targetX, y + height / 2, { steps: 8 });
}

function readWriteCount(page: Page) {
  return page.evaluate(() => window.cueline.fakes.preferencesStorage.writeCount);
}

test.beforeEach(({ page }) => openScenario(page, 'settings'));

test('the preview follows the font size slider before it is released', async ({ page }) => {
  await dragSlider(page, 'Font size', 0.8);

  const previewLine = page.getByTestId('overlay-preview').getByText('Every word on cue').first();
  await expect(previewLine).toHaveCSS('font-size', '28px');
});

test('a drag writes the transparency once, on release', async ({ page, activity }) => {
  const initialWriteCount = await readWriteCount(page);

  await dragSlider(page, 'Transparency', 60 / 90);
  await expect(activity.getByText('60%')).toBeVisible();
  expect(await readWriteCount(page)).toBe(initialWriteCount);

  await page.mouse.up();
  await expect.poll(() => readWriteCount(page)).toBe(initialWriteCount + 1);
});

test('the offset slider stops at its limit', async ({ page, activity }) => {
  await dragSlider(page, 'Global offset', -0.05);
  await page.mouse.up();

  await expect(activity.getByText('−5000 ms · later')).toBeVisible();
});

test('the offset thumb is centred after a reset to zero', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Global offset' });

  await page.getByRole('button', { name: 'Reset Global offset' }).click();

  // The slider's children are the filled track, the thumb and the empty track.
  const readTrackImbalance = () =>
    slider.evaluate(({ children }) => Math.abs(children[0].clientWidth - children[2].clientWidth));
  await expect.poll(readTrackImbalance).toBeLessThanOrEqual(1);
});

test('a request for the lyrics source scrolls to its field', async ({ page, activity }) => {
  await openScenario(page, 'settings-source');

  await expect(activity.getByLabel('Address')).toBeInViewport();
});
