import type { Page } from '@playwright/test';

// With a cold cache, Vite bundles the dependencies during the first page load.
export const PAGE_LOAD_TIMEOUT_MS = 180_000;

/** Opens the preview with `query` and waits until its scenario has been played. */
export async function openPreview(page: Page, query: Record<string, string> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams(query).toString()}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await waitForPreview(page);
}

export async function waitForPreview(page: Page): Promise<void> {
  await page.evaluate(async () => {
    if (!('previewReady' in (window as object))) throw new Error('dev/main.tsx did not run.');
    await window.previewReady;
    await document.fonts.ready;
  });
}

/** Returns an array that receives the page's warnings, errors and uncaught exceptions. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(message.text());
  });
  page.on('pageerror', (error) => problems.push(error.message));
  return problems;
}
