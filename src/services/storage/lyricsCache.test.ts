import { buildEntry, buildTrack } from '@test/builders';
import { createTestCache } from '@test/createTestCache';

describe('entries', () => {
  it.each([
    ['synced', buildEntry()],
    ['plain', buildEntry({ plainText: 'One\nTwo', origin: { kind: 'file', fileName: 'a.lrc' } })],
  ])('reads a %s entry back after a restart', async (_, entry) => {
    const { cache, storage, measureRows } = createTestCache();
    await cache.writeEntry(buildTrack(), entry);

    const storedEntry = await createTestCache(undefined, storage).cache.readEntry(entry.trackId);

    expect(storedEntry).toEqual({ ...entry, sizeBytes: measureRows() });
  });

  it("reads only the track's own rows on a hit", async () => {
    const { cache, storage, writeEntry } = createTestCache();
    await Promise.all([writeEntry('a'), writeEntry('b')]);
    storage.readKeys = [];

    await cache.readEntry('a');
    await cache.markEntryUsed('a', 1);

    expect(new Set(storage.readKeys)).toEqual(new Set(['summary:a', 'lyrics:a']));
  });

  it('keeps a manual match when an automatic result arrives', async () => {
    const { cache, writeEntry } = createTestCache();
    await writeEntry('a', { plainText: 'Picked', manualMatch: true });

    const returnedEntry = await writeEntry('a', { plainText: 'Automatic' });

    expect(returnedEntry.plainText).toBe('Picked');
    expect((await cache.readEntry('a'))?.plainText).toBe('Picked');
  });

  it('replaces a manual match with another', async () => {
    const { cache, writeEntry } = createTestCache();
    await writeEntry('a', { plainText: 'First', manualMatch: true });

    await writeEntry('a', { plainText: 'Second', manualMatch: true });

    expect((await cache.readEntry('a'))?.plainText).toBe('Second');
  });

  it('replaces a manual match whose lyrics row is corrupt', async () => {
    const { cache, storage, writeEntry } = createTestCache();
    await writeEntry('a', { manualMatch: true });
    storage.rows.set('lyrics:a', '{');

    await writeEntry('a', { plainText: 'Automatic' });

    expect((await cache.readEntry('a'))?.plainText).toBe('Automatic');
  });

  it('does not restore a deleted entry when it is marked as used', async () => {
    const { cache, writeEntry, listKeys } = createTestCache();
    await writeEntry('a');

    await Promise.all([cache.deleteEntry('a'), cache.markEntryUsed('a', 1)]);

    expect(listKeys()).toEqual([]);
  });

  it('notifies a listener of each change until it unsubscribes', async () => {
    const { cache, writeEntry } = createTestCache();
    const listener = jest.fn();
    const unsubscribe = cache.subscribe(listener);

    await writeEntry('a');
    await cache.deleteEntry('a');
    unsubscribe();
    await writeEntry('b');

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('translations', () => {
  it('reads a translation back for its own language only', async () => {
    const { cache, writeEntry, writeTranslation } = createTestCache();
    const entry = await writeEntry('a');

    await writeTranslation(entry, 'es');

    expect((await cache.readTranslation(entry, 'es'))?.lines).toEqual(['Línea']);
    expect(await cache.readTranslation(entry, 'fr')).toBeNull();
  });

  it('records the source language on the entry', async () => {
    const { cache, writeEntry, writeTranslation } = createTestCache();

    await writeTranslation(await writeEntry('a'));

    expect((await cache.readEntry('a'))?.language).toBe('en');
  });

  it('does not return a translation of other text', async () => {
    const { cache, writeEntry, writeTranslation } = createTestCache();
    const entry = await writeEntry('a');
    await writeTranslation(entry);

    expect(await cache.readTranslation({ ...entry, plainText: 'Other' }, 'es')).toBeNull();
  });

  it('ignores a translation of an entry that was replaced', async () => {
    const { writeEntry, writeTranslation, listKeys } = createTestCache();
    const replacedEntry = await writeEntry('a');
    await writeEntry('a', { id: 'new', plainText: 'Other' });

    await writeTranslation(replacedEntry);

    expect(listKeys()).toEqual(['lyrics:a', 'summary:a']);
  });

  it('keeps a translation when only the timing changes', async () => {
    const { cache, writeEntry, writeTranslation } = createTestCache();
    const writeAtTime = (timeMs: number) =>
      writeEntry('a', {
        id: `${timeMs}`,
        plainText: null,
        lines: [{ index: 0, timeMs, text: 'A' }],
      });
    await writeTranslation(await writeAtTime(1000));

    const retimedEntry = await writeAtTime(2000);

    expect(await cache.readTranslation(retimedEntry, 'es')).toMatchObject({ lyricsId: '2000' });
  });
});

describe('the size limit', () => {
  const LARGE = { plainText: 'x'.repeat(10_000) };
  const LIMIT_FOR_TWO = 25_000;

  it('is 50 MB by default', async () => {
    const { writeEntry, listTrackIds } = createTestCache();
    const plainText = 'x'.repeat(512 * 1024);

    for (let index = 0; index < 101; index += 1) await writeEntry(`t${index}`, { plainText });

    expect(await listTrackIds()).toHaveLength(99);
  });

  it('evicts the least recently used entry', async () => {
    const { cache, writeEntry, listTrackIds } = createTestCache(LIMIT_FOR_TWO);
    await writeEntry('a', { ...LARGE, lastUsedAt: 1 });
    await writeEntry('b', { ...LARGE, lastUsedAt: 2 });
    await cache.markEntryUsed('a', 3);

    await writeEntry('c', { ...LARGE, lastUsedAt: 4 });

    expect(await listTrackIds()).toEqual(['c', 'a']);
  });

  it('evicts a manual match last', async () => {
    const { writeEntry, listTrackIds } = createTestCache(LIMIT_FOR_TWO);
    await writeEntry('a', { ...LARGE, lastUsedAt: 1, manualMatch: true });
    await writeEntry('b', { ...LARGE, lastUsedAt: 2 });

    await writeEntry('c', { ...LARGE, lastUsedAt: 3 });

    expect(await listTrackIds()).toEqual(['c', 'a']);
  });
});
