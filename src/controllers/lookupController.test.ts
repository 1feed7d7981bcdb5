import { buildResult, buildSession, buildTrack } from '@test/builders';
import { chooseResult, countRequests, getEntry } from '@test/lookupHelpers';
import {
  getLookupStatus,
  startWithLyrics,
  startWithOverlay,
  updateSession,
} from '@test/playbackHelpers';
import { advanceTime, startTestApp } from '@test/startTestApp';

describe('requests', () => {
  it('sends the normalized names and the duration', async () => {
    const { fakes } = await startWithOverlay({ title: 'Song - 2014 Remaster' });
    await advanceTime(500);
    expect(fakes.lyricsProvider.requests).toEqual([
      { method: 'search', title: 'Song', artist: 'Band', durationMs: 201_000 },
    ]);
  });

  it.each([
    ['an advertisement flag', { isAdvertisement: true }, 'no-track'],
    [
      'advertisement metadata',
      { title: 'Advertisement', sourcePackage: 'com.spotify.music' },
      'no-track',
    ],
    ['a session that has not played', { state: 'paused' }, 'not-played'],
    ['a track without an artist', { artist: '<unknown>' }, 'not-found'],
    ['media over 20 minutes', { durationMs: 1_200_001 }, 'long-media'],
  ])('sends none for %s', async (_, fields, expectedStatus) => {
    const testApp = await startWithOverlay(fields);
    await advanceTime(5000);
    expect([countRequests(testApp), getLookupStatus(testApp)]).toEqual([0, expectedStatus]);
  });

  it('sends none for a cached track', async () => {
    const testApp = await startWithLyrics();
    await advanceTime(5000);
    expect([countRequests(testApp), getLookupStatus(testApp)]).toEqual([0, 'found']);
  });

  it('sends none while neither Home nor the overlay is visible', async () => {
    const testApp = await startTestApp({ sessions: [buildSession()] });
    await advanceTime(5000);
    expect(countRequests(testApp)).toBe(0);
  });

  it('sends one for long media when the user asks', async () => {
    const testApp = await startWithOverlay({ durationMs: 1_200_001 });
    testApp.app.controllers.lookup.retryLookup();
    await advanceTime();
    expect(countRequests(testApp)).toBe(1);
  });

  it('sends one when a paused session starts playing', async () => {
    const testApp = await startWithOverlay({ state: 'paused' });
    await advanceTime(5000);
    await updateSession(testApp, { state: 'playing' });
    expect([countRequests(testApp), getLookupStatus(testApp)]).toEqual([1, 'found']);
  });

  it('sends one for ten tracks skipped in 2 s', async () => {
    const results = [buildResult({ id: 'last', title: 'Track 10' })];
    const testApp = await startWithOverlay({}, { results });
    for (let trackNumber = 1; trackNumber <= 10; trackNumber += 1) {
      await advanceTime(200);
      await updateSession(testApp, { title: `Track ${trackNumber}`, positionMs: 0 });
    }
    await advanceTime(500);
    expect([countRequests(testApp), getEntry(testApp).origin.resultId]).toEqual([1, 'last']);
  });

  it('sends one while a player replaces the title with lyric lines', async () => {
    const testApp = await startWithOverlay();
    for (const title of ['First line', 'Second line', 'Third line']) {
      await advanceTime(10_000);
      await updateSession(testApp, { title });
    }
    expect([countRequests(testApp), getLookupStatus(testApp)]).toEqual([1, 'found']);
  });
});

describe('a version in another language', () => {
  const title = 'Song (Japanese Ver.)';

  it('gets its own result among results of equal duration', async () => {
    const results = [buildResult(), buildResult({ id: 'japanese', title })];
    const testApp = await startWithOverlay({ title }, { results });
    await advanceTime(500);
    expect(getEntry(testApp).origin.resultId).toBe('japanese');
  });

  it('gets neither the cached nor the fetched lyrics of the original', async () => {
    const testApp = await startWithLyrics({ title });
    await advanceTime(500);
    expect(getLookupStatus(testApp)).toBe('not-found');
  });
});

describe('a late response', () => {
  async function startWithHeldRequest() {
    const testApp = await startWithOverlay();
    testApp.fakes.lyricsProvider.gate.hold();
    await advanceTime(500);
    return testApp;
  }

  it('is discarded after a track change', async () => {
    const testApp = await startWithHeldRequest();
    await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
    testApp.fakes.lyricsProvider.gate.release();
    await advanceTime();
    expect(getLookupStatus(testApp)).toBe('searching');
  });

  it('causes no search for the first artist after the source is removed', async () => {
    const testApp = await startWithOverlay({ artist: 'Band, Sorrel' }, { results: [] });
    testApp.fakes.lyricsProvider.gate.hold();
    await advanceTime(500);
    testApp.app.controllers.lyricsSource.saveAddress('');
    testApp.fakes.lyricsProvider.gate.release();
    await advanceTime();
    expect(countRequests(testApp)).toBe(1);
  });

  it('is not retried after a timeout once the source is removed', async () => {
    const testApp = await startWithOverlay();
    testApp.fakes.lyricsProvider.failure = 'timeout';
    testApp.fakes.lyricsProvider.gate.hold();
    await advanceTime(500);
    testApp.app.controllers.lyricsSource.saveAddress('');
    testApp.fakes.lyricsProvider.gate.release();
    await advanceTime();
    expect(countRequests(testApp)).toBe(1);
  });

  it('does not replace a manual match', async () => {
    const testApp = await startWithHeldRequest();
    await chooseResult(testApp);
    testApp.fakes.lyricsProvider.gate.release();
    await advanceTime();
    expect(getEntry(testApp).plainText).toBe('Chosen lyrics');
  });
});

describe('failures', () => {
  async function startWithFailures(...failures) {
    const testApp = await startWithOverlay();
    testApp.fakes.lyricsProvider.nextFailures = failures;
    await advanceTime(500);
    return testApp;
  }

  it.each([
    [['timeout'], 'found'],
    [['timeout', 'timeout'], 'unreachable'],
    [['server-error'], 'unreachable'],
    [['invalid-body'], 'unreachable'],
    [['not-found'], 'not-found'],
    [['rate-limited'], 'rate-limited'],
  ])('%j gives the status %s', async (failures, expectedStatus) => {
    expect(getLookupStatus(await startWithFailures(...failures))).toBe(expectedStatus);
  });

  it('looks the track up again 60 s after a 429', async () => {
    const testApp = await startWithFailures('rate-limited');
    await advanceTime(59_999);
    const statusBefore = getLookupStatus(testApp);
    await advanceTime(1);
    expect([statusBefore, getLookupStatus(testApp)]).toEqual(['rate-limited', 'found']);
  });

  it('looks the track up again on Retry', async () => {
    const testApp = await startWithFailures('server-error');
    testApp.app.controllers.lookup.retryLookup();
    await advanceTime();
    expect(getLookupStatus(testApp)).toBe('found');
  });

  it('looks the track up on reconnection', async () => {
    const testApp = await startWithOverlay({}, { network: 'none' });
    await advanceTime(5000);
    testApp.fakes.device.setNetwork('other');
    await advanceTime();
    expect(getLookupStatus(testApp)).toBe('found');
  });

  it('looks the track up when a source is set', async () => {
    const testApp = await startWithOverlay({}, { settings: { lyricsBaseUrl: '' } });
    const statusBefore = getLookupStatus(testApp);
    testApp.app.controllers.lyricsSource.saveAddress('lyrics.example.org');
    await advanceTime();
    expect([statusBefore, getLookupStatus(testApp)]).toEqual(['no-source', 'found']);
  });

  it('shows the lyrics and reports a failed cache write', async () => {
    const testApp = await startWithOverlay();
    testApp.fakes.cacheStorage.isWriteFailing = true;
    await advanceTime(500);
    expect([getLookupStatus(testApp), testApp.app.stores.toast.getState().toast.text]).toEqual([
      'found',
      "Couldn't save these lyrics on your phone.",
    ]);
  });

  it('asks the source when the cache cannot be read', async () => {
    const prepare = (fakes) => {
      fakes.cacheStorage.isReadFailing = true;
    };
    const testApp = await startWithOverlay({}, { prepare });
    await advanceTime(500);
    expect(getLookupStatus(testApp)).toBe('found');
  });
});

it('keeps deleted lyrics on screen without storing them again', async () => {
  const testApp = await startWithLyrics();
  await testApp.app.controllers.library.clearLibrary();
  await advanceTime(5000);
  const storedEntry = await testApp.app.controllers.library.readEntry(buildTrack().id);
  expect([getLookupStatus(testApp), storedEntry]).toEqual(['found', null]);
});
