import { selectTrack } from '@/stores/playbackStore';
import { buildEntry, buildTrack } from '@test/builders';
import { chooseResult, CHOSEN_RESULT, countRequests, getEntry } from '@test/lookupHelpers';
import {
  getLookupStatus,
  startWithLyrics,
  startWithOverlay,
  updateSession,
} from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

describe('a missing duration', () => {
  it('causes one request when it arrives after 800 ms', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    await advanceTime(800);
    await updateSession(testApp, { durationMs: 201_000 });
    await advanceTime(3000);
    expect(countRequests(testApp)).toBe(1);
  });

  it('finds the saved manual match once it arrives', async () => {
    const library = [{ track: buildTrack(), entry: buildEntry({ manualMatch: true }) }];
    const testApp = await startWithOverlay({ durationMs: null }, { library });
    await advanceTime(800);
    await updateSession(testApp, { durationMs: 201_000 });
    expect(getEntry(testApp).manualMatch).toBe(true);
  });

  it('delays the request by 1.5 s when it never arrives', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    await advanceTime(1500);
    expect(getLookupStatus(testApp)).toBe('found');
  });

  it('keeps the lyrics on screen during the second request when it arrives late', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    await advanceTime(3000);
    testApp.fakes.lyricsProvider.gate.hold();
    await updateSession(testApp, { durationMs: 201_000 });
    await advanceTime(500);
    expect([countRequests(testApp), getLookupStatus(testApp)]).toEqual([2, 'found']);
  });

  it('removes the lyrics when the late duration rules them out', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    await advanceTime(3000);
    await updateSession(testApp, { durationMs: 250_000 });
    await advanceTime(500);
    expect(getLookupStatus(testApp)).toBe('not-found');
  });

  it('shows a match from a search that was opened before it arrived', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    const searchedTrack = selectTrack(testApp.app.stores.playback.getState());
    await updateSession(testApp, { durationMs: 201_000 });
    await testApp.app.controllers.manualMatch.chooseResult(searchedTrack, CHOSEN_RESULT);
    expect(getEntry(testApp)?.plainText).toBe('Chosen lyrics');
  });

  it('keeps a manual match that was chosen before it arrived', async () => {
    const testApp = await startWithOverlay({ durationMs: null });
    await chooseResult(testApp);
    await updateSession(testApp, { durationMs: 201_000 });
    await advanceTime(3000);
    expect(getEntry(testApp).plainText).toBe('Chosen lyrics');
  });
});

it('keeps the lyrics on screen when the player corrects the duration by a second', async () => {
  const testApp = await startWithLyrics();
  await updateSession(testApp, { durationMs: 202_000 });
  expect(getLookupStatus(testApp)).toBe('found');
});

describe('the entry stored before the final duration', () => {
  async function reportDuration(testApp, durationMs) {
    await updateSession(testApp, { durationMs });
    await advanceTime(500);
  }

  async function listStoredDurations(testApp) {
    testApp.app.controllers.library.loadLibrary();
    await advanceTime();
    return testApp.app.stores.library.getState().summaries.map(({ track }) => track.durationMs);
  }

  async function startWithProvisionalEntry(options = {}) {
    const testApp = await startWithOverlay({ durationMs: null }, options);
    await advanceTime(3000);
    return testApp;
  }

  it('is replaced by the result for the duration', async () => {
    const testApp = await startWithProvisionalEntry();
    await reportDuration(testApp, 201_000);
    expect(await listStoredDurations(testApp)).toEqual([201_000]);
  });

  it('is replaced by the cached entry for the duration', async () => {
    const library = [{ track: buildTrack(), entry: buildEntry() }];
    const testApp = await startWithProvisionalEntry({ library });
    await reportDuration(testApp, 201_000);
    expect(await listStoredDurations(testApp)).toEqual([201_000]);
  });

  it('is deleted when the duration rules it out', async () => {
    const testApp = await startWithProvisionalEntry();
    await reportDuration(testApp, 250_000);
    expect(await listStoredDurations(testApp)).toEqual([]);
  });

  it('stays while the source cannot be asked', async () => {
    const testApp = await startWithProvisionalEntry();
    testApp.fakes.device.setNetwork('none');
    await reportDuration(testApp, 201_000);
    expect(await listStoredDurations(testApp)).toEqual([null]);
  });

  it('stays when it is a manual match', async () => {
    const library = [{ track: buildTrack(), entry: buildEntry({ manualMatch: true }) }];
    const testApp = await startWithProvisionalEntry({ library });
    await chooseResult(testApp);
    await reportDuration(testApp, 201_000);
    expect(await listStoredDurations(testApp)).toContain(null);
  });

  it('stays when it was stored with a duration', async () => {
    const testApp = await startWithLyrics();
    await reportDuration(testApp, 202_000);
    expect(await listStoredDurations(testApp)).toEqual([202_000, 201_000]);
  });
});
