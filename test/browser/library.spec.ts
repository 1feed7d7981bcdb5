import type { Locator, Page } from '@playwright/test';
import { expect, openScenario, test } from './fixtures';
import { startDrag } from './overlayMeasurements';

function getSongRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

function getDeleteButton(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `Delete ${title}` });
}

async function swipeRow(page: Page, title: string, distance: number): Promise<void> {
  await startDrag(getSongRow(page, title), { x: distance });
  await page.mouse.up();
}

test('a swipe reveals Delete, which removes that song', async ({ page }) => {
  await openScenario(page, 'library');

  await swipeRow(page, 'Faroles', -120);
  await getDeleteButton(page, 'Faroles').click();

  await expect(page.getByText('23 songs', { exact: true })).toBeVisible();
  await expect(getSongRow(page, 'Faroles')).toHaveCount(0);
});

test('a swipe back hides Delete', async ({ page }) => {
  await openScenario(page, 'library');
  await swipeRow(page, 'Faroles', -120);
  await getDeleteButton(page, 'Faroles').click({ trial: true });

  await swipeRow(page, 'Faroles', 120);

  await expect(getDeleteButton(page, 'Faroles')).toHaveCount(0);
  await expect(getSongRow(page, 'Faroles')).toBeVisible();
});

test('a swipe closes the row that was open', async ({ page }) => {
  await openScenario(page, 'library');
  await swipeRow(page, 'Faroles', -120);

  await swipeRow(page, 'Glasshouse', -120);

  await expect(page.getByRole('button', { name: /^Delete / })).toHaveCount(1);
  await expect(getDeleteButton(page, 'Glasshouse')).toBeVisible();
});

test('a tap opens the lyrics', async ({ page }) => {
  await openScenario(page, 'library');

  await getSongRow(page, 'Glasshouse').click();

  await expect(page.getByText('Rain on the roof like applause')).toBeVisible();
});

test('the search field keeps the focus while the results change', async ({ page }) => {
  await openScenario(page, 'library');
  await page.getByLabel('Search title or artist').fill('volcano');
  await expect(page.getByText('No matching songs')).toBeVisible();

  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('maree');

  await expect(page.getByRole('button', { name: /last used/ })).toHaveText([/Marée Haute/]);
});

test('a search in a short window moves the field up and keeps its focus', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openScenario(page, 'library');
  const searchField = page.getByLabel('Search title or artist');

  await searchField.pressSequentially('glass');

  await expect(page.getByLabel('Storage used')).toHaveCount(0);
  await expect(searchField).toHaveValue('glass');
});
