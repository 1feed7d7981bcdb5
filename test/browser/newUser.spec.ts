import type { Locator, Page } from '@playwright/test';
import { expect, openScenario, test } from './fixtures';
import { expectCentered, getActiveRow, pauseAt } from './overlayMeasurements';

async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', { name }).first().click();
}

async function grantNextPermission(page: Page) {
  await pressButton(page, /^Grant/);
  await page.getByRole('checkbox', { name: 'Allow' }).check();
  await pressButton(page, 'Back to Cueline');
}

async function playSongInPlayer(page: Page) {
  await pressButton(page, 'Preview controls');
  await page.getByRole('combobox', { name: /^Song/ }).selectOption('Paper Lanterns');
  await pressButton(page, 'Preview controls');
  await pressButton(page, 'Switch apps');
}

test('a new user gets from a fresh install to the roller', async ({ page, activity, overlay }) => {
  await openScenario(page, 'fresh-install');
  await grantNextPermission(page);
  await grantNextPermission(page);
  await activity.getByRole('switch', { name: 'Floating lyrics' }).click();
  await playSongInPlayer(page);

  await pressButton(overlay, 'Set a source');
  await activity.getByRole('textbox', { name: 'Address' }).click();
  await page.keyboard.type('lyrics.example.org');
  await pressButton(page, 'Switch apps');

  await pressButton(overlay, 'Switch to roller');
  await pressButton(activity, 'Buy for $2.99');
  await pressButton(activity, 'Show the roller');
  await pauseAt(page, 91_000);

  await expect(overlay.getByRole('button', { name: 'Switch to list' })).toBeVisible();
  await expect(getActiveRow(overlay)).toHaveText('Little lights go drifting by');
  await expectCentered(overlay);
});

for (const [buttonName, controlName] of [
  ['Settings', 'Font size'],
  ['Settings', 'Transparency'],
  ['Library', 'Search title or artist'],
  ['Wrong lyrics?', 'Title'],
] as const) {
  test(`the overlay does not cover ${controlName}`, async ({ page, activity, overlay }) => {
    await openScenario(page, 'home-overlay-expanded');

    await pressButton(activity, buttonName);

    const control = activity.getByLabel(new RegExp(`^${controlName}`));
    await expect
      .poll(async () => {
        const overlayBox = (await overlay.boundingBox())!;
        return (await control.boundingBox())!.y - (overlayBox.y + overlayBox.height);
      })
      .toBeGreaterThanOrEqual(0);
  });
}
