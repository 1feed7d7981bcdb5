import { shallow } from 'zustand/shallow';
import { followSession, type FollowedSession } from '@/core/followSession';
import type { MediaSession } from '@/core/model';
import { getRemainingHoldMs, holdSeekTarget } from '@/core/positionFilter';
import { EMPTY_SELECTION, isSessionPlaying, selectSession } from '@/core/selectSession';
import type { MediaSessions } from '@/services/dependencies/mediaSessions';
import type { Stores } from '@/stores/createStores';
import { selectIsPlaying, type NowPlaying } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { isLyricsViewVisible, subscribeToVisibility } from '@/stores/visibility';
import { createTimer } from './timer';

const POLL_INTERVAL_MS = 1000;

interface Options {
  stores: Stores;
  mediaSessions: MediaSessions;
  refreshPermissions: () => Promise<void>;
}

export interface PlaybackController {
  startFollowing: () => void;
  /** Moves the playback store to `targetMs` synchronously. Rejects when the player refuses. */
  seekToPosition: (targetMs: number) => Promise<void>;
}

/** Keeps the playback store equal to the selected media session. */
export function createPlaybackController(options: Options): PlaybackController {
  const { stores, mediaSessions, refreshPermissions } = options;
  const pollTimer = createTimer();
  let selection = EMPTY_SELECTION;
  let followed: FollowedSession | null = null;
  let snapshotCount = 0;

  function hasNotificationAccess(): boolean {
    return stores.permissions.getState().notificationAccess;
  }

  function createNowPlaying(session: MediaSession | undefined): NowPlaying {
    if (session === undefined) return { kind: 'none' };
    const { playerLabel, artworkUri } = session;
    if (followed === null) {
      return { kind: 'advertisement', playerLabel, isPlaying: isSessionPlaying(session) };
    }
    const hasPlayed = selection.playedIds.includes(session.id);
    const isBuffering = session.state === 'buffering';
    return {
      kind: 'track',
      track: followed.track,
      playerLabel,
      artworkUri,
      hasPlayed,
      isBuffering,
    };
  }

  function applySessions(sessions: MediaSession[]): void {
    snapshotCount += 1;
    selection = selectSession(selection, sessions);
    const session = sessions.find(({ id }) => id === selection.selectedId);
    followed = session ? followSession(followed, session, Date.now()) : null;

    const nowPlaying = createNowPlaying(session);
    stores.playback.setState((state) => ({
      nowPlaying: shallow(nowPlaying, state.nowPlaying) ? state.nowPlaying : nowPlaying,
      playback: followed?.playback ?? null,
    }));
    schedulePoll();
  }

  async function readSessions(): Promise<void> {
    const snapshotCountAtStart = snapshotCount;
    try {
      const sessions = hasNotificationAccess() ? await mediaSessions.readSessions() : [];
      // An event that arrived meanwhile is newer than this reading.
      if (snapshotCount === snapshotCountAtStart) applySessions(sessions);
    } catch {
      // A revoked permission is the expected cause; after any other, the next poll retries.
      schedulePoll();
      await refreshPermissions();
    }
  }

  function pollSessions(): void {
    void readSessions();
    void refreshPermissions();
  }

  function schedulePoll(): void {
    const hold = followed?.hold ?? null;
    const needsPoll = hold !== null || selectIsPlaying(stores.playback.getState());
    if (!needsPoll || !isLyricsViewVisible(stores)) {
      pollTimer.cancel();
      return;
    }
    const remainingHoldMs = hold === null ? 0 : getRemainingHoldMs(hold, Date.now());
    const isHoldEndingFirst = remainingHoldMs > 0 && remainingHoldMs < POLL_INTERVAL_MS;
    pollTimer.start(isHoldEndingFirst ? remainingHoldMs : POLL_INTERVAL_MS, pollSessions);
  }

  function startFollowing(): void {
    mediaSessions.subscribe(applySessions);
    subscribeToValue([stores.permissions], hasNotificationAccess, () => {
      void readSessions();
    });
    subscribeToVisibility(stores, (isVisible) => {
      if (isVisible) void readSessions();
      else pollTimer.cancel();
    });
    void readSessions();
  }

  async function seekToPosition(targetMs: number): Promise<void> {
    if (followed === null) return;
    const sessionId = followed.session.id;
    followed = { ...followed, ...holdSeekTarget(followed, targetMs, Date.now()) };
    stores.playback.setState({ playback: followed.playback });
    schedulePoll();
    await mediaSessions.seekToPosition(sessionId, targetMs);
  }

  return { startFollowing, seekToPosition };
}
