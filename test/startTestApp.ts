import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import type { CuelineApp } from '@/controllers/cuelineApp';
import { createApp } from '@/createApp';
import type { AppConfig } from '@/services/dependencies/dependencies';
import { createFakeDependencies, createFakes, FAKE_CONFIG, type Fakes } from '@dev/createFakes';
import { applyInitialState, type InitialState } from '@dev/initialState';
import { buildResult } from './builders';
import { createFakeTranslator } from './fakeTranslator';

export interface TestAppOptions extends InitialState {
  config?: Partial<AppConfig>;
  /** Runs just before the app starts. */
  prepare?: (fakes: Fakes) => void | Promise<void>;
}

export interface TestApp {
  app: CuelineApp;
  fakes: Fakes;
}

/** Advances the fake clock and settles promises and renders. Without `ms`, it only settles. */
export async function advanceTime(ms = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function launchApp(fakes: Fakes, options: TestAppOptions): Promise<TestApp> {
  await applyInitialState(fakes, options);
  await options.prepare?.(fakes);
  const config = { ...FAKE_CONFIG, ...options.config };
  const app = createApp(createFakeDependencies(fakes, { config, LinearGradient: View }));
  await advanceTime();
  return { app, fakes };
}

/**
 * Starts the app with Jest's fake timers. By default both permissions are granted, the phone is on
 * Wi-Fi, the Activity is visible, nothing plays, and the lyrics source has `buildResult()`.
 */
export function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  // Installing the clock anew drops an earlier test's timers. Keeping the time keeps the timestamps
  // of sessions that were built before this call.
  jest.useFakeTimers({ now: options.sessions?.[0]?.positionUpdatedAt ?? Date.now() });
  return launchApp(createFakes(createFakeTranslator), { results: [buildResult()], ...options });
}

/** Ends the app's process and starts it on the same fakes. Unmount a rendered app first. */
export function restartTestApp(fakes: Fakes, options: TestAppOptions = {}): Promise<TestApp> {
  const { device, permissions, mediaSessions, overlayWindow, billing, translator } = fakes;
  jest.useFakeTimers({ now: Date.now() });
  for (const { emitter } of [device, permissions, mediaSessions, overlayWindow, billing]) {
    emitter.removeAllListeners();
  }
  for (const gate of [
    fakes.lyricsProvider.gate,
    translator.downloadGate,
    translator.translationGate,
    billing.buyGate,
    billing.restoreGate,
  ]) {
    gate.discardHeldCalls();
  }
  overlayWindow.hideOverlay();
  return launchApp(fakes, options);
}

/** Restarts without the app's data. The store account keeps its purchases. */
export function reinstallTestApp(fakes: Fakes, options: TestAppOptions = {}): Promise<TestApp> {
  fakes.cacheStorage.rows.clear();
  fakes.preferencesStorage.rows.clear();
  fakes.secureStorage.items.clear();
  fakes.translator.downloadedModels = new Set(['en']);
  return restartTestApp(fakes, options);
}
