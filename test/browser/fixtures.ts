import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { collectConsoleProblems, openPreview } from '../../scripts/previewPage';

export { expect };

interface Fixtures {
  /** The app's own screens. */
  activity: Locator;
  overlay: Locator;
  /** Fails a test whose page logs a warning or an error. */
  consoleCheck: void;
}

/** `page.evaluate(() => window.cueline.fakes...)` reaches the fakes, and `.app` the stores. */
export const test = baseTest.extend<Fixtures>({
  activity: ({ page }, use) => use(page.getByTestId('activity')),
  overlay: ({ page }, use) => use(page.getByTestId('overlay-window')),
  consoleCheck: [
    async ({ page }, use) => {
      const problems = collectConsoleProblems(page);
      await use();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export function openScenario(page: Page, scenario: string, theme = 'dark'): Promise<void> {
  return openPreview(page, { scenario, theme });
}
