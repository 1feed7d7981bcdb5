import { parseArgs } from 'node:util';
import { chromium, type Browser, type BrowserContext, type ViewportSize } from '@playwright/test';
import { createLaunchOptions, PHONE_VIEWPORT } from './chromium';
import { collectConsoleProblems, openPreview } from './previewPage';

const OUTPUT_DIRECTORY = 'build/screenshots';
const THEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 700;

function parseViewport(text: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(text);
  if (!match) throw new Error(`--viewport must be WIDTHxHEIGHT, such as 320x640; got "${text}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

async function selectScenarios(context: BrowserContext, prefixes: string[]): Promise<string[]> {
  const page = await context.newPage();
  const problems = collectConsoleProblems(page);
  await openPreview(page, { scenario: '' }).catch((cause: unknown) => {
    throw new Error(`The preview did not load.\n${problems.join('\n')}`, { cause });
  });
  await page.getByRole('heading').waitFor();
  const names = await page.getByRole('link').allTextContents();
  await page.close();

  const unknownPrefix = prefixes.find((prefix) => !names.some((name) => name.startsWith(prefix)));
  if (unknownPrefix !== undefined) {
    throw new Error(`No scenario starts with "${unknownPrefix}". Known: ${names.join(', ')}.`);
  }
  if (prefixes.length === 0) return names;
  return names.filter((name) => prefixes.some((prefix) => name.startsWith(prefix)));
}

/** Saves the picture even when the scenario fails, and returns the problems. */
async function captureScenario(
  context: BrowserContext,
  query: { scenario: string; theme: string },
  path: string,
): Promise<string[]> {
  const page = await context.newPage();
  const problems = collectConsoleProblems(page);
  await openPreview(page, query).catch((error: unknown) => problems.push(String(error)));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path, style: '.controls-toggle { display: none !important }' });
  await page.close();
  return problems;
}

async function captureScreenshots(browser: Browser, baseURL: string | undefined): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { viewport: { type: 'string' } },
  });
  const viewport = values.viewport ? parseViewport(values.viewport) : PHONE_VIEWPORT;
  const suffix = values.viewport ? `-${values.viewport}` : '';
  const contextOptions = { baseURL, viewport, deviceScaleFactor: 2 };
  const scenarios = await selectScenarios(await browser.newContext(contextOptions), positionals);

  await Promise.all(
    THEMES.map(async (theme) => {
      // Pages of one context share a window, and capturing two of them at once corrupts a picture.
      const context = await browser.newContext(contextOptions);
      for (const scenario of scenarios) {
        const path = `${OUTPUT_DIRECTORY}/${scenario}-${theme}${suffix}.png`;
        const problems = await captureScenario(context, { scenario, theme }, path);
        console.log([path, ...new Set(problems)].join('\n  problem: '));
        if (problems.length > 0) process.exitCode = 1;
      }
    }),
  );
}

async function main(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({ logLevel: 'warn', server: { port: 0, watch: null } });
  await server.listen();
  const browser = await chromium.launch(createLaunchOptions());
  try {
    await captureScreenshots(browser, server.resolvedUrls?.local[0]);
  } finally {
    await browser.close();
    await server.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
