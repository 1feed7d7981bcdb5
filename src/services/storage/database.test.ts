import { createFakeStorage } from '@dev/fakeStorage';
import { createDatabase } from './database';

const MANY_KEYS = Array.from({ length: 1201 }, (_, index) => `key-${index}`);

function createTestDatabase(initialRows: Record<string, string> = {}) {
  const storage = createFakeStorage();
  storage.rows = new Map(Object.entries(initialRows));
  return { storage, runTask: createDatabase(storage).runTask };
}

it('starts a task only after the previous one has settled', async () => {
  const { runTask } = createTestDatabase();

  const write = runTask((rows) => rows.setMany({ key: '1' }));
  const read = runTask((rows) => rows.getMany(['key']));

  expect(await Promise.all([write, read])).toEqual([undefined, { key: '1' }]);
});

it('runs the next task after one has rejected', async () => {
  const { runTask } = createTestDatabase({ key: '1' });

  const failure = runTask(() => Promise.reject(new Error('Task failure.')));
  const read = runTask((rows) => rows.getMany(['key']));

  await expect(failure).rejects.toThrow('Task failure.');
  expect(await read).toEqual({ key: '1' });
});

it.each(['getMany', 'removeMany'] as const)('passes at most 500 keys to %s', async (method) => {
  const { storage, runTask } = createTestDatabase();
  await runTask((rows) => rows.setMany({ key: '1' }));
  const spy = jest.spyOn(storage, method);

  await runTask<unknown>((rows) => rows[method](MANY_KEYS));

  expect(spy.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 201]);
});

it('rejects a row of 1 MB, counted in UTF-8 bytes', async () => {
  const { storage, runTask } = createTestDatabase();

  const write = runTask((rows) => rows.setMany({ small: '1', large: 'é'.repeat(500_000) }));

  await expect(write).rejects.toThrow('Row large has 1000000 bytes');
  expect(storage.rows.size).toBe(0);
});

it('stores the format version with the first write', async () => {
  const { storage, runTask } = createTestDatabase();

  await runTask((rows) => rows.setMany({ key: '1' }));

  expect(Object.fromEntries(storage.rows)).toEqual({ key: '1', 'format-version': '1' });
});

it('does not write while the format version is unreadable', async () => {
  const { storage, runTask } = createTestDatabase({ 'format-version': '2' });
  storage.isReadFailing = true;

  await expect(runTask((rows) => rows.setMany({ key: '1' }))).rejects.toThrow('read failure');

  expect(storage.writeCount).toBe(0);
});

it.each([
  ['setMany', (rows) => rows.setMany({ key: '1' })],
  ['removeMany', (rows) => rows.removeMany(['key'])],
])('refuses %s in a database with a newer format version', async (_, task) => {
  const { storage, runTask } = createTestDatabase({ 'format-version': '2', key: '"newer"' });

  await expect(runTask(task)).rejects.toMatchObject({ code: 'storage-version-unsupported' });

  expect(Object.fromEntries(storage.rows)).toEqual({ 'format-version': '2', key: '"newer"' });
});
