import { expect, openScenario, test } from './fixtures';
import {
  expectCentered,
  getActiveRow,
  measureCenterDistance,
  pauseAt,
  startDrag,
} from './overlayMeasurements';

const CHORUS_POSITION_MS = 90_500;

for (const scenario of ['first-line', 'last-line', 'wrapped', 'japanese', 'crowded']) {
  test(`centres the active row in roller-${scenario}`, async ({ page, overlay }) => {
    await openScenario(page, `roller-${scenario}`);
    await expectCentered(overlay);
  });
}

test('shrinks an active row that is taller than the viewport', async ({ page, overlay }) => {
  await openScenario(page, 'roller-crowded');
  await pauseAt(page, 90_500);
  await expect(getActiveRow(overlay)).toContainText('your grandmother');
  await expect(getActiveRow(overlay)).toBeInViewport({ ratio: 0.999 });
});

test.describe('paused in the chorus', () => {
  test.beforeEach(async ({ page, overlay }) => {
    await openScenario(page, 'roller');
    await pauseAt(page, CHORUS_POSITION_MS);
    await expect(getActiveRow(overlay)).toHaveText('Little lights go drifting by');
    await expectCentered(overlay);
  });

  test('seeks to a tapped line and centres it', async ({ overlay }) => {
    await overlay.getByRole('button', { name: 'Climbs into the sky' }).click();
    await expect(getActiveRow(overlay)).toHaveText('Climbs into the sky');
    await expectCentered(overlay);
  });

  test('centres the target of a far seek', async ({ page, overlay }) => {
    await pauseAt(page, 22_500);
    await expect(getActiveRow(overlay)).toHaveText('Your coat across my shoulders');
    await expectCentered(overlay);
  });

  test('shows the time of the line that a drag brings to the centre', async ({ overlay }) => {
    await startDrag(getActiveRow(overlay), { y: -100 });
    await expect(overlay.getByRole('button', { name: 'Play from 1:38' })).toBeVisible();
  });

  test('does not seek when a drag ends on a line', async ({ page, overlay }) => {
    await startDrag(getActiveRow(overlay), { y: -100 });
    await page.mouse.up();
    expect(await page.evaluate(() => window.cueline.fakes.mediaSessions.seeks)).toEqual([]);
  });

  test('follows the song again after a drag', async ({ page, overlay }) => {
    await startDrag(getActiveRow(overlay), { y: -100 });
    await expect.poll(() => measureCenterDistance(overlay)).toBeGreaterThan(50);
    await page.mouse.up();
    await expectCentered(overlay);
  });
});

test('snaps to a line after a drag and holds it for 3 s', async ({ page, overlay }) => {
  await page.clock.install();
  await openScenario(page, 'roller');
  await pauseAt(page, CHORUS_POSITION_MS);
  await expectCentered(overlay);
  await startDrag(getActiveRow(overlay), { y: -100 });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.up();
  await page.clock.runFor(2900);

  const rows = await overlay
    .getByTestId('lyric-line')
    .and(overlay.locator('[aria-selected=false]'))
    .all();
  const distances = await Promise.all(rows.map((row) => measureCenterDistance(overlay, row)));
  expect(Math.min(...distances)).toBeLessThanOrEqual(1);
});
