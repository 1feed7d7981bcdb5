import { expect, openScenario, test } from './fixtures';
import {
  expectCentered,
  getActiveRow,
  measureCenterDistance,
  pauseAt,
} from './overlayMeasurements';

// In list-2000-lines, line n starts at 500 (n + 1) ms.
for (const lineNumber of [1, 700, 2000]) {
  test(`centres line ${lineNumber} of 2,000 after a seek`, async ({ page, overlay }) => {
    await openScenario(page, 'list-2000-lines');
    await pauseAt(page, 500 * (lineNumber + 1));
    await expect(getActiveRow(overlay)).toHaveText(new RegExp(`^${lineNumber}\\. `));
    await expectCentered(overlay);
  });
}

test('centres the active line of a list that is barely taller than the window', async ({
  page,
  overlay,
}) => {
  await openScenario(page, 'list-bilingual');
  await pauseAt(page, 90_500);
  await expectCentered(overlay);
});

test('keeps the active line centred when translations are removed', async ({ page, overlay }) => {
  await openScenario(page, 'list-arabic');
  await pauseAt(page, 90_500);
  await expect(getActiveRow(overlay)).toContainText('Take me to the door');
  await overlay.getByRole('button', { name: 'Translate' }).click();
  await expect(getActiveRow(overlay)).not.toContainText('Take me to the door');
  await expectCentered(overlay);
});

test('mounts the rows that a long scroll reaches', async ({ page, overlay }) => {
  await openScenario(page, 'list-2000-lines');
  await expectCentered(overlay);
  await overlay.getByTestId('lyrics-viewport').hover();
  await page.mouse.wheel(0, -100_000);
  await expect(overlay.getByText(/^1\. /)).toBeInViewport();
});

test.describe('paused in the chorus', () => {
  test.beforeEach(async ({ page, overlay }) => {
    await openScenario(page, 'list');
    await pauseAt(page, 90_500);
    await expect(getActiveRow(overlay)).toHaveText('Little lights go drifting by');
    await expectCentered(overlay);
  });

  test('seeks to a tapped line and centres it', async ({ overlay }) => {
    await overlay.getByRole('button', { name: 'Climbs into the sky' }).first().click();
    await expect(getActiveRow(overlay)).toHaveText('Climbs into the sky');
    await expectCentered(overlay);
  });

  test('follows the song again after a manual scroll', async ({ page, overlay }) => {
    await overlay.getByTestId('lyrics-viewport').hover();
    await page.mouse.wheel(0, 300);
    await expect.poll(() => measureCenterDistance(overlay)).toBeGreaterThan(200);
    await expectCentered(overlay);
  });

  test('centres the active line above the offset sheet', async ({ overlay }) => {
    await overlay.getByRole('button', { name: 'Timing' }).click();
    await expect(overlay.getByRole('button', { name: 'Done' })).toBeVisible();
    await expectCentered(overlay);
  });
});
