import { createStore, type StoreApi } from 'zustand';
import type { PlaybackState, Track } from '@/core/model';

export type NowPlaying =
  | { kind: 'none' }
  | { kind: 'advertisement'; playerLabel: string; isPlaying: boolean }
  | {
      kind: 'track';
      /** Keeps its identity while the metadata is unchanged. */
      track: Track;
      playerLabel: string;
      artworkUri: string | null;
      /** The session has been playing at some time since the app first saw it. */
      hasPlayed: boolean;
      isBuffering: boolean;
    };

export interface PlaybackStoreState {
  /** Keeps its identity across polls. */
  nowPlaying: NowPlaying;
  /** Replaced by each poll. Null unless `nowPlaying` is a track. */
  playback: PlaybackState | null;
}

export function createPlaybackStore(): StoreApi<PlaybackStoreState> {
  return createStore<PlaybackStoreState>(() => ({ nowPlaying: { kind: 'none' }, playback: null }));
}

export function selectTrack({ nowPlaying }: PlaybackStoreState): Track | null {
  return nowPlaying.kind === 'track' ? nowPlaying.track : null;
}

export function selectIsPositionUnknown({ playback }: PlaybackStoreState): boolean {
  return playback?.positionMs === null;
}

/** True for a track or an advertisement, while buffering too. */
export function selectIsPlaying({ nowPlaying, playback }: PlaybackStoreState): boolean {
  return nowPlaying.kind === 'advertisement' ? nowPlaying.isPlaying : playback?.playing === true;
}
