import { act } from '@testing-library/react-native';
import type { MediaSession } from '@/core/model';
import { selectEntry } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import { buildEntry, buildSession, buildTrack } from './builders';
import { advanceTime, startTestApp, type TestApp, type TestAppOptions } from './startTestApp';

/** Starts the app with one session, as `buildSession(fields)` gives it, and the overlay showing. */
export async function startWithOverlay(
  fields: Partial<MediaSession> = {},
  options: TestAppOptions = {},
): Promise<TestApp> {
  const testApp = await startTestApp({ sessions: [buildSession(fields)], ...options });
  testApp.app.controllers.overlay.showOverlay();
  await advanceTime();
  return testApp;
}

/** As `startWithOverlay`, with the lyrics of `buildEntry()` cached, so that they show at once. */
export function startWithLyrics(
  fields: Partial<MediaSession> = {},
  options: TestAppOptions = {},
): Promise<TestApp> {
  const library = [{ track: buildTrack(), entry: buildEntry() }];
  return startWithOverlay(fields, { library, ...options });
}

/** Changes the session of `buildSession()` and settles the app's reaction. */
export async function updateSession({ fakes }: TestApp, changes: Partial<MediaSession>) {
  await act(async () => fakes.mediaSessions.updateSession('session-1', changes));
  await advanceTime();
}

export function getActiveText({ app }: TestApp) {
  const entry = selectEntry(app.stores.lyrics.getState());
  return entry?.lines[app.stores.sync.getState().activeLineIndex]?.text ?? null;
}

export function getTrackTitle({ app }: TestApp) {
  return selectTrack(app.stores.playback.getState())?.title ?? null;
}

export function getLookupStatus({ app }: TestApp) {
  return app.stores.lyrics.getState().lookup.status;
}

/** Returns an array that receives each later value of `activeLineIndex`. */
export function recordLineIndexes({ app }: TestApp) {
  const lineIndexes: number[] = [];
  app.stores.sync.subscribe((state, previous) => {
    if (state.activeLineIndex !== previous.activeLineIndex) lineIndexes.push(state.activeLineIndex);
  });
  return lineIndexes;
}

/** Runs pending promise callbacks and no timer, not even one of 0 ms, as a paused React host does. */
export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}
