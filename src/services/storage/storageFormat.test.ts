import fc from 'fast-check';
import { createDefaultSettings } from '@/core/settings';
import { createFakeStorage } from '@dev/fakeStorage';
import { buildEntry } from '@test/builders';
import { createTestCache } from '@test/createTestCache';
import fixture from '@test/fixtures/storageFormat1.json';
import { createPreferences } from './preferences';

const DEFAULTS = createDefaultSettings({ targetLang: 'en', lyricsBaseUrl: '' });
const SYNCED_ID = '1111111111111111';
const PLAIN_ID = '2222222222222222';

function openFixture() {
  const cacheStorage = createFakeStorage();
  const preferencesStorage = createFakeStorage();
  cacheStorage.rows = new Map(Object.entries(fixture['cueline-cache']));
  preferencesStorage.rows = new Map(Object.entries(fixture['cueline-preferences']));
  return {
    ...createTestCache(undefined, cacheStorage),
    preferencesStorage,
    preferences: createPreferences(preferencesStorage),
  };
}

describe('storage format 1', () => {
  it('opens the summaries', async () => {
    expect(await openFixture().cache.listSummaries()).toMatchObject([
      { track: { title: 'Faroles (En Vivo)' }, synced: false, manualMatch: true },
      { track: { title: 'Paper Lanterns' }, synced: true, manualMatch: false },
    ]);
  });

  it('opens a synced entry', async () => {
    expect(await openFixture().cache.readEntry(SYNCED_ID)).toMatchObject({
      lines: [
        { index: 0, timeMs: 12_500, text: 'We slipped out after dark' },
        { index: 1, timeMs: 16_000, text: '' },
      ],
      language: 'en',
      origin: { kind: 'provider', baseUrl: 'https://lyrics.example.org', resultId: 'r1' },
    });
  });

  it('opens a plain entry', async () => {
    expect(await openFixture().cache.readEntry(PLAIN_ID)).toMatchObject({
      plainText: 'Una luz en el río\nY nadie más',
      origin: { kind: 'file', fileName: 'faroles.txt' },
    });
  });

  it('opens a translation', async () => {
    const { cache } = openFixture();

    const translation = await cache.readTranslation((await cache.readEntry(SYNCED_ID))!, 'es');

    expect(translation?.lines).toEqual(['Salimos a la noche oscura', '']);
  });

  it('opens the settings', async () => {
    expect(await openFixture().preferences.readSettings(DEFAULTS)).toMatchObject({
      fontSize: 28,
      transparency: 60,
      theme: 'dark',
      mode: 'roller',
      targetLang: 'es',
      globalOffsetMs: -300,
      autoShow: true,
      overlayX: 12,
      overlayY: 140,
      overlayW: 320,
      overlayH: 280,
      lyricsBaseUrl: 'https://lyrics.example.org',
      isWifiRequiredForDownload: true,
      isTranslationEnabled: true,
    });
  });

  it('opens an offset', async () => {
    expect(await openFixture().preferences.readTrackOffset(SYNCED_ID)).toBe(1000);
  });

  it('opens the entitlement', async () => {
    expect(await openFixture().preferences.readEntitlement()).toEqual({
      rollerUnlocked: true,
      verifiedAt: 1_790_000_000_000,
      hasOpenedPremium: true,
    });
  });
});

describe('a corrupt row', () => {
  const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

  /** A key, with any text, any JSON, or its valid row with one field replaced by any JSON. */
  function generateCorruptRow(rows: Record<string, string>, isIncluded: (key: string) => boolean) {
    return fc.constantFrom(...Object.keys(rows).filter(isIncluded)).chain((key) => {
      const validRow = JSON.parse(rows[key]!);
      const rowWithInvalidField = fc
        .tuple(fc.constantFrom('unknownField', ...Object.keys(validRow)), fc.jsonValue())
        .map(([name, value]) => JSON.stringify({ ...validRow, [name]: value }));
      return fc.tuple(fc.constant(key), fc.oneof(fc.string(), fc.json(), rowWithInvalidField));
    });
  }

  it('in the cache never throws and never affects another entry', () => {
    const corruptRow = generateCorruptRow(fixture['cueline-cache'], (key) =>
      key.includes(SYNCED_ID),
    );
    const property = fc.asyncProperty(corruptRow, async ([key, json]) => {
      const { cache, storage, writeEntry, listTrackIds } = openFixture();
      const otherEntry = await cache.readEntry(PLAIN_ID);
      storage.rows.set(key, json);

      const entry = (await cache.readEntry(SYNCED_ID)) ?? buildEntry({ trackId: SYNCED_ID });
      await cache.readTranslation(entry, 'es');
      await cache.markEntryUsed(SYNCED_ID, 1);
      await writeEntry('new');
      await cache.deleteEntry(SYNCED_ID);

      expect(await listTrackIds()).toEqual([PLAIN_ID, 'new']);
      expect(await cache.readEntry(PLAIN_ID)).toEqual(otherEntry);
    });
    return fc.assert(property, RUN_OPTIONS);
  });

  it('in the preferences never throws and never affects another row', () => {
    const corruptRow = generateCorruptRow(
      fixture['cueline-preferences'],
      (key) => key !== 'setting:fontSize',
    );
    const property = fc.asyncProperty(corruptRow, async ([key, json]) => {
      const { preferences, preferencesStorage } = openFixture();
      preferencesStorage.rows.set(key, json);

      await preferences.readEntitlement();
      await preferences.readTrackOffset(SYNCED_ID);

      expect((await preferences.readSettings(DEFAULTS)).fontSize).toBe(28);
    });
    return fc.assert(property, RUN_OPTIONS);
  });

  it("in a summary has its entry's rows removed by the next write", async () => {
    const { storage, writeEntry, listKeys } = openFixture();
    storage.rows.set(`summary:${SYNCED_ID}`, '{');

    await writeEntry('new');

    expect(listKeys().filter((key) => key.includes(SYNCED_ID))).toEqual([]);
  });
});
