import { startWithLyrics, updateSession } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const MINUTE_MS = 60_000;

async function startPaused(settings = { autoShow: true }) {
  const testApp = await startWithLyrics({}, { settings });
  await updateSession(testApp, { state: 'paused' });
  return testApp;
}

it('hides the overlay 10 minutes after a pause', async () => {
  const { fakes } = await startPaused();
  await advanceTime(10 * MINUTE_MS - 1);
  const wasShown = fakes.overlayWindow.isShown();
  await advanceTime(1);
  expect([wasShown, fakes.overlayWindow.isShown()]).toEqual([true, false]);
});

it('hides the overlay 10 minutes after the last session ends', async () => {
  const { fakes } = await startWithLyrics({}, { settings: { autoShow: true } });
  fakes.mediaSessions.removeSession('session-1');
  await advanceTime(10 * MINUTE_MS);
  expect(fakes.overlayWindow.isShown()).toBe(false);
});

it('keeps the overlay when auto-show is off', async () => {
  const { fakes } = await startPaused({ autoShow: false });
  await advanceTime(11 * MINUTE_MS);
  expect(fakes.overlayWindow.isShown()).toBe(true);
});

it('keeps the overlay when playback resumes', async () => {
  const testApp = await startPaused();
  await advanceTime(9 * MINUTE_MS);
  await updateSession(testApp, { state: 'playing' });
  await advanceTime(2 * MINUTE_MS);
  expect(testApp.fakes.overlayWindow.isShown()).toBe(true);
});

it('restarts the deadline when the user shows the overlay', async () => {
  const { app, fakes } = await startPaused();
  await advanceTime(9 * MINUTE_MS);
  app.controllers.overlay.closeOverlay();
  app.controllers.overlay.showOverlay();
  await advanceTime(9 * MINUTE_MS);
  expect(fakes.overlayWindow.isShown()).toBe(true);
});

it('hides the overlay as the screen turns on after the deadline', async () => {
  const { fakes } = await startPaused();
  fakes.device.setState({ isScreenOn: false });
  jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
  fakes.device.setState({ isScreenOn: true });
  expect(fakes.overlayWindow.isShown()).toBe(false);
});

it('hides the overlay within 10 minutes after the wall clock moves back', async () => {
  const { fakes } = await startPaused();
  fakes.device.setState({ isScreenOn: false });
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  fakes.device.setState({ isScreenOn: true });
  await advanceTime(10 * MINUTE_MS);
  expect(fakes.overlayWindow.isShown()).toBe(false);
});
