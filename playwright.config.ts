import { defineConfig } from '@playwright/test';
import { createLaunchOptions, PHONE_VIEWPORT } from './scripts/chromium';
import { PAGE_LOAD_TIMEOUT_MS } from './scripts/previewPage';

const port = Number(process.env.PREVIEW_PORT ?? 5174);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  workers: 1,
  reporter: 'list',
  timeout: PAGE_LOAD_TIMEOUT_MS + 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    // Without --force, a dependency that the cache lacks reloads the page during the first test.
    command: `npm run dev -- --port ${port} --strictPort --force`,
    url: `http://127.0.0.1:${port}`,
    timeout: PAGE_LOAD_TIMEOUT_MS,
  },
});
