import type { Fakes } from '../createFakes';
import type { Preview, Scenario, Scenarios } from '../preview/scenario';
import type { UiActions } from '../preview/uiActions';
import { createSongResult } from '../songs/song';
import { songs } from '../songs/songs';

const SEARCH_LABEL = 'Search languages';

const translatedOverlay = {
  song: songs.spanish,
  overlay: 'expanded',
  settings: { isTranslationEnabled: true },
} satisfies Scenario;

const translationSettings = {
  screen: 'Settings',
  settings: { targetLang: 'ja' },
  run: ({ ui }) => ui.scrollTo('Translate to'),
} satisfies Scenario;

function holdDownloads({ translator }: Fakes): void {
  translator.downloadGate.hold();
}

function failDownloads({ translator }: Fakes): void {
  translator.isDownloadFailing = true;
}

async function requestModel({ ui }: Preview & { ui: UiActions }): Promise<void> {
  await ui.scrollTo('Translate to');
  await ui.press('Get Japanese');
}

export const scenarios: Scenarios = {
  'translation-list': translatedOverlay,
  'translation-roller': {
    ...translatedOverlay,
    isPremium: true,
    settings: { isTranslationEnabled: true, mode: 'roller' },
  },
  'translation-plain': {
    ...translatedOverlay,
    library: [],
    results: [createSongResult({ ...songs.spanish, format: 'plain' })],
  },
  'translation-preparing': { ...translatedOverlay, prepare: holdDownloads },
  'translation-waiting-for-wifi': {
    ...translatedOverlay,
    network: 'other',
    settings: { isTranslationEnabled: true, isWifiRequiredForDownload: true },
  },
  'translation-unavailable': { ...translatedOverlay, prepare: failDownloads },
  'translation-same-language': { ...translatedOverlay, song: songs.english },
  'translation-unsupported-language': {
    ...translatedOverlay,
    prepare: ({ translator }) => {
      translator.identifiedLanguage = 'und';
    },
  },
  'translation-offline': {
    ...translatedOverlay,
    network: 'none',
    isSongCached: true,
    prepare: ({ translator }) => {
      translator.downloadedModels.add('es');
    },
  },

  'model-not-downloaded': translationSettings,
  'model-downloading': { ...translationSettings, prepare: holdDownloads, run: requestModel },
  'model-downloaded': { ...translationSettings, run: requestModel },
  'model-failed': { ...translationSettings, prepare: failDownloads, run: requestModel },
  'model-offline': { ...translationSettings, network: 'none', run: requestModel },
  'model-waiting-for-wifi': {
    ...translationSettings,
    network: 'other',
    settings: { targetLang: 'ja', isWifiRequiredForDownload: true },
    run: requestModel,
  },

  language: { screen: 'Language' },
  'language-downloads': {
    screen: 'Language',
    settings: { targetLang: 'pt' },
    prepare: (fakes) => {
      fakes.translator.downloadedModels.add('es');
      holdDownloads(fakes);
    },
    run: ({ app }) => {
      app.controllers.translation.downloadModel('pt');
    },
  },
  'language-search': { screen: 'Language', run: ({ ui }) => ui.type(SEARCH_LABEL, 'espanol') },
  'language-no-match': { screen: 'Language', run: ({ ui }) => ui.type(SEARCH_LABEL, 'Klingon') },

  privacy: { screen: 'Privacy' },
  'privacy-scrolled': { screen: 'Privacy', run: ({ ui }) => ui.scrollTo('About translations') },
};
