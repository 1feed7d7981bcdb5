import { createStore, type StoreApi } from 'zustand';
import type { LyricsEntry } from '@/core/model';

/** Why a request to the lyrics source was not sent or did not succeed. */
export type RequestFailure = 'no-source' | 'offline' | 'rate-limited' | 'unreachable';

export type LyricsLookup =
  | { status: 'found'; entry: LyricsEntry }
  | {
      status:
        | 'no-track'
        | 'searching'
        | 'not-found'
        /** Not cached, and no request is sent for a session that has not played. */
        | 'not-played'
        /** Not cached, and no automatic request is sent for media of this length. */
        | 'long-media'
        | RequestFailure;
    };

export type MissingStatus = Exclude<LyricsLookup['status'], 'found'>;

export interface LyricsStoreState {
  /** Describes the current track. After a late duration, `entry` can have its previous id. */
  lookup: LyricsLookup;
}

export function createLyricsStore(): StoreApi<LyricsStoreState> {
  return createStore<LyricsStoreState>(() => ({ lookup: { status: 'no-track' } }));
}

export function selectEntry({ lookup }: LyricsStoreState): LyricsEntry | null {
  return lookup.status === 'found' ? lookup.entry : null;
}

/** Notifies no listener when the status is unchanged. */
export function setLookupStatus(store: StoreApi<LyricsStoreState>, status: MissingStatus): void {
  if (store.getState().lookup.status !== status) store.setState({ lookup: { status } });
}
