import type { Page } from '@playwright/test';
import { expect, openScenario, test } from './fixtures';
import { expectCentered, startDrag } from './overlayMeasurements';

function readSettings(page: Page) {
  return page.evaluate(() => window.cueline.app.stores.settings.getState());
}

test('moves the window by its header', async ({ page, overlay }) => {
  await openScenario(page, 'list');
  await startDrag(overlay.getByRole('heading'), { y: 150 });
  await page.mouse.up();
  expect(await readSettings(page)).toMatchObject({ overlayY: 216 });
});

test('moves the minimized pill without expanding it', async ({ page, overlay }) => {
  await openScenario(page, 'overlay-minimized');
  const start = await overlay.boundingBox();
  await startDrag(overlay, { y: 150 });
  await page.mouse.up();
  expect(await overlay.boundingBox()).toEqual({ ...start, y: start.y + 150 });
});

test('resizes the window by its handle', async ({ page, overlay }) => {
  await openScenario(page, 'list');
  await startDrag(overlay.getByLabel('Drag to resize'), { x: -40, y: 100 });
  await page.mouse.up();
  expect(await readSettings(page)).toMatchObject({ overlayW: 320, overlayH: 460 });
});

for (const scenario of ['list', 'roller']) {
  test(`keeps the ${scenario} centred through a resize`, async ({ page, overlay }) => {
    await openScenario(page, scenario);
    await startDrag(overlay.getByLabel('Drag to resize'), { x: -60, y: -120 });
    await page.mouse.up();
    await expectCentered(overlay);
  });
}
