import type { Scenario, Scenarios } from '../preview/scenario';

const LYRICS_SOURCE: Scenario = {
  screen: { name: 'Settings', params: { section: 'lyrics-source' } },
};

export const scenarios: Scenarios = {
  'settings-with-overlay': {
    overlay: 'expanded',
    foreground: 'app',
    run: ({ ui }) => ui.press('Settings'),
  },
  'settings-source-with-overlay': { ...LYRICS_SOURCE, overlay: 'expanded' },
  settings: { screen: 'Settings', settings: { globalOffsetMs: 300 } },
  'settings-roller': { screen: 'Settings', isPremium: true, settings: { mode: 'roller' } },
  'settings-largest': {
    screen: 'Settings',
    settings: { fontSize: 32, transparency: 90, globalOffsetMs: -5000 },
  },
  'settings-source': LYRICS_SOURCE,
  'settings-source-empty': { ...LYRICS_SOURCE, settings: { lyricsBaseUrl: '' } },
  'settings-source-testing': {
    ...LYRICS_SOURCE,
    run: async ({ ui, fakes }) => {
      fakes.lyricsProvider.gate.hold();
      await ui.press('Test');
    },
  },
  'settings-source-connected': { ...LYRICS_SOURCE, run: ({ ui }) => ui.press('Test') },
  'settings-source-failed': {
    ...LYRICS_SOURCE,
    run: async ({ ui, fakes }) => {
      fakes.lyricsProvider.failure = 'not-found';
      await ui.press('Test');
    },
  },
  'settings-source-invalid': {
    ...LYRICS_SOURCE,
    run: async ({ ui }) => {
      await ui.type('Address', 'http://lyrics.example.org');
      await ui.submit('Address');
    },
  },
  'settings-source-discard': {
    ...LYRICS_SOURCE,
    run: async ({ ui }) => {
      await ui.type('Address', 'my lyrics');
      await ui.press('Back');
    },
  },
  'settings-battery-help': { ...LYRICS_SOURCE, run: ({ ui }) => ui.press('Lyrics keep closing?') },
};
