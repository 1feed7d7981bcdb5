import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildEntry, buildResult, buildSession, buildTrack } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, startTestApp } from '@test/startTestApp';

const TRACK = buildTrack();
const LIVE_RESULT = buildResult({
  id: 'live',
  title: 'Song (Live)',
  durationMs: 242_000,
  plainText: 'Live opening line',
});
const LYRICS_FILE = { name: 'song.lrc', text: '[00:00.00]Line from the file' };

async function openSearch({ params = {}, ...options } = {}) {
  const testApp = await renderApp(
    await startTestApp({ sessions: [buildSession()], results: [LIVE_RESULT], ...options }),
  );
  const request = { name: 'Search', params: { track: TRACK, ...params } };
  act(() => testApp.app.stores.navigation.setState({ requestedScreen: request }));
  await advanceTime();
  return testApp;
}

async function submitNames(title, artist) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Artist'), artist);
  await pressControl('Search');
}

const failNextRequest = (failure) => (fakes) =>
  void fakes.lyricsProvider.nextFailures.push(failure);
const setPickedFile = (file) => (fakes) => void (fakes.filePicker.file = file);

describe('searching', () => {
  it('fills the form with the normalized names', async () => {
    await openSearch({
      params: { track: buildTrack({ title: 'Song - Live', artist: 'BandVEVO' }) },
    });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Song');
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Band');
  });

  it("shows a candidate's duration, difference, kind and first line", async () => {
    await openSearch();
    expect(screen.getByRole('button', { name: /^Song \(Live\)/ })).toHaveTextContent(
      /Band.*4:02.*41 s longer.*Live opening line.*Plain/,
    );
  });

  it('marks the result that is in use', async () => {
    const library = [{ track: TRACK, entry: buildEntry() }];
    await openSearch({ library, results: [LIVE_RESULT, buildResult()] });
    expect(screen.getByRole('button', { name: /In use/ })).toHaveTextContent(/same length/);
  });

  it('shows only the results of the latest search', async () => {
    const { fakes } = await openSearch({ results: [LIVE_RESULT, buildResult({ title: 'Rope' })] });
    fakes.lyricsProvider.gate.hold();
    await submitNames('Song', '');
    await submitNames('Rope', '');
    fakes.lyricsProvider.gate.releaseAt(1);
    await advanceTime();
    fakes.lyricsProvider.gate.release();
    await advanceTime();
    expect(screen.getByRole('button', { name: /^Rope/ })).toBeOnTheScreen();
  });

  it('asks for a name when both fields are blank', async () => {
    await openSearch();
    await submitNames(' ', '');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title or an artist.');
  });

  it('mounts only the first rows of 200 results', async () => {
    const results = Array.from({ length: 200 }, (_, index) => buildResult({ id: `r${index}` }));
    await openSearch({ results });
    expect(screen.getByText('200 results')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Song, Band/ })).toHaveLength(8);
  });
});

describe('states', () => {
  it.each([
    ['Searching…', { prepare: (fakes) => fakes.lyricsProvider.gate.hold() }],
    ['No results', { results: [] }],
    ["You're offline", { network: 'none' }],
    ['The lyrics source is busy', { prepare: failNextRequest('rate-limited') }],
    ["Couldn't reach the lyrics source", { prepare: failNextRequest('server-error') }],
    ['No lyrics source', { settings: { lyricsBaseUrl: '' } }],
  ])('shows "%s"', async (text, options) => {
    await openSearch(options);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('searches again on Retry', async () => {
    await openSearch({ prepare: failNextRequest('server-error') });
    await pressControl('Retry');
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  it('searches again on reconnection', async () => {
    const { fakes } = await openSearch({ network: 'none' });
    act(() => fakes.device.setNetwork('wifi'));
    await advanceTime();
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  it('keeps the results when the connection drops', async () => {
    const { fakes } = await openSearch();
    act(() => fakes.device.setNetwork('none'));
    await advanceTime();
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  it('has results on return from setting a source', async () => {
    const { app } = await openSearch({ settings: { lyricsBaseUrl: '' } });
    await pressControl('Set a source');
    act(() => void app.controllers.lyricsSource.saveAddress('lyrics.example.org'));
    await pressControl('Back');
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });
});

describe('choosing a result', () => {
  it('returns to Home', async () => {
    const { app } = await openSearch();
    await pressControl(/^Song \(Live\)/);
    expect(app.stores.navigation.getState().currentScreen).toBe('Home');
  });

  it('shows the choice in the overlay', async () => {
    const { app } = await openSearch();
    act(() => app.controllers.overlay.showOverlay());
    await pressControl(/^Song \(Live\)/);
    expect(within(screen.getByTestId('overlay')).getByText('Live opening line')).toBeOnTheScreen();
  });

  it('stores the choice for the searched track after the song has changed', async () => {
    const { app, fakes } = await openSearch();
    act(() => fakes.mediaSessions.putSession(buildSession({ title: 'Next', durationMs: 99_000 })));
    await pressControl(/^Song \(Live\)/);
    expect((await app.controllers.library.readEntry(TRACK.id)).origin.resultId).toBe('live');
    expect(app.stores.lyrics.getState().lookup.status).not.toBe('found');
  });

  it('reports a failed write instead of success', async () => {
    const { fakes } = await openSearch();
    jest.spyOn(fakes.cacheStorage, 'setMany').mockRejectedValue(new Error('The disk is full.'));
    await pressControl(/^Song \(Live\)/);
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  });
});

describe('using a file', () => {
  it('shows the lyrics of the picked file on Home', async () => {
    await openSearch({ prepare: setPickedFile(LYRICS_FILE) });
    await pressControl('Use a lyrics file');
    expect(screen.getByText('Line from the file')).toBeOnTheScreen();
  });

  it('names the cause of a rejected file', async () => {
    await openSearch({ prepare: setPickedFile({ name: 'song.lrc', text: 'Caf\ufffd' }) });
    await pressControl('Use a lyrics file');
    expect(screen.getByRole('alert')).toHaveTextContent(/Save it as UTF-8/);
  });

  it('accepts another file after a rejected one', async () => {
    const { fakes } = await openSearch({ prepare: setPickedFile({ name: 'song.lrc', text: '' }) });
    await pressControl('Use a lyrics file');
    fakes.filePicker.file = LYRICS_FILE;
    await pressControl('Pick another file');
    expect(screen.getByText('Line from the file')).toBeOnTheScreen();
  });

  it('stays on the screen when the picker is cancelled', async () => {
    await openSearch();
    await pressControl('Use a lyrics file');
    expect(screen.getByRole('heading', { name: 'Find lyrics' })).toBeOnTheScreen();
  });

  it('does not open the requested picker while the Activity is hidden', async () => {
    const { fakes } = await openSearch({
      params: { shouldPickFile: true },
      isActivityVisible: false,
    });
    expect(fakes.filePicker.pickCount).toBe(0);
  });

  it('opens the requested picker once, however often the Activity becomes visible', async () => {
    const { fakes } = await openSearch({
      params: { shouldPickFile: true },
      isActivityVisible: false,
    });
    for (const isActivityVisible of [true, false, true]) {
      act(() => fakes.device.setState({ isActivityVisible }));
      await advanceTime();
    }
    expect(fakes.filePicker.pickCount).toBe(1);
  });
});
