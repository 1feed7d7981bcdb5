import { createTrackId } from '@/core/createTrackId';
import { createLyricsEntry, getResultContent } from '@/core/lyricsEntry';
import type { Track } from '@/core/model';
import { FAKE_BASE_URL } from '../createFakes';
import type { LibraryItem } from '../initialState';
import { createSongResult, type Song } from './song';
import { songs } from './songs';
import { DEMO_PLAYER } from './songSession';

const DAY_MS = 24 * 60 * 60 * 1000;

const ADJECTIVES = 'Amber Borrowed Distant Early Hollow Little Northern Quiet Salt Velvet'.split(
  ' ',
);
const NOUNS =
  'Avenue Compass Engine Garden Harbour Letters Orchard Signal Tide Weather Window'.split(' ');
const ARTISTS = [
  'Low Meridian',
  'Juniper Relay',
  'Harbour Almanac',
  'Turnstile Choir',
  'Río Quieto',
  'Les Phares Bleus',
  'Northbound Atlas',
];

/** The names of a sample song need no normalization. */
export function createSongTrack({ title, artist, durationMs }: Song): Track {
  const id = createTrackId({ title, artist }, durationMs);
  return { id, title, artist, durationMs, album: null, sourcePackage: DEMO_PLAYER.sourcePackage };
}

export function createLibraryItem(
  song: Song,
  { ageDays = 0, manualMatch = false } = {},
): LibraryItem {
  const track = createSongTrack(song);
  const entry = createLyricsEntry({
    trackId: track.id,
    content: getResultContent(createSongResult(song)),
    origin: { kind: 'provider', baseUrl: FAKE_BASE_URL, resultId: song.id },
    manualMatch,
    now: Date.now() - Math.round(ageDays * DAY_MS),
  });
  return { track, entry };
}

/** Returns `count` distinct entries from the past year, each with the English song's lyrics. */
export function generateLibrary(count: number): LibraryItem[] {
  return Array.from({ length: count }, (_, index) => {
    const pickWord = (words: string[]): string => words[index % words.length] ?? '';
    const song = {
      ...songs.english,
      title: `${pickWord(ADJECTIVES)} ${pickWord(NOUNS)}`,
      artist: pickWord(ARTISTS),
      // The names repeat every 770 entries, and the duration then keeps the track ids distinct.
      durationMs: 190_000 + Math.floor(index / 770) * 1000,
    };
    return createLibraryItem(song, { ageDays: 24 + (index * 340) / count });
  });
}

/** Lacks the English song, so that playing it sends a request. */
export function createSampleLibrary(): LibraryItem[] {
  const { spanish, interlude, japanese, plain, english, longLines } = songs;
  return [
    createLibraryItem(spanish, { ageDays: 0.01, manualMatch: true }),
    createLibraryItem(interlude, { ageDays: 1 }),
    createLibraryItem(japanese, { ageDays: 4 }),
    createLibraryItem(plain, { ageDays: 6 }),
    createLibraryItem(
      { ...longLines, title: 'Marée Haute', artist: 'Les Phares Bleus' },
      { ageDays: 12 },
    ),
    createLibraryItem({ ...english, title: 'Copper Sky' }, { ageDays: 20 }),
    createLibraryItem(
      { ...interlude, title: 'Winter Radio', artist: 'Low Meridian' },
      { ageDays: 23 },
    ),
    ...generateLibrary(16),
  ];
}
