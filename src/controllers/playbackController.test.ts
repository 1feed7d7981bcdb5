import { computePosition } from '@/core/position';
import { buildSession } from '@test/builders';
import {
  getActiveText,
  getTrackTitle,
  recordLineIndexes,
  startWithLyrics,
  updateSession,
} from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const getPlayback = ({ app }) => app.stores.playback.getState().playback;
const getPosition = (testApp) => computePosition(getPlayback(testApp), Date.now());

describe('position', () => {
  it('multiplies the elapsed time by the speed', async () => {
    const testApp = await startWithLyrics({ speed: 1.25 });
    await advanceTime(60_000);
    expect(getPosition(testApp)).toBe(75_000);
  });

  it('stays constant while paused', async () => {
    const testApp = await startWithLyrics({ state: 'paused', positionMs: 40_000 });
    await advanceTime(10_000);
    expect(getPosition(testApp)).toBe(40_000);
  });

  it('freezes while buffering, without counting as a pause', async () => {
    const testApp = await startWithLyrics({ positionMs: 40_000 });
    await updateSession(testApp, { state: 'buffering' });
    await advanceTime(3000);
    expect([getPosition(testApp), getPlayback(testApp).playing]).toEqual([40_000, true]);
  });

  it('ignores a transient 0', async () => {
    const testApp = await startWithLyrics({ positionMs: 58_000 });
    await advanceTime(3000);
    const lineIndexes = recordLineIndexes(testApp);
    await advanceTime(200);
    await updateSession(testApp, { positionMs: 0 });
    await advanceTime(700);
    await updateSession(testApp, { positionMs: 62_000 });
    await advanceTime(2000);
    expect(lineIndexes).toEqual([]);
  });

  it.each(['playing', 'paused'])('follows a restart within 1 s while %s', async (state) => {
    const testApp = await startWithLyrics({ state, positionMs: 60_000 });
    await advanceTime(3000);
    await updateSession(testApp, { positionMs: 0 });
    await advanceTime(1000);
    expect(getActiveText(testApp)).toBeNull();
  });

  it('follows a repeat at the end of the track at once', async () => {
    const testApp = await startWithLyrics({ positionMs: 195_000 });
    await advanceTime(5900);
    await updateSession(testApp, { positionMs: 0 });
    expect(getActiveText(testApp)).toBeNull();
  });

  it("applies 0 at once after a new track reported the previous track's position", async () => {
    const testApp = await startWithLyrics({ positionMs: 60_000 });
    await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
    await updateSession(testApp, { positionMs: 0 });
    expect(getPosition(testApp)).toBe(0);
  });

  it.each([3_600_000, -3_600_000])(
    'is right at the next poll after the wall clock moves by %d ms',
    async (shiftMs) => {
      const testApp = await startWithLyrics({ positionMs: 25_000 });
      jest.setSystemTime(Date.now() + shiftMs);
      const sessions = [buildSession({ positionMs: 25_000 })];
      testApp.fakes.mediaSessions.setSessions(sessions, { isSilent: true });
      await advanceTime(1000);
      expect(getActiveText(testApp)).toBe('Second line');
    },
  );

  it('discards a poll result that is older than an event', async () => {
    const testApp = await startWithLyrics({ positionMs: 25_000 });
    testApp.fakes.mediaSessions.readGate.hold();
    await advanceTime(1000);
    await updateSession(testApp, { positionMs: 95_000 });
    testApp.fakes.mediaSessions.readGate.release();
    await advanceTime();
    expect(getActiveText(testApp)).toBe('Fourth line');
  });
});

describe('poll', () => {
  it('reads the position once a second while playing', async () => {
    const { fakes } = await startWithLyrics();
    fakes.mediaSessions.readCount = 0;
    await advanceTime(60_000);
    expect(fakes.mediaSessions.readCount).toBe(60);
  });

  it('leaves no timer while paused', async () => {
    const testApp = await startWithLyrics();
    await updateSession(testApp, { state: 'paused' });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer while neither Home nor the overlay is visible', async () => {
    const { app } = await startWithLyrics();
    app.controllers.overlay.closeOverlay();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer while the screen is off', async () => {
    const { fakes } = await startWithLyrics();
    fakes.device.setState({ isScreenOn: false });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reads the position when the screen turns on', async () => {
    const testApp = await startWithLyrics();
    const { device, mediaSessions } = testApp.fakes;
    device.setState({ isScreenOn: false });
    mediaSessions.updateSession('session-1', { positionMs: 95_000 }, { isSilent: true });
    device.setState({ isScreenOn: true });
    await advanceTime();
    expect(getActiveText(testApp)).toBe('Fourth line');
  });
});

describe('session selection', () => {
  const buildOtherSession = (fields) => buildSession({ id: 'other', title: 'Other', ...fields });

  it('keeps playing music when a paused podcast updates', async () => {
    const testApp = await startWithLyrics();
    testApp.fakes.mediaSessions.putSession(buildOtherSession({ state: 'paused' }));
    expect(getTrackTitle(testApp)).toBe('Song');
  });

  it('keeps the player that started last when two update in turn', async () => {
    const testApp = await startWithLyrics();
    testApp.fakes.mediaSessions.putSession(buildOtherSession());
    testApp.fakes.mediaSessions.putSession(buildSession());
    expect(getTrackTitle(testApp)).toBe('Other');
  });

  it('keeps the current session when none is playing', async () => {
    const testApp = await startWithLyrics({ state: 'paused' });
    testApp.fakes.mediaSessions.putSession(buildOtherSession({ state: 'paused' }));
    expect(getTrackTitle(testApp)).toBe('Song');
  });

  it('ignores an untitled session', async () => {
    const testApp = await startWithLyrics();
    testApp.fakes.mediaSessions.putSession(buildOtherSession({ title: '' }));
    expect(getTrackTitle(testApp)).toBe('Song');
  });

  it('selects the next session when the selected player closes', async () => {
    const testApp = await startWithLyrics();
    testApp.fakes.mediaSessions.putSession(buildOtherSession({ state: 'paused' }));
    testApp.fakes.mediaSessions.removeSession('session-1');
    expect(getTrackTitle(testApp)).toBe('Other');
  });

  it('reports nothing playing when the last player closes', async () => {
    const { app, fakes } = await startWithLyrics();
    fakes.mediaSessions.removeSession('session-1');
    expect(app.stores.playback.getState().nowPlaying).toEqual({ kind: 'none' });
  });
});
