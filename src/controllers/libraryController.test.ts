import { selectEntry } from '@/stores/lyricsStore';
import { buildEntry, buildResult, buildSession, buildTrack } from '@test/builders';
import { advanceTime, startTestApp, type TestAppOptions } from '@test/startTestApp';

const track = buildTrack();
const entry = buildEntry({ plainText: 'Saved', manualMatch: true });

async function startWithEntry(options: TestAppOptions = {}) {
  const { app, fakes } = await startTestApp({
    library: [{ track, entry }],
    results: [buildResult({ plainText: 'Corrected' })],
    ...options,
  });
  const getToastText = () => app.stores.toast.getState().toast?.text;
  return { fakes, stores: app.stores, library: app.controllers.library, getToastText };
}

it('moves a song to the top of a loaded library when it plays', async () => {
  const newerItem = {
    track: buildTrack({ id: 'b' }),
    entry: buildEntry({ trackId: 'b', lastUsedAt: entry.lastUsedAt + 1 }),
  };
  const { fakes, stores, library } = await startWithEntry({
    library: [{ track, entry }, newerItem],
  });
  library.loadLibrary();
  await advanceTime();

  fakes.mediaSessions.setSessions([buildSession()]);
  await advanceTime();

  expect(stores.library.getState().summaries.map((summary) => summary.track.id)).toEqual([
    track.id,
    'b',
  ]);
});

it('leaves deleted lyrics on screen', async () => {
  const { stores, library } = await startWithEntry({ sessions: [buildSession()] });

  await library.deleteEntry(track.id);

  expect(selectEntry(stores.lyrics.getState())?.plainText).toBe('Saved');
});

describe('refreshEntry', () => {
  it('stores the result and keeps the entry a manual match', async () => {
    const { library } = await startWithEntry();

    await library.refreshEntry(track, entry);

    expect(await library.readEntry(track.id)).toMatchObject({
      plainText: 'Corrected',
      manualMatch: true,
    });
  });

  it('says when the lyrics have not changed', async () => {
    const { library, getToastText } = await startWithEntry();
    await library.refreshEntry(track, entry);

    await library.refreshEntry(track, (await library.readEntry(track.id))!);

    expect(getToastText()).toBe('Already up to date');
  });

  it.each([
    ['not-found', 'not-found'],
    ['rate-limited', 'rate-limited'],
    ['timeout', 'unreachable'],
    ['invalid-body', 'unreachable'],
  ] as const)('keeps the entry after the failure %s', async (failure, status) => {
    const { fakes, library } = await startWithEntry();
    fakes.lyricsProvider.failure = failure;

    expect(await library.refreshEntry(track, entry)).toEqual({ status });
    expect((await library.readEntry(track.id))?.plainText).toBe('Saved');
  });

  it('sends no result id to a source that did not issue it', async () => {
    const { fakes, library } = await startWithEntry({
      settings: { lyricsBaseUrl: 'https://other.example.org' },
    });

    await library.refreshEntry(track, entry);

    expect(fakes.lyricsProvider.requests).toEqual([]);
  });

  it('does not restore an entry that was deleted during the request', async () => {
    const { fakes, library } = await startWithEntry();
    fakes.lyricsProvider.gate.hold();
    const refresh = library.refreshEntry(track, entry);

    await library.deleteEntry(track.id);
    fakes.lyricsProvider.gate.release();
    await refresh;

    expect(await library.readEntry(track.id)).toBeNull();
  });

  it('reports a failed write instead of a success', async () => {
    const { fakes, library, getToastText } = await startWithEntry();
    fakes.cacheStorage.isWriteFailing = true;

    await library.refreshEntry(track, entry);

    expect(getToastText()).toBe("Couldn't save these lyrics on your phone.");
  });
});
