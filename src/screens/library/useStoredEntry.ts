import { useCallback, useEffect, useState } from 'react';
import type { LyricsEntry, Track } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useLibrary } from './useLibrary';

type StoredEntry =
  { status: 'loading' | 'unreadable' } | { status: 'loaded'; track: Track; entry: LyricsEntry };

interface StoredEntryControls {
  storedEntry: StoredEntry;
  setStoredEntry: (storedEntry: StoredEntry) => void;
  reloadEntry: () => void;
}

/** Reads the entry once, so that it stays on screen while the screen closes after a deletion. */
export function useStoredEntry(trackId: string): StoredEntryControls {
  const { stores, controllers } = useApp();
  const isLibraryLoading = useLibrary().status === 'loading';
  const [storedEntry, setStoredEntry] = useState<StoredEntry>({ status: 'loading' });

  const reloadEntry = useCallback(() => {
    const { summaries } = stores.library.getState();
    const track = summaries.find((summary) => summary.track.id === trackId)?.track;
    // The cache answers in call order, so the last read is also the last to set the state.
    void controllers.library.readEntry(trackId).then((entry) => {
      setStoredEntry(
        track && entry ? { status: 'loaded', track, entry } : { status: 'unreadable' },
      );
    });
  }, [controllers, stores, trackId]);

  useEffect(() => {
    if (!isLibraryLoading) reloadEntry();
  }, [isLibraryLoading, reloadEntry]);

  return { storedEntry, setStoredEntry, reloadEntry };
}
