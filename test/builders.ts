// With their defaults, the four builders describe one song, so the result matches the session.
import { createTrackId } from '@/core/createTrackId';
import type { LyricsEntry, LyricsResult, MediaSession, Track } from '@/core/model';
import { FAKE_BASE_URL } from '@dev/createFakes';

const SONG = { title: 'Song', artist: 'Band', durationMs: 201_000 };

const LINES = [
  { timeMs: 10_000, text: 'First line' },
  { timeMs: 20_000, text: 'Second line' },
  { timeMs: 30_000, text: 'Third line' },
  { timeMs: 90_000, text: 'Fourth line' },
  { timeMs: 100_000, text: 'Fifth line' },
];

/** Plays from position 0, as of the call. */
export function buildSession(fields: Partial<MediaSession> = {}): MediaSession {
  return {
    ...SONG,
    id: 'session-1',
    sourcePackage: 'org.example.player',
    playerLabel: 'Demo Player',
    album: 'Album',
    artworkUri: null,
    isAdvertisement: false,
    state: 'playing',
    positionMs: 0,
    positionUpdatedAt: Date.now(),
    speed: 1,
    canSeek: true,
    ...fields,
  };
}

/** The default `id` is the app's id for these names, provided that they need no normalization. */
export function buildTrack(fields: Partial<Track> = {}): Track {
  const track = { ...SONG, sourcePackage: 'org.example.player', album: 'Album', ...fields };
  return { id: createTrackId(track, track.durationMs), ...track };
}

type ResultFields = Partial<Pick<LyricsResult, 'id' | 'title' | 'artist' | 'durationMs'>> & {
  lines?: { timeMs: number; text: string }[];
  plainText?: string;
};

/** Synced, unless `plainText` is given. */
export function buildResult({
  lines = LINES,
  plainText,
  ...fields
}: ResultFields = {}): LyricsResult {
  const record = { ...SONG, id: 'r1', ...fields };
  if (plainText !== undefined) return { ...record, synced: false, plainText };
  return { ...record, synced: true, lines };
}

/** Synced, unless `plainText` is given. */
export function buildEntry(fields: Partial<LyricsEntry> = {}): LyricsEntry {
  const trackId = fields.trackId ?? buildTrack().id;
  const synced = typeof fields.plainText !== 'string';
  return {
    id: `${trackId}-entry`,
    trackId,
    synced,
    lines: synced ? LINES.map((line, index) => ({ index, ...line })) : [],
    plainText: null,
    language: null,
    fetchedAt: 1_700_000_000_000,
    lastUsedAt: 1_700_000_000_000,
    sizeBytes: 0,
    manualMatch: false,
    origin: { kind: 'provider', baseUrl: FAKE_BASE_URL, resultId: 'r1' },
    ...fields,
  };
}
