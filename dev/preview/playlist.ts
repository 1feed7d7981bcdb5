import { useStore } from 'zustand';
import type { MediaSession } from '@/core/model';
import { computeSessionPosition, type FakeMediaSessions } from '../fakeMediaSessions';
import type { Song } from '../songs/song';
import { songs } from '../songs/songs';
import { createSongSession } from '../songs/songSession';

export const PLAYLIST = Object.values<Song>(songs);

/** The session with the highest priority, which the demo player shows and controls. */
export function useCurrentSession(mediaSessions: FakeMediaSessions): MediaSession | undefined {
  return useStore(mediaSessions.store, ({ sessions }) => sessions[0]);
}

/** Returns -1 when `session` plays no song of the playlist. */
export function findSongIndex(session: MediaSession | undefined): number {
  return PLAYLIST.findIndex(({ title }) => title === session?.title);
}

/** Plays the song at `index`, which wraps around, in the current player. */
export function playSong(mediaSessions: FakeMediaSessions, index: number): void {
  const session = createSongSession(PLAYLIST.at(index % PLAYLIST.length) ?? songs.english);
  const { id, sourcePackage, playerLabel, canSeek } =
    mediaSessions.store.getState().sessions[0] ?? session;
  mediaSessions.putSession({ ...session, id, sourcePackage, playerLabel, canSeek });
}

/** Starts the next song whenever the current one reaches its end. */
export function startAutoplay(mediaSessions: FakeMediaSessions): void {
  let timer: number | undefined;
  function scheduleNextSong(): void {
    window.clearTimeout(timer);
    const [session] = mediaSessions.store.getState().sessions;
    if (session?.state !== 'playing' || !session.durationMs) return;
    const remainingMs = session.durationMs - (computeSessionPosition(session) ?? 0);
    timer = window.setTimeout(() => {
      playSong(mediaSessions, findSongIndex(session) + 1);
    }, remainingMs / session.speed);
  }
  mediaSessions.store.subscribe(scheduleNextSong);
  scheduleNextSong();
}
