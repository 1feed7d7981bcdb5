import type { MediaSession } from '@/core/model';
import { createCoverArt } from './coverArt';
import type { Song } from './song';

export const DEMO_PLAYER = {
  id: 'demo-player',
  sourcePackage: 'org.example.player',
  playerLabel: 'Demo Player',
};

/** The demo player's session, playing `song` from its start. */
export function createSongSession(song: Song, fields: Partial<MediaSession> = {}): MediaSession {
  return {
    ...DEMO_PLAYER,
    title: song.title,
    artist: song.artist,
    album: null,
    durationMs: song.durationMs,
    artworkUri: createCoverArt(song.hue),
    isAdvertisement: false,
    state: 'playing',
    positionMs: 0,
    positionUpdatedAt: Date.now(),
    speed: 1,
    canSeek: true,
    ...fields,
  };
}
