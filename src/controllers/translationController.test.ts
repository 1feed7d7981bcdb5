import type { Fakes } from '@dev/createFakes';
import { buildResult, buildSession } from '@test/builders';
import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime, restartTestApp, type TestApp } from '@test/startTestApp';

const OTHER_SONG = { title: 'Other', artist: 'Group' };

function buildLines(...texts: string[]) {
  return texts.map((text, index) => ({ timeMs: index * 10_000, text }));
}

function getTranslation({ app }: TestApp) {
  return app.stores.translation.getState().translation;
}

/** Shows the overlay with the lyrics loaded, Spanish as the target and translation off. */
async function startWithResult(result = buildResult({ lines: buildLines('One', 'Two') })) {
  const testApp = await startWithOverlay(
    {},
    {
      settings: { targetLang: 'es' },
      results: [result, buildResult({ ...OTHER_SONG, id: 'r2', lines: buildLines('Three') })],
    },
  );
  await advanceTime(1000);
  return testApp;
}

async function toggleTranslation({ app }: TestApp) {
  app.controllers.translation.toggleTranslation();
  await advanceTime();
}

async function playOtherSong(fakes: Fakes) {
  fakes.mediaSessions.putSession(buildSession(OTHER_SONG));
  await advanceTime(1000);
}

describe('translating', () => {
  it('sends each distinct, non-empty line once', async () => {
    const testApp = await startWithResult(
      buildResult({ lines: buildLines('One', '', 'Two', 'One') }),
    );
    await toggleTranslation(testApp);
    expect(testApp.fakes.translator.translations).toEqual([
      { lines: ['One', 'Two'], source: 'en', target: 'es' },
    ]);
  });

  it('translates plain lyrics line by line', async () => {
    const testApp = await startWithResult(buildResult({ plainText: 'One\n\nTwo' }));
    await toggleTranslation(testApp);
    expect(getTranslation(testApp)).toEqual({
      status: 'ready',
      lines: ['[es] One', '', '[es] Two'],
    });
  });

  it('downloads both the source and the target model', async () => {
    const testApp = await startWithResult();
    testApp.fakes.translator.identifiedLanguage = 'fr';
    await toggleTranslation(testApp);
    const languages = testApp.fakes.translator.downloads.map(({ language }) => language);
    expect(languages).toEqual(['fr', 'es']);
  });

  it.each([
    ['es', 'same-language'],
    ['und', 'unsupported-language'],
    ['ja-Latn', 'unsupported-language'],
  ])('reports lyrics in %s as %s without a download', async (identifiedLanguage, status) => {
    const testApp = await startWithResult();
    testApp.fakes.translator.identifiedLanguage = identifiedLanguage;
    await toggleTranslation(testApp);
    expect(getTranslation(testApp)).toEqual({ status });
    expect(testApp.fakes.translator.downloads).toEqual([]);
  });

  it('does no work while the overlay is hidden', async () => {
    const testApp = await startWithResult();
    testApp.app.controllers.overlay.closeOverlay();
    await toggleTranslation(testApp);
    expect(testApp.fakes.translator).toMatchObject({ downloads: [], translations: [] });
  });

  it('defers its work until the screen is on', async () => {
    const testApp = await startWithResult();
    testApp.fakes.device.setState({ isScreenOn: false });
    await toggleTranslation(testApp);
    expect(testApp.fakes.translator.downloads).toEqual([]);

    testApp.fakes.device.setState({ isScreenOn: true });
    await advanceTime();
    expect(getTranslation(testApp).status).toBe('ready');
  });
});

describe('failures', () => {
  const FAILURES = ['isDownloadFailing', 'isTranslationFailing'] as const;

  async function translateWithFailure(failure) {
    const testApp = await startWithResult();
    testApp.fakes.translator[failure] = true;
    await toggleTranslation(testApp);
    return testApp;
  }

  it.each(FAILURES)('is unavailable while %s', async (failure) => {
    expect(getTranslation(await translateWithFailure(failure)).status).toBe('unavailable');
  });

  it.each(FAILURES)('recovers on a retry after %s', async (failure) => {
    const testApp = await translateWithFailure(failure);
    testApp.fakes.translator[failure] = false;
    testApp.app.controllers.translation.retryTranslation();
    await advanceTime();
    expect(getTranslation(testApp).status).toBe('ready');
  });

  it('translates when a download succeeds after its timeout', async () => {
    const testApp = await startWithResult();
    testApp.fakes.translator.downloadGate.hold();
    await toggleTranslation(testApp);
    await advanceTime(120_000);
    expect(getTranslation(testApp).status).toBe('unavailable');

    testApp.fakes.translator.downloadGate.release();
    await advanceTime();
    expect(getTranslation(testApp).status).toBe('ready');
  });

  it('starts no deferred download after the overlay is closed', async () => {
    const testApp = await startWithResult();
    testApp.fakes.device.setNetwork('other');
    testApp.app.controllers.settings.saveSettings({ isWifiRequiredForDownload: true });
    await toggleTranslation(testApp);
    expect(getTranslation(testApp).status).toBe('waiting-for-wifi');

    testApp.app.controllers.overlay.closeOverlay();
    testApp.fakes.device.setNetwork('wifi');
    await advanceTime();
    expect(testApp.fakes.translator.downloads).toEqual([]);
  });

  it.each(['isReadFailing', 'isWriteFailing'] as const)(
    'shows the translation when the cache %s',
    async (failure) => {
      const testApp = await startWithResult();
      testApp.fakes.cacheStorage[failure] = true;
      await toggleTranslation(testApp);
      expect(getTranslation(testApp)).toEqual({ status: 'ready', lines: ['[es] One', '[es] Two'] });
    },
  );
});

describe('stale results', () => {
  it('resets synchronously when the target language changes', async () => {
    const testApp = await startWithResult();
    await toggleTranslation(testApp);
    testApp.app.controllers.settings.saveSettings({ targetLang: 'de' });
    expect(getTranslation(testApp)).toEqual({ status: 'inactive' });
  });

  it('ignores a result for the previous track that arrives last', async () => {
    const testApp = await startWithResult();
    const { translationGate } = testApp.fakes.translator;
    translationGate.hold();
    await toggleTranslation(testApp);
    await playOtherSong(testApp.fakes);

    translationGate.releaseAt(1);
    await advanceTime();
    translationGate.releaseAt(0);
    await advanceTime();
    expect(getTranslation(testApp)).toEqual({ status: 'ready', lines: ['[es] Three'] });
  });
});

describe('cache', () => {
  it('translates once for each target language', async () => {
    const testApp = await startWithResult();
    await toggleTranslation(testApp);
    for (const targetLang of ['de', 'es']) {
      testApp.app.controllers.settings.saveSettings({ targetLang });
      await advanceTime();
    }
    expect(testApp.fakes.translator.translations.map(({ target }) => target)).toEqual(['es', 'de']);
  });

  it('serves a translation offline after a restart, without a model', async () => {
    const testApp = await startWithResult();
    await toggleTranslation(testApp);
    testApp.fakes.translator.downloadedModels.delete('es');

    const restartedApp = await restartTestApp(testApp.fakes, { network: 'none' });
    restartedApp.app.controllers.overlay.showOverlay();
    await advanceTime();
    expect(getTranslation(restartedApp)).toEqual({
      status: 'ready',
      lines: ['[es] One', '[es] Two'],
    });
  });
});
