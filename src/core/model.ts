// Every `...At` field is a Unix timestamp in milliseconds.

export interface TrackMetadata {
  title: string;
  artist: string;
  sourcePackage: string;
}

/** `title` and `artist` are the player's own strings; `id` derives from their normalized form. */
export interface Track extends TrackMetadata {
  id: string;
  album: string | null;
  durationMs: number | null;
}

export interface LyricLine {
  index: number;
  timeMs: number;
  text: string;
}

/** Synced lyrics have `lines` in time order and no `plainText`; plain lyrics have the reverse. */
export interface LyricsContent {
  synced: boolean;
  lines: LyricLine[];
  plainText: string | null;
}

export type LyricsOrigin =
  { kind: 'provider'; baseUrl: string; resultId: string } | { kind: 'file'; fileName: string };

export interface LyricsEntry extends LyricsContent {
  /** Changes when the track or the content changes. */
  id: string;
  trackId: string;
  language: string | null;
  fetchedAt: number;
  lastUsedAt: number;
  /** UTF-8 size of the stored rows, translations included; 0 until the entry is stored. */
  sizeBytes: number;
  manualMatch: boolean;
  origin: LyricsOrigin;
}

/** A cache entry without its content. */
export interface LyricsSummary extends Pick<
  LyricsEntry,
  'synced' | 'manualMatch' | 'lastUsedAt' | 'sizeBytes'
> {
  track: Track;
}

export interface TranslationEntry {
  lyricsId: string;
  targetLang: string;
  /** One element for each element of `getLyricsTexts(entry)`. */
  lines: string[];
  createdAt: number;
}

/** A record from the lyrics provider. */
export type LyricsResult = {
  id: string;
  title: string;
  artist: string;
  durationMs: number | null;
} & (
  { synced: true; lines: { timeMs: number; text: string }[] } | { synced: false; plainText: string }
);

/** A reading of one player's media session. */
export interface MediaSession extends TrackMetadata {
  id: string;
  playerLabel: string;
  album: string | null;
  durationMs: number | null;
  /** A local file; changes when the artwork changes. */
  artworkUri: string | null;
  isAdvertisement: boolean;
  /** `buffering` includes connecting and skipping. */
  state: 'playing' | 'buffering' | 'paused' | 'stopped';
  /** The position at `positionUpdatedAt`; null when the player reports none. */
  positionMs: number | null;
  positionUpdatedAt: number;
  /** A positive multiple of normal speed. */
  speed: number;
  canSeek: boolean;
}

export interface PlaybackState {
  trackId: string;
  /** The position at `positionUpdatedAt`; null when the player reports none. */
  positionMs: number | null;
  positionUpdatedAt: number;
  /** True while buffering too. */
  playing: boolean;
  /** Track milliseconds per clock millisecond: 0 while paused or buffering. */
  rate: number;
  canSeek: boolean;
}
