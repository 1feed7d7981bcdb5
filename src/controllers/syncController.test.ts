import fc from 'fast-check';
import { buildEntry, buildTrack } from '@test/builders';
import {
  getActiveText,
  recordLineIndexes,
  startWithLyrics,
  updateSession,
} from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

function buildLibrary(timesMs) {
  const lines = timesMs.map((timeMs, index) => ({ index, timeMs, text: `Line ${index}` }));
  return [{ track: buildTrack(), entry: buildEntry({ lines }) }];
}

describe('active line', () => {
  it.each([
    [1, 10_000],
    [1.25, 8000],
  ])('at speed %d changes exactly after %d ms', async (speed, elapsedMs) => {
    const testApp = await startWithLyrics({ speed });
    await advanceTime(elapsedMs - 1);
    const textBefore = getActiveText(testApp);
    await advanceTime(1);
    expect([textBefore, getActiveText(testApp)]).toEqual([null, 'First line']);
  });

  it('visits each of several lines 300 ms apart', async () => {
    const testApp = await startWithLyrics({}, { library: buildLibrary([300, 600, 900, 1200]) });
    const lineIndexes = recordLineIndexes(testApp);
    await advanceTime(1200);
    expect(lineIndexes).toEqual([0, 1, 2, 3]);
  });

  it('follows a seek back by one line at once', async () => {
    const testApp = await startWithLyrics({ positionMs: 31_000 });
    await updateSession(testApp, { positionMs: 20_000 });
    expect(getActiveText(testApp)).toBe('Second line');
  });

  it('stays after a correction of 150 ms across its timestamp', async () => {
    const testApp = await startWithLyrics({ positionMs: 19_000 });
    await advanceTime(1050);
    const lineIndexes = recordLineIndexes(testApp);
    await updateSession(testApp, { positionMs: 19_900 });
    await advanceTime(2000);
    expect(lineIndexes).toEqual([]);
  });

  it('moves back at once for an offset change below the jitter limit', async () => {
    const testApp = await startWithLyrics({ state: 'paused', positionMs: 20_000 });
    testApp.app.controllers.settings.previewSettings({ globalOffsetMs: -100 });
    expect(getActiveText(testApp)).toBe('First line');
  });

  it('is absent when the position is unknown', async () => {
    const testApp = await startWithLyrics({ positionMs: null });
    await advanceTime(15_000);
    expect(getActiveText(testApp)).toBeNull();
  });
});

describe('seek', () => {
  it.each([
    ['subtracts the offset', [90_000], 1000, 89_000],
    ['clamps to 0', [400], 1000, 0],
    ['clamps to the track duration', [200_000], -5000, 201_000],
  ])('%s', async (_, timesMs, globalOffsetMs, expectedMs) => {
    const options = { library: buildLibrary(timesMs), settings: { globalOffsetMs } };
    const { app, fakes } = await startWithLyrics({}, options);
    app.controllers.sync.seekToLine(0);
    expect(fakes.mediaSessions.seeks).toEqual([{ sessionId: 'session-1', positionMs: expectedMs }]);
  });

  it('shows a toast instead when the player cannot seek', async () => {
    const { app, fakes } = await startWithLyrics({ canSeek: false });
    app.controllers.sync.seekToLine(3);
    expect([fakes.mediaSessions.seeks, app.stores.toast.getState().toast.text]).toEqual([
      [],
      'This player does not support seeking',
    ]);
  });

  it('keeps the tapped line when a paused player confirms 400 ms early', async () => {
    const testApp = await startWithLyrics({ state: 'paused', positionMs: 25_000 });
    testApp.fakes.mediaSessions.followsSeeks = false;
    testApp.app.controllers.sync.seekToLine(3);
    await updateSession(testApp, { positionMs: 89_600 });
    await advanceTime(5000);
    expect(getActiveText(testApp)).toBe('Fourth line');
  });

  it.each(['playing', 'paused'])(
    'holds the tapped line for 2 s when a %s player never confirms',
    async (state) => {
      const testApp = await startWithLyrics({ state, positionMs: 25_000 });
      testApp.fakes.mediaSessions.followsSeeks = false;
      testApp.app.controllers.sync.seekToLine(3);
      await advanceTime(1999);
      const heldText = getActiveText(testApp);
      await advanceTime(1);
      expect([heldText, getActiveText(testApp)]).toEqual(['Fourth line', 'Second line']);
    },
  );

  it('does not take a reading from before a short seek as its confirmation', async () => {
    const testApp = await startWithLyrics({ positionMs: 29_000 });
    testApp.fakes.mediaSessions.followsSeeks = false;
    testApp.app.controllers.sync.seekToLine(2);
    await updateSession(testApp, {});
    expect(getActiveText(testApp)).toBe('Third line');
  });

  it('applies our own seek to 0 at once', async () => {
    const library = buildLibrary([0, 300, 50_000]);
    const testApp = await startWithLyrics({ positionMs: 60_000 }, { library });
    await advanceTime(3000);
    testApp.app.controllers.sync.seekToLine(0);
    await advanceTime(300);
    expect(getActiveText(testApp)).toBe('Line 1');
  });
});

describe('for any lines and offsets', () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 100 };
  const offsetArbitrary = fc.integer({ min: -5000, max: 5000 });
  const sortTimes = (timesMs) => [...timesMs].sort((first, second) => first - second);

  async function startWithOffsets(timesMs, positionMs, globalOffsetMs, trackOffsetMs) {
    const options = { library: buildLibrary(timesMs), settings: { globalOffsetMs } };
    const { app } = await startWithLyrics({ positionMs }, options);
    app.controllers.offset.adjustTrackOffset(trackOffsetMs);
    await advanceTime();
    return app;
  }

  it('the active line is the last one at or before the effective position', async () => {
    const property = fc.asyncProperty(
      fc.array(fc.nat(30_000), { minLength: 1, maxLength: 40 }).map(sortTimes),
      fc.nat(25_000),
      fc.nat(5000),
      offsetArbitrary,
      offsetArbitrary,
      async (timesMs, positionMs, elapsedMs, globalOffsetMs, trackOffsetMs) => {
        const app = await startWithOffsets(timesMs, positionMs, globalOffsetMs, trackOffsetMs);
        await advanceTime(elapsedMs);
        const effectiveMs = positionMs + elapsedMs + globalOffsetMs + trackOffsetMs;
        const expectedIndex = timesMs.findLastIndex((timeMs) => timeMs <= effectiveMs);
        expect(app.stores.sync.getState().activeLineIndex).toBe(expectedIndex);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });

  it('a tapped line becomes active unless the seek is clamped', async () => {
    const unclampedTime = fc.integer({ min: 10_000, max: 20_000 });
    const property = fc.asyncProperty(
      fc.uniqueArray(unclampedTime, { minLength: 1, maxLength: 40 }).map(sortTimes),
      fc.nat(),
      fc.nat(25_000),
      offsetArbitrary,
      offsetArbitrary,
      async (timesMs, lineSeed, positionMs, globalOffsetMs, trackOffsetMs) => {
        const app = await startWithOffsets(timesMs, positionMs, globalOffsetMs, trackOffsetMs);
        const lineIndex = lineSeed % timesMs.length;
        app.controllers.sync.seekToLine(lineIndex);
        await advanceTime();
        expect(app.stores.sync.getState().activeLineIndex).toBe(lineIndex);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });
});
