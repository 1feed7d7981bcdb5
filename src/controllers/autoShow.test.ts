import { buildSession } from '@test/builders';
import { flushPromises, updateSession } from '@test/playbackHelpers';
import { advanceTime, startTestApp } from '@test/startTestApp';

// `flushPromises` runs no timer, because none fires while the React host is paused.

function startInBackground(fields = {}, options = {}) {
  return startTestApp({
    settings: { autoShow: true },
    isActivityVisible: false,
    sessions: [buildSession(fields)],
    ...options,
  });
}

async function pauseAndResume(testApp, pauseMs) {
  await updateSession(testApp, { state: 'paused' });
  jest.setSystemTime(Date.now() + pauseMs);
  await updateSession(testApp, { state: 'playing' });
}

it('shows the overlay for a session that plays in the first snapshot', async () => {
  const { fakes } = await startInBackground();
  expect(fakes.overlayWindow.isShown()).toBe(true);
});

it('shows the overlay through promises alone when playback starts', async () => {
  const { fakes } = await startInBackground({ state: 'paused' });
  fakes.mediaSessions.updateSession('session-1', { state: 'playing' });
  await flushPromises();
  expect(fakes.overlayWindow.isShown()).toBe(true);
});

it.each([
  ['the setting is off', {}, { settings: { autoShow: false } }],
  ['a permission is missing', {}, { permissions: { overlay: false } }],
  ['an advertisement plays', { isAdvertisement: true }, {}],
  ['the session is untitled', { title: '' }, {}],
  ['the media is over 20 minutes', { durationMs: 1_200_001 }, {}],
])('does nothing when %s', async (_, fields, options) => {
  const { fakes } = await startInBackground(fields, options);
  expect(fakes.overlayWindow.showCount).toBe(0);
});

it.each([
  [59_999, false],
  [60_000, true],
])('after closing and a pause of %d ms, shows the overlay: %s', async (pauseMs, expected) => {
  const testApp = await startInBackground();
  testApp.app.controllers.overlay.closeOverlay();
  await pauseAndResume(testApp, pauseMs);
  expect(testApp.fakes.overlayWindow.isShown()).toBe(expected);
});

it('stays suppressed across a long advertisement break', async () => {
  const testApp = await startInBackground();
  testApp.app.controllers.overlay.closeOverlay();
  await updateSession(testApp, { isAdvertisement: true });
  jest.setSystemTime(Date.now() + 90_000);
  await updateSession(testApp, { isAdvertisement: false });
  expect(testApp.fakes.overlayWindow.isShown()).toBe(false);
});

it('mirrors the setting to the notification listener', async () => {
  const { app, fakes } = await startTestApp();
  app.controllers.settings.saveSettings({ autoShow: true });
  await advanceTime();
  expect(fakes.mediaSessions.isBackgroundStartEnabled).toBe(true);
});
