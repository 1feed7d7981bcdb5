import type { ProviderFailure } from '../fakeLyricsProvider';
import type { Scenario, Scenarios } from '../preview/scenario';
import { generateCandidates } from '../songs/sampleResults';
import { createSongResult } from '../songs/song';
import { songs } from '../songs/songs';
import { createSongSession } from '../songs/songSession';

function createFailureScenario(failure: ProviderFailure): Scenario {
  return {
    screen: 'Search',
    prepare({ lyricsProvider }) {
      lyricsProvider.failure = failure;
    },
  };
}

function createFileScenario(text: string): Scenario {
  return {
    screen: 'Search',
    song: songs.missing,
    prepare({ filePicker }) {
      filePicker.file = { name: 'Basement Tape.lrc', text };
    },
    run: ({ ui }) => ui.press('Use a lyrics file'),
  };
}

export const scenarios: Scenarios = {
  'search-with-overlay': { screen: 'Search', overlay: 'expanded' },
  search: { screen: 'Search' },
  'search-searching': {
    screen: 'Search',
    prepare({ lyricsProvider }) {
      lyricsProvider.gate.hold();
    },
  },
  'search-no-results': { screen: 'Search', song: songs.missing },
  'search-offline': { screen: 'Search', network: 'none' },
  'search-rate-limited': createFailureScenario('rate-limited'),
  'search-error': createFailureScenario('server-error'),
  'search-no-source': { screen: 'Search', settings: { lyricsBaseUrl: '' } },
  'search-blank': {
    screen: 'Search',
    async run({ ui }) {
      await ui.type('Title', '');
      await ui.type('Artist', '');
      await ui.submit('Artist');
    },
  },
  'search-200-results': { screen: 'Search', results: generateCandidates(200) },
  'search-long-title': {
    screen: 'Search',
    song: songs.longTitle,
    results: [
      createSongResult(songs.longTitle),
      { ...createSongResult(songs.longTitle), id: 'extended', durationMs: 542_000 },
      {
        ...createSongResult({ ...songs.longTitle, format: 'plain' }),
        id: 'plain',
        durationMs: null,
      },
    ],
  },
  'search-arabic': { screen: 'Search', song: songs.arabic },
  'search-song-changed': {
    screen: 'Search',
    run({ fakes }) {
      fakes.mediaSessions.putSession(createSongSession(songs.spanish));
    },
  },
  'search-file-imported': createFileScenario(
    '[00:10.00]Four tracks and a borrowed amp\n[01:20.00]The boiler humming out of key\n[01:50.00]We leave it in',
  ),
  'search-file-empty': createFileScenario(''),
  'search-file-not-text': createFileScenario('ID3\u0003\u0000'),
  'search-file-not-utf-8': createFileScenario('[00:17.00]Caf\ufffd lights below'),
  'search-file-too-large': createFileScenario('[00:17.00]Rope and rain\n'.repeat(25_000)),
};
