import { startWithLyrics, updateSession } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const getOffset = ({ app }) => app.stores.sync.getState().trackOffsetMs;

async function startWithOffset(offsetMs, sessionFields = {}) {
  const testApp = await startWithLyrics(sessionFields);
  testApp.app.controllers.offset.adjustTrackOffset(offsetMs);
  await advanceTime();
  return testApp;
}

it.each([
  [5500, 5000],
  [-5500, -5000],
])('clamps an offset of %d ms to %d ms', async (offsetMs, expectedMs) => {
  expect(getOffset(await startWithOffset(offsetMs))).toBe(expectedMs);
});

it('resets the offset to 0', async () => {
  const testApp = await startWithOffset(500);
  testApp.app.controllers.offset.resetTrackOffset();
  await advanceTime();
  expect(getOffset(testApp)).toBe(0);
});

it("does not apply a track's offset to the next track", async () => {
  const testApp = await startWithOffset(500);
  await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
  expect(getOffset(testApp)).toBe(0);
});

it('applies the saved offset once a late duration arrives', async () => {
  const testApp = await startWithOffset(500);
  await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
  await updateSession(testApp, { title: 'Song', durationMs: null });
  await advanceTime(800);
  await updateSession(testApp, { durationMs: 201_000 });
  expect(getOffset(testApp)).toBe(500);
});

it.each([null, 200_000])(
  'keeps an offset set at duration %p when the final duration arrives',
  async (durationMs) => {
    const testApp = await startWithOffset(500, { durationMs });
    await updateSession(testApp, { durationMs: 201_000 });
    expect(getOffset(testApp)).toBe(500);
  },
);

it('saves an offset set before a late duration for the next play', async () => {
  const testApp = await startWithOffset(500, { durationMs: null });
  await updateSession(testApp, { durationMs: 201_000 });
  await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
  await updateSession(testApp, { title: 'Song', durationMs: 201_000 });
  expect(getOffset(testApp)).toBe(500);
});

it('leaves no offset under the id without a duration', async () => {
  const testApp = await startWithOffset(500, { durationMs: null });
  await updateSession(testApp, { durationMs: 201_000 });
  await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
  await updateSession(testApp, { title: 'Song', durationMs: null });
  expect(getOffset(testApp)).toBe(0);
});

it('adds a change made during the load to the saved offset', async () => {
  const testApp = await startWithOffset(500);
  await updateSession(testApp, { title: 'Next', durationMs: 180_000 });
  testApp.fakes.preferencesStorage.gate.hold();
  await updateSession(testApp, { title: 'Song', durationMs: 201_000 });
  testApp.app.controllers.offset.adjustTrackOffset(100);
  testApp.fakes.preferencesStorage.gate.release();
  await advanceTime();
  expect(getOffset(testApp)).toBe(600);
});

it('applies the offset and reports a failed write', async () => {
  const testApp = await startWithLyrics();
  testApp.fakes.preferencesStorage.isWriteFailing = true;
  testApp.app.controllers.offset.adjustTrackOffset(500);
  await advanceTime();
  expect([getOffset(testApp), testApp.app.stores.toast.getState().toast.text]).toEqual([
    500,
    "Couldn't save the timing for this song.",
  ]);
});
