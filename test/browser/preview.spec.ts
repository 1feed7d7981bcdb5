import type { Locator, Page } from '@playwright/test';
import { openPreview, waitForPreview } from '../../scripts/previewPage';
import { expect, openScenario, test } from './fixtures';
import { getActiveRow, startDrag } from './overlayMeasurements';

const SCREEN = { width: 390, bottomInsetEdge: 820 };

async function seekPlayer(page: Page, positionMs: number) {
  await page.getByRole('slider', { name: 'Player position' }).fill(String(positionMs));
}

/** Opens the default preview with the overlay over the player, paused at 1:31. */
async function openOverlayOverPlayer(page: Page) {
  await openPreview(page);
  await page.getByRole('switch', { name: 'Floating lyrics' }).click();
  await page.getByRole('button', { name: 'Switch apps' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await seekPlayer(page, 91_000);
  await expect(getActiveRow(page.getByTestId('overlay'))).toHaveText(
    'Little lights go drifting by',
  );
}

async function dragBy(page: Page, handle: Locator, deltaX: number, deltaY: number) {
  await startDrag(handle, { x: deltaX, y: deltaY });
  await page.mouse.up();
}

async function reloadPreview(page: Page) {
  await page.reload();
  await waitForPreview(page);
}

test('opens on Home with a song playing and no overlay', async ({ page, activity, overlay }) => {
  await openPreview(page);

  await expect(activity.getByText('Northbound Atlas')).toBeVisible();
  await expect(activity.getByText('Playing in Demo Player')).toBeVisible();
  await expect(overlay).toBeHidden();
});

test('the overlay advances with the demo player', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);
  await seekPlayer(page, 181_000);
  await expect(getActiveRow(overlay)).toHaveText('Little lights go drifting by');

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(getActiveRow(overlay)).toHaveText('Going home, going home');
});

test('the overlay follows a song change', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);

  await page.getByRole('button', { name: 'Next song' }).click();

  await expect(overlay.getByRole('heading')).toHaveText('Faroles');
  await expect(overlay.getByText('Con la luz del portal encendida')).toBeVisible();
});

test('a tap on a line seeks the demo player', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);

  await overlay.getByText('Climbs into the sky').first().click();

  await expect(page.getByRole('slider', { name: 'Player position' })).toHaveValue('98000');
  await expect(getActiveRow(overlay)).toHaveText('Climbs into the sky');
});

test('an offset moves the highlight', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);
  await seekPlayer(page, 93_700);

  await overlay.getByRole('button', { name: 'Timing' }).click();
  await overlay.getByRole('button', { name: '+500 ms' }).click();

  await expect(getActiveRow(overlay)).toHaveText('Every word we do not need');
});

test('a reload keeps the offset', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);
  await overlay.getByRole('button', { name: 'Timing' }).click();
  await overlay.getByRole('button', { name: '+500 ms' }).click();

  await reloadPreview(page);
  await page.getByRole('switch', { name: 'Floating lyrics' }).click();

  await expect(overlay.getByRole('button', { name: 'Timing, +0.5 s' })).toBeVisible();
});

test('a scenario ignores the saved data', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);
  await dragBy(page, overlay.getByRole('heading'), 0, 100);

  await openScenario(page, 'default');
  await page.getByRole('switch', { name: 'Floating lyrics' }).click();

  expect(await overlay.boundingBox()).toMatchObject({ y: 106 });
});

test('a dragged window stays inside the system bars', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);

  await dragBy(page, overlay.getByRole('heading'), 200, 600);

  expect(await overlay.boundingBox()).toMatchObject({
    x: SCREEN.width - 360,
    y: SCREEN.bottomInsetEdge - 360,
  });
});

test('a resized window stops at the minimum size', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);

  await dragBy(page, overlay.getByLabel('Drag to resize'), -200, -300);

  expect(await overlay.boundingBox()).toMatchObject({ width: 300, height: 240 });
});

test('a locked window passes a tap to the player below', async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);
  await dragBy(page, overlay.getByRole('heading'), 0, 600);
  await overlay.getByRole('button', { name: 'Lock' }).click();

  await page.getByRole('button', { name: 'Next song' }).click();

  await expect(page.getByRole('heading', { name: 'Faroles' })).toBeVisible();
});

test("the notification's Hide action closes the overlay", async ({ page, overlay }) => {
  await openOverlayOverPlayer(page);

  await page.getByRole('button', { name: 'Preview controls' }).click();
  await page.getByRole('button', { name: 'Hide' }).click();

  await expect(overlay).toBeHidden();
});

test('a permission can be granted on the stand-in settings page', async ({ page, activity }) => {
  await openScenario(page, 'fresh-install');

  await activity.getByRole('button', { name: 'Grant' }).first().click();
  await page.getByRole('checkbox', { name: 'Allow' }).check();
  await page.getByRole('button', { name: 'Back to Cueline' }).click();

  await expect(activity.getByText('Granted', { exact: true })).toBeVisible();
});

test('an unknown scenario lists the known ones', async ({ page }) => {
  await openScenario(page, 'unknown');

  await expect(page.getByRole('heading')).toHaveText('There is no scenario “unknown”');
  await expect(page.getByRole('link', { name: 'default', exact: true })).toBeVisible();
});
