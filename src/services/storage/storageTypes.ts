import type { LyricsEntry, LyricsSummary, Track, TranslationEntry } from '@/core/model';
import type { Settings } from '@/core/settings';
import type { Subscribe } from '@/services/dependencies/subscription';

// In each interface, an invalid row reads as absent and a storage failure rejects.

export interface LyricsCache {
  /** Reads only that track's rows. */
  readEntry: (trackId: string) => Promise<LyricsEntry | null>;
  /** Sets `lastUsedAt`. Does nothing when the entry is absent. */
  markEntryUsed: (trackId: string, now: number) => Promise<void>;
  /**
   * Stores `entry` and evicts to stay within the size limit. Returns the track's entry after the
   * write, which is the existing one when that is a manual match and `entry` is not.
   */
  writeEntry: (track: Track, entry: LyricsEntry) => Promise<LyricsEntry>;
  /** Returns null unless the stored translation was made from the text of `entry`. */
  readTranslation: (entry: LyricsEntry, targetLang: string) => Promise<TranslationEntry | null>;
  /** Also records the entry's `language`. Does nothing unless `entry` is the stored one. */
  writeTranslation: (
    entry: LyricsEntry,
    translation: TranslationEntry,
    sourceLanguage: string,
  ) => Promise<void>;
  /** Most recently used first. */
  listSummaries: () => Promise<LyricsSummary[]>;
  deleteEntry: (trackId: string) => Promise<void>;
  deleteAllEntries: () => Promise<void>;
  /** Notifies after each change to the stored entries. */
  subscribe: Subscribe<void>;
}

export interface StoredEntitlement {
  rollerUnlocked: boolean;
  verifiedAt: number | null;
  hasOpenedPremium: boolean;
}

export interface Preferences {
  /** A missing or invalid field takes its value from `defaults`. */
  readSettings: (defaults: Settings) => Promise<Settings>;
  /** Writes only the fields of `changes`. */
  writeSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Returns 0 when the track has no offset. */
  readTrackOffset: (trackId: string) => Promise<number>;
  writeTrackOffset: (track: Track, offsetMs: number) => Promise<void>;
  readEntitlement: () => Promise<StoredEntitlement | null>;
  writeEntitlement: (entitlement: StoredEntitlement) => Promise<void>;
}
