import { buildEntry, buildResult, buildTrack } from '@test/builders';
import { readLrcFixture } from '@test/readLrcFixture';
import { advanceTime, startTestApp } from '@test/startTestApp';

const TRACK = buildTrack();

async function startController(options = {}) {
  const { app, fakes } = await startTestApp(options);
  return {
    ...app.controllers.manualMatch,
    ...fakes,
    readEntry: () => app.controllers.library.readEntry(TRACK.id),
    isPickerOpen: () => app.stores.navigation.getState().isFilePickerOpen,
  };
}

describe('searchLyrics', () => {
  it("sends the typed names with the track's duration", async () => {
    const { searchLyrics, lyricsProvider } = await startController();
    await searchLyrics(' Song (Live) ', 'Band ', TRACK);
    expect(lyricsProvider.requests).toEqual([
      { method: 'search', title: 'Song (Live)', artist: 'Band', durationMs: 201_000 },
    ]);
  });

  it('lists the best match first and keeps the other results', async () => {
    const results = [buildResult({ id: 'long', durationMs: 300_000 }), buildResult({ id: 'best' })];
    const { searchLyrics } = await startController({ results });
    const outcome = await searchLyrics('Song', 'Band', TRACK);
    expect(outcome.results.map(({ id }) => id)).toEqual(['best', 'long']);
  });

  it('reads a 404 as no results', async () => {
    const { searchLyrics, lyricsProvider } = await startController();
    lyricsProvider.failure = 'not-found';
    expect(await searchLyrics('Song', 'Band', TRACK)).toEqual({ status: 'succeeded', results: [] });
  });
});

it('stores a chosen result as a manual match with its origin', async () => {
  const { chooseResult, readEntry } = await startController();
  await chooseResult(TRACK, buildResult({ id: 'r2', plainText: 'Rope' }));
  expect(await readEntry()).toMatchObject({
    manualMatch: true,
    plainText: 'Rope',
    origin: { kind: 'provider', baseUrl: 'https://lyrics.example.org', resultId: 'r2' },
  });
});

describe('importLyricsFile', () => {
  it('stores the file as a manual match', async () => {
    const { importLyricsFile, filePicker, readEntry } = await startController();
    filePicker.file = { name: 'song.lrc', text: '[00:01]Rope' };
    await importLyricsFile(TRACK);
    expect(await readEntry()).toMatchObject({
      manualMatch: true,
      lines: [{ index: 0, timeMs: 1000, text: 'Rope' }],
      origin: { kind: 'file', fileName: 'song.lrc' },
    });
  });

  it.each([
    ['is empty', { file: { name: 'a.lrc', text: '' } }],
    ['not text', { file: { name: 'a.mp3', text: 'ID3\u0000' } }],
    ['UTF-8', { file: { name: 'a.lrc', text: readLrcFixture('legacy-encoding.lrc') } }],
    ['512 KB', { file: { name: 'a.lrc', text: 'a'.repeat(512 * 1024 + 1) } }],
    ["Couldn't read", { failure: 'file-unreadable' }],
    ['file picker', { failure: 'activity-not-found' }],
  ])('says "%s" and keeps the existing match', async (text, pickerFields) => {
    const library = [{ track: TRACK, entry: buildEntry({ plainText: 'Rope' }) }];
    const { importLyricsFile, filePicker, readEntry } = await startController({ library });
    Object.assign(filePicker, pickerFields);
    expect((await importLyricsFile(TRACK)).message).toContain(text);
    expect((await readEntry()).plainText).toBe('Rope');
  });

  it('marks the picker as open until it fails or closes', async () => {
    const { importLyricsFile, filePicker, isPickerOpen } = await startController();
    filePicker.failure = 'file-unreadable';
    filePicker.gate.hold();
    importLyricsFile(TRACK);
    expect(isPickerOpen()).toBe(true);
    filePicker.gate.release();
    await advanceTime();
    expect(isPickerOpen()).toBe(false);
  });

  it('opens one picker at a time', async () => {
    const { importLyricsFile, filePicker } = await startController();
    await Promise.all([importLyricsFile(TRACK), importLyricsFile(TRACK)]);
    expect(filePicker.pickCount).toBe(1);
  });
});

it.each([
  [false, 'Lyrics saved'],
  [true, "Couldn't save these lyrics on your phone."],
])(
  'replaces an earlier toast with the outcome when isWriteFailing is %s',
  async (isWriteFailing, expectedText) => {
    const { app, fakes } = await startTestApp();
    app.controllers.toast.showToast('An earlier message');
    fakes.cacheStorage.isWriteFailing = isWriteFailing;

    await app.controllers.manualMatch.chooseResult(buildTrack(), buildResult());

    expect(app.stores.toast.getState().toast.text).toBe(expectedText);
  },
);
