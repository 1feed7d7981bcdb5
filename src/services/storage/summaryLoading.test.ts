import { createTestCache } from '@test/createTestCache';

const ENTRY_COUNT = 1200;

/** Returns a cache that has not yet loaded the summaries of `t0` to `t1199`. */
async function restartWithManyEntries() {
  const { storage, writeEntry } = createTestCache();
  for (let index = 0; index < ENTRY_COUNT; index += 1) {
    await writeEntry(`t${index}`, { lastUsedAt: index });
  }
  storage.readKeys = [];
  return createTestCache(undefined, storage);
}

it('answers a hit after the batch in progress, ahead of the remaining ones', async () => {
  const { cache, storage } = await restartWithManyEntries();
  const listing = cache.listSummaries();
  while (storage.readKeys.length === 0) await Promise.resolve();

  await Promise.all([cache.readEntry('t1199'), listing]);

  expect(storage.readKeys.indexOf('lyrics:t1199')).toBe(501);
});

it('lists the changes that were made during the load', async () => {
  const { cache, writeEntry, listTrackIds } = await restartWithManyEntries();

  const [trackIds] = await Promise.all([
    listTrackIds(),
    cache.deleteEntry('t1199'),
    cache.markEntryUsed('t0', 2000),
    writeEntry('new', { lastUsedAt: 3000 }),
  ]);

  expect(trackIds.slice(0, 3)).toEqual(['new', 't0', 't1198']);
  expect(trackIds).toHaveLength(ENTRY_COUNT);
});

it('lists nothing when the cache is cleared during the load', async () => {
  const { cache, listTrackIds } = await restartWithManyEntries();

  const [trackIds] = await Promise.all([listTrackIds(), cache.deleteAllEntries()]);

  expect(trackIds).toEqual([]);
});

it('loads again after a failed load', async () => {
  const { storage, listTrackIds } = await restartWithManyEntries();
  storage.isReadFailing = true;
  await expect(listTrackIds()).rejects.toThrow('read failure');
  storage.isReadFailing = false;

  expect(await listTrackIds()).toHaveLength(ENTRY_COUNT);
});

it('lists only readable entries after an interrupted clear', async () => {
  const { cache, storage, listTrackIds } = await restartWithManyEntries();
  await listTrackIds();
  storage.failingWriteIndex = storage.writeCount + 1;

  await expect(cache.deleteAllEntries()).rejects.toThrow('storage failure');

  const entries = await Promise.all((await listTrackIds()).map(cache.readEntry));
  expect(entries.map((entry) => entry?.plainText)).toEqual(Array(700).fill('Line'));
});
