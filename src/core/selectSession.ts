import type { MediaSession } from './model';

interface SessionSelection {
  selectedId: string | null;
  /** Most recently started first. */
  playingIds: string[];
  /** The sessions that have been playing at any reading. */
  playedIds: string[];
}

export const EMPTY_SELECTION: SessionSelection = {
  selectedId: null,
  playingIds: [],
  playedIds: [],
};

export function isSessionPlaying(session: MediaSession): boolean {
  return session.state === 'playing' || session.state === 'buffering';
}

/**
 * Selects the session that most recently started playing. With none playing, the selection stays,
 * or falls to the first of `sessions`. An untitled session is never selected.
 */
export function selectSession(
  previous: SessionSelection,
  sessions: readonly MediaSession[],
): SessionSelection {
  const currentIds = sessions.filter(isSessionPlaying).map((session) => session.id);
  const playingIds = [
    ...currentIds.filter((id) => !previous.playingIds.includes(id)),
    ...previous.playingIds.filter((id) => currentIds.includes(id)),
  ];
  const playedIds = sessions
    .map((session) => session.id)
    .filter((id) => playingIds.includes(id) || previous.playedIds.includes(id));
  const candidateIds = sessions
    .filter((session) => session.isAdvertisement || session.title.trim() !== '')
    .map((session) => session.id);
  const selectedId = [...playingIds, previous.selectedId, ...candidateIds].find(
    (id) => id !== null && candidateIds.includes(id),
  );
  return { selectedId: selectedId ?? null, playingIds, playedIds };
}
