import fc from 'fast-check';
import { createTestCache, type TestCache } from '@test/createTestCache';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };
const LIMIT_BYTES = 5000;
// Timestamps keep the same number of digits, as real ones do.
const START_TIME = 1_700_000_000_000;

const trackId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const text = fc
  .tuple(fc.constantFrom('x', 'é', '歌', '"'), fc.constantFrom(1, 100, 300, 500, 2000))
  .map(([character, count]) => character.repeat(count));
const createOperation = (kind: string, weight: number) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    trackId,
    text,
    manualMatch: fc.boolean(),
    targetLang: fc.constantFrom('es', 'ja'),
    // A clock can be set back, so the order of use is not always the order of the operations.
    clockStep: fc.nat(9),
  }),
});
const operations = fc.array(
  fc.oneof(
    createOperation('write', 12),
    createOperation('translate', 6),
    createOperation('use', 4),
    createOperation('delete', 2),
    createOperation('restart', 2),
    createOperation('clear', 1),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);
type Operation = typeof operations extends fc.Arbitrary<(infer Element)[]> ? Element : never;

async function applyOperation(subject: TestCache, operation: Operation, index: number) {
  const { kind, trackId, text, manualMatch, targetLang, clockStep } = operation;
  const now = START_TIME + clockStep * 100 + index;
  if (kind === 'write') {
    await subject.writeEntry(trackId, {
      id: `${index}`,
      plainText: text,
      manualMatch,
      lastUsedAt: now,
    });
  }
  if (kind === 'translate') {
    const entry = await subject.cache.readEntry(trackId);
    if (entry) await subject.writeTranslation(entry, targetLang, text);
  }
  if (kind === 'use') await subject.cache.markEntryUsed(trackId, now);
  if (kind === 'delete') await subject.cache.deleteEntry(trackId);
  if (kind === 'clear') await subject.cache.deleteAllEntries();
}

/**
 * Calls `check` after each operation of random sequences. `unlimited` is a copy of the cache that
 * ran the last operation with no size limit.
 */
function assertAfterEachOperation(check: (subject: TestCache, unlimited: TestCache) => unknown) {
  const property = fc.asyncProperty(operations, async (sequence) => {
    let subject = createTestCache(LIMIT_BYTES);
    for (const [index, operation] of sequence.entries()) {
      if (operation.kind === 'restart') subject = createTestCache(LIMIT_BYTES, subject.storage);
      const unlimited = createTestCache(Infinity);
      unlimited.storage.rows = new Map(subject.storage.rows);
      await applyOperation(subject, operation, index);
      await applyOperation(unlimited, operation, index);
      await check(subject, unlimited);
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

it('stays within the size limit', () =>
  assertAfterEachOperation(({ measureRows }) => {
    expect(measureRows()).toBeLessThanOrEqual(LIMIT_BYTES);
  }));

it('evicts by oldest use, manual matches last, and no more than it must', () =>
  assertAfterEachOperation(async (subject, unlimited) => {
    const expected = (await unlimited.cache.listSummaries()).toSorted(
      (a, b) => Number(a.manualMatch) - Number(b.manualMatch) || a.lastUsedAt - b.lastUsedAt,
    );
    const sumSizes = () =>
      expected.reduce((sum, { track }) => sum + unlimited.measureRows(track.id), 0);
    while (sumSizes() > LIMIT_BYTES) expected.shift();
    expected.sort((a, b) => b.lastUsedAt - a.lastUsedAt);

    expect(await subject.listTrackIds()).toEqual(expected.map(({ track }) => track.id));
  }));

it('leaves no row that is not part of a readable entry', () =>
  assertAfterEachOperation(async ({ cache, listKeys, listTrackIds }) => {
    const expectedKeys = [];
    for (const id of await listTrackIds()) {
      const entry = await cache.readEntry(id);
      if (entry === null) throw new Error(`The listed entry ${id} is unreadable.`);
      expectedKeys.push(`summary:${id}`, `lyrics:${id}`);
      for (const language of ['es', 'ja']) {
        if (await cache.readTranslation(entry, language))
          expectedKeys.push(`translation:${id}:${language}`);
      }
    }

    expect(listKeys()).toEqual(expectedKeys.sort());
  }));

it("reports each entry's size as the UTF-8 size of its rows", () =>
  assertAfterEachOperation(async ({ cache, measureRows }) => {
    for (const { track, sizeBytes } of await cache.listSummaries()) {
      expect(sizeBytes).toBe(measureRows(track.id));
    }
  }));
