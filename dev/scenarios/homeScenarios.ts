import type { Scenario, Scenarios } from '../preview/scenario';
import { songs } from '../songs/songs';

const FRESH_INSTALL: Scenario = {
  permissions: { overlay: false, notificationAccess: false },
  song: null,
  library: [],
  settings: { lyricsBaseUrl: '' },
};

const returnWithoutGrant: Scenario['run'] = async ({ ui, fakes }) => {
  await ui.press('Grant Notification access');
  await ui.wait(100);
  fakes.permissions.returnFromSettings();
  await ui.scrollTo('Open App info');
};

/** A cover in one shade of grey: `level` is 0 for black and 255 for white. */
function createFlatCover(level: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8" fill="rgb(${level},${level},${level})"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const scenarios: Scenarios = {
  'fresh-install': FRESH_INSTALL,
  'onboarding-one-granted': { permissions: { notificationAccess: false } },
  'onboarding-restricted': { permissions: { notificationAccess: false }, run: returnWithoutGrant },
  'onboarding-granted': { screen: 'Onboarding' },
  'onboarding-with-overlay': { screen: 'Onboarding', overlay: 'expanded' },

  'home-fresh-install': { ...FRESH_INSTALL, screen: 'Home' },
  'home-one-banner': { permissions: { overlay: false }, screen: 'Home' },
  'home-restricted': { ...FRESH_INSTALL, screen: 'Home', run: returnWithoutGrant },
  'home-empty': { song: null },
  'home-advertisement': { session: { isAdvertisement: true } },

  'home-playing': {},
  'home-paused': { song: songs.spanish, isPaused: true, isPremium: true },
  'home-intro': { positionMs: 0, isPaused: true },
  'home-plain': { song: songs.plain },
  'home-right-to-left': { song: songs.arabic },
  'home-long-title': {
    song: songs.longTitle,
    session: { playerLabel: 'The Extraordinarily Well-Named Music Player' },
  },
  'home-no-cover': { song: songs.japanese, session: { artworkUri: null } },
  'home-white-cover': { session: { artworkUri: createFlatCover(255) } },
  'home-black-cover': { session: { artworkUri: createFlatCover(0) } },
  'home-unknown-position': { session: { positionMs: null, durationMs: null } },

  'home-searching': {
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.gate.hold();
    },
  },
  'home-not-found': { song: songs.missing },
  'home-offline-cached': { network: 'none', isSongCached: true },
  'home-offline-missing': { song: songs.missing, network: 'none' },
  'home-no-source': { song: songs.missing, settings: { lyricsBaseUrl: '' } },
  'home-unreachable': {
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.failure = 'timeout';
    },
  },
  'home-rate-limited': {
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.failure = 'rate-limited';
    },
  },
  'home-not-played': { song: songs.missing, session: { state: 'paused' } },
  'home-long-media': { song: songs.missing, session: { durationMs: 4_500_000 } },

  'home-overlay-expanded': { overlay: 'expanded', foreground: 'app' },
  'home-overlay-minimized': { overlay: 'minimized', foreground: 'app' },
  'home-overlay-locked': { overlay: 'locked', foreground: 'app' },
  'home-overlay-refused': {
    prepare: ({ overlayWindow }) => {
      overlayWindow.isRefused = true;
    },
    run: ({ ui }) => ui.press('Floating lyrics'),
  },
};
