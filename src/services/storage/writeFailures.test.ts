import { createTestCache, type TestCache } from '@test/createTestCache';

const LIMIT_FOR_THREE = 35_000;
const createText = (character: string) => character.repeat(10_000);

async function translateEntry(subject: TestCache, trackId: string) {
  const entry = await subject.cache.readEntry(trackId);
  if (entry) await subject.writeTranslation(entry);
}

const STEPS: ((subject: TestCache) => Promise<unknown>)[] = [
  (subject) => subject.writeEntry('a', { plainText: createText('a'), lastUsedAt: 1 }),
  (subject) => subject.writeEntry('b', { plainText: createText('b'), lastUsedAt: 2 }),
  (subject) => subject.writeEntry('c', { plainText: createText('c'), lastUsedAt: 3 }),
  (subject) => translateEntry(subject, 'a'),
  (subject) => translateEntry(subject, 'b'),
  (subject) => subject.cache.markEntryUsed('a', 4),
  (subject) => subject.writeEntry('d', { plainText: createText('d'), lastUsedAt: 5 }),
  (subject) => subject.writeEntry('a', { id: 'new', plainText: 'New', lastUsedAt: 6 }),
  (subject) => subject.cache.deleteEntry('c'),
  (subject) => subject.cache.deleteAllEntries(),
];
const WRITE_COUNT = 13;
const WRITE_INDEXES = Array.from({ length: WRITE_COUNT }, (_, index) => index);

/** Reads every entry and its translation as a new process would. */
async function readContents({ storage }: TestCache) {
  const { cache, listTrackIds } = createTestCache(LIMIT_FOR_THREE, storage);
  const contents: Record<string, unknown> = {};
  for (const trackId of await listTrackIds()) {
    const entry = await cache.readEntry(trackId);
    if (entry === null) throw new Error(`The listed entry ${trackId} is unreadable.`);
    contents[trackId] = [entry, await cache.readTranslation(entry, 'es')];
  }
  return contents;
}

/** Returns the contents before and after the step in which the write failed. */
async function runUntilFailure(failingWriteIndex: number) {
  const subject = createTestCache(LIMIT_FOR_THREE);
  const reference = createTestCache(LIMIT_FOR_THREE);
  subject.storage.failingWriteIndex = failingWriteIndex;
  for (const runStep of STEPS) {
    const before = await readContents(reference);
    await runStep(reference);
    const hasFailed = await runStep(subject).then(
      () => false,
      () => true,
    );
    if (hasFailed) return { subject, before, intended: await readContents(reference) };
  }
  throw new Error(`No step rejected for failingWriteIndex ${failingWriteIndex}.`);
}

it('covers every write of the steps', async () => {
  const subject = createTestCache(LIMIT_FOR_THREE);

  for (const runStep of STEPS) await runStep(subject);

  expect(subject.storage.writeCount).toBe(WRITE_COUNT);
});

it.each(WRITE_INDEXES)(
  'leaves each entry as it was or as intended when write %i fails',
  async (index) => {
    const { subject, before, intended } = await runUntilFailure(index);

    const contents = await readContents(subject);

    for (const trackId of ['a', 'b', 'c', 'd']) {
      expect([before[trackId], intended[trackId]]).toContainEqual(contents[trackId]);
    }
  },
);

it.each(WRITE_INDEXES)(
  'restores the limit and removes orphan rows after write %i fails',
  async (index) => {
    const { subject } = await runUntilFailure(index);

    await subject.writeEntry('e');

    const summaries = await subject.cache.listSummaries();
    expect(subject.measureRows()).toBe(
      summaries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    );
    expect(subject.measureRows()).toBeLessThanOrEqual(LIMIT_FOR_THREE);
  },
);

it('evicts nothing for an entry that could not be written', async () => {
  const subject = createTestCache(15_000);
  await subject.writeEntry('a', { plainText: createText('a') });
  subject.storage.failingWriteIndex = subject.storage.writeCount;

  await expect(subject.writeEntry('b', { plainText: createText('b') })).rejects.toThrow();

  expect(await subject.listTrackIds()).toEqual(['a']);
});
