import { useEffect, useState } from 'react';
import type { SearchOutcome } from '@/controllers/controllerTypes';
import type { TrackNames } from '@/core/metadata/trackNames';
import type { Track } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/stores/selectIsOffline';

export type SearchState = SearchOutcome | { status: 'searching' };

interface ManualSearch {
  state: SearchState;
  submitSearch: (names: TrackNames) => void;
  repeatSearch: () => void;
}

interface CompletedSearch {
  query: TrackNames;
  baseUrl: string;
  outcome: SearchOutcome;
}

/** Searches on arrival, on each submission, when the source changes and on reconnection. */
export function useManualSearch(track: Track, initialNames: TrackNames): ManualSearch {
  const { stores, controllers } = useApp();
  const baseUrl = useAppStore('settings', (settings) => settings.lyricsBaseUrl);
  // Each submission is a new object, so equal names are searched again.
  const [query, setQuery] = useState(initialNames);
  const [completed, setCompleted] = useState<CompletedSearch | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void controllers.manualMatch.searchLyrics(query.title, query.artist, track).then((outcome) => {
      if (isCurrent) setCompleted({ query, baseUrl, outcome });
    });
    return () => {
      isCurrent = false;
    };
  }, [baseUrl, controllers, query, track]);

  const outcome =
    completed?.query === query && completed.baseUrl === baseUrl ? completed.outcome : null;

  useEffect(() => {
    if (outcome?.status !== 'offline') return;
    return stores.device.subscribe((device) => {
      if (!selectIsOffline(device)) setQuery({ ...query });
    });
  }, [outcome, query, stores]);

  return {
    state: outcome ?? { status: baseUrl === '' ? 'no-source' : 'searching' },
    submitSearch: setQuery,
    repeatSearch: () => {
      setQuery({ ...query });
    },
  };
}
