import { storageKeys } from '@/services/storage/schema';
import type { Fakes } from '../createFakes';
import type { LibraryItem } from '../initialState';
import type { Scenario, Scenarios } from '../preview/scenario';
import { createLibraryItem, generateLibrary } from '../songs/sampleLibrary';
import type { Song } from '../songs/song';
import { generateSong, songs } from '../songs/songs';

const SEARCH_FIELD = 'Search title or artist';

const library: Scenario = { screen: 'Library', isSongCached: true };
const silentLibrary: Scenario = { screen: 'Library', song: null };

function createEntryScenario(song: Song, fields: Partial<LibraryItem['entry']> = {}): Scenario {
  const { track, entry } = createLibraryItem(song, { ageDays: 4 });
  const item = { track, entry: { ...entry, ...fields } };
  return { screen: 'LibraryEntry', song: null, library: [item] };
}

const englishEntry = createEntryScenario(songs.english);

function createRefreshScenario(prepare: (fakes: Fakes) => void, finalText: string): Scenario {
  return {
    ...englishEntry,
    prepare,
    async run({ ui }) {
      await ui.press('Refresh');
      await ui.waitFor(finalText);
    },
  };
}

/** Large lyrics fill the cache with few entries, which keeps the scenario quick to start. */
function generateFullLibrary(): LibraryItem[] {
  const plainText = 'La la la\n'.repeat(20_000);
  return generateLibrary(255).map(({ track, entry }) => ({
    track,
    entry: { ...entry, synced: false, lines: [], plainText },
  }));
}

export const scenarios: Scenarios = {
  'library-with-overlay': { screen: 'Library', overlay: 'expanded' },
  library,
  'library-loading': {
    ...silentLibrary,
    prepare: ({ cacheStorage }) => {
      cacheStorage.gate.hold();
    },
  },
  'library-failed': {
    ...silentLibrary,
    prepare: ({ cacheStorage }) => {
      cacheStorage.isReadFailing = true;
    },
  },
  'library-empty': { ...silentLibrary, library: [] },
  'library-large': {
    ...silentLibrary,
    get library() {
      return generateLibrary(2000);
    },
  },
  'library-full': {
    ...silentLibrary,
    get library() {
      return generateFullLibrary();
    },
  },
  'library-long-titles': {
    ...silentLibrary,
    library: [
      createLibraryItem(songs.longTitle, { ageDays: 1, manualMatch: true }),
      createLibraryItem({ ...songs.longTitle, durationMs: 200_000 }, { ageDays: 2 }),
      createLibraryItem(songs.arabic, { ageDays: 3 }),
      createLibraryItem({ ...songs.english, title: 'track_07_final', artist: '' }, { ageDays: 40 }),
      createLibraryItem({ ...songs.plain, title: songs.longTitle.title }, { ageDays: 500 }),
    ],
  },
  'library-swiped': {
    ...library,
    run: ({ ui }) => ui.drag(`${songs.interlude.title},`, { x: -120 }),
  },
  'library-search': { ...library, run: ({ ui }) => ui.type(SEARCH_FIELD, 'meridain') },
  'library-no-match': { ...library, run: ({ ui }) => ui.type(SEARCH_FIELD, 'volcano') },
  'library-clear-all': { ...library, run: ({ ui }) => ui.press('Clear all') },

  'library-entry': englishEntry,
  'library-entry-plain': createEntryScenario(songs.plain),
  'library-entry-file': createEntryScenario(songs.japanese, {
    manualMatch: true,
    origin: { kind: 'file', fileName: 'yoake-no-chizu.lrc' },
  }),
  'library-entry-arabic': createEntryScenario(songs.arabic),
  'library-entry-long-title': createEntryScenario(songs.longTitle, { manualMatch: true }),
  'library-entry-2000-lines': createEntryScenario(generateSong(2000)),
  'library-entry-loading': {
    ...englishEntry,
    prepare: ({ cacheStorage }) => {
      cacheStorage.gate.hold();
    },
  },
  'library-entry-unreadable': {
    ...englishEntry,
    prepare: ({ cacheStorage }) => {
      const trackId = createLibraryItem(songs.english).track.id;
      cacheStorage.rows.set(storageKeys.getLyricsKey(trackId), '{');
    },
  },
  'library-entry-delete': { ...englishEntry, run: ({ ui }) => ui.press('Delete') },
  'library-entry-refreshing': createRefreshScenario(({ lyricsProvider }) => {
    lyricsProvider.gate.hold();
  }, 'Refresh'),
  'library-entry-refreshed': createRefreshScenario(() => undefined, 'Already up to date'),
  'library-entry-refresh-failed': createRefreshScenario(({ lyricsProvider }) => {
    lyricsProvider.failure = 'server-error';
  }, "Couldn't reach"),
};
