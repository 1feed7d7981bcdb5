import type { LyricsEntry } from '@/core/model';
import { createLyricsCache } from '@/services/storage/lyricsCache';
import { createFakeStorage, type FakeStorage } from '@dev/fakeStorage';
import { buildEntry, buildTrack } from './builders';

/** A real cache over fake storage, with shorthands that name an entry by its track id. */
export function createTestCache(maxSizeBytes?: number, storage: FakeStorage = createFakeStorage()) {
  const cache = createLyricsCache(storage, maxSizeBytes);
  return {
    cache,
    storage,
    writeEntry: (trackId: string, fields: Partial<LyricsEntry> = {}) =>
      cache.writeEntry(
        buildTrack({ id: trackId }),
        buildEntry({ trackId, plainText: 'Line', ...fields }),
      ),
    writeTranslation: (entry: LyricsEntry, targetLang = 'es', line = 'Línea') =>
      cache.writeTranslation(
        entry,
        { lyricsId: entry.id, targetLang, lines: [line], createdAt: 5 },
        'en',
      ),
    listTrackIds: async () => (await cache.listSummaries()).map(({ track }) => track.id),
    listKeys: () => [...storage.rows.keys()].filter((key) => key !== 'format-version').sort(),
    /** Sums the UTF-8 size of the rows of one track, or of all tracks. */
    measureRows: (trackId?: string) =>
      [...storage.rows]
        .filter(([key]) => (trackId ? key.split(':')[1] === trackId : key !== 'format-version'))
        .reduce((total, [, json]) => total + Buffer.byteLength(json), 0),
  };
}

export type TestCache = ReturnType<typeof createTestCache>;
