import { createStore, type StoreApi } from 'zustand';
import { clampNumber } from '@/core/clampNumber';
import type { MediaSession } from '@/core/model';
import { computePosition } from '@/core/position';
import { CodedError } from '@/services/CodedError';
import type { MediaSessions } from '@/services/dependencies/mediaSessions';
import { createEmitter, type Emitter } from './emitter';
import type { FakePermissions } from './fakePermissions';
import { createResponseGate, type ResponseGate } from './responseGate';

interface UpdateOptions {
  /** Emits no event, so only `readSessions` sees the change. */
  isSilent?: boolean;
}

export interface FakeMediaSessions extends MediaSessions {
  store: StoreApi<{ sessions: MediaSession[] }>;
  emitter: Emitter<MediaSession[]>;
  /** Holds or delays `readSessions`, whose result is the reading at the time of the call. */
  readGate: ResponseGate;
  readCount: number;
  seeks: { sessionId: string; positionMs: number }[];
  /** False makes the players accept a seek and never apply it. */
  followsSeeks: boolean;
  isBackgroundStartEnabled: boolean;
  /** Replaces all sessions. */
  setSessions: (sessions: MediaSession[], options?: UpdateOptions) => void;
  /** Adds `session`, or replaces the one with its id, at the highest priority. */
  putSession: (session: MediaSession, options?: UpdateOptions) => void;
  /** Unless `changes` has a position, playback continues from the current one. */
  updateSession: (id: string, changes: Partial<MediaSession>, options?: UpdateOptions) => void;
  removeSession: (id: string) => void;
}

/** Returns the position that the player has reached now, within the track's duration. */
export function computeSessionPosition(session: MediaSession): number | null {
  const rate = session.state === 'playing' ? session.speed : 0;
  const positionMs = computePosition({ ...session, rate }, Date.now());
  return positionMs === null ? null : clampNumber(positionMs, 0, session.durationMs || Infinity);
}

function readSession(session: MediaSession): MediaSession {
  return { ...session, positionMs: computeSessionPosition(session), positionUpdatedAt: Date.now() };
}

/** The players advance with `Date.now()` and use no timer. */
export function createFakeMediaSessions(permissions: FakePermissions): FakeMediaSessions {
  const store = createStore<{ sessions: MediaSession[] }>(() => ({ sessions: [] }));
  const emitter = createEmitter<MediaSession[]>();
  const getSessions = (): MediaSession[] => store.getState().sessions;
  const listOtherSessions = (id: string): MediaSession[] =>
    getSessions().filter((session) => session.id !== id);

  const fake: FakeMediaSessions = {
    store,
    emitter,
    readGate: createResponseGate(),
    readCount: 0,
    seeks: [],
    followsSeeks: true,
    isBackgroundStartEnabled: false,
    subscribe: emitter.subscribe,
    setSessions(sessions, { isSilent = false } = {}) {
      store.setState({ sessions });
      if (isSilent || !permissions.isGranted('notificationAccess')) return;
      emitter.emit(sessions.map(readSession));
    },
    putSession(session, options) {
      fake.setSessions([session, ...listOtherSessions(session.id)], options);
    },
    updateSession(id, changes, options) {
      if (!getSessions().some((session) => session.id === id)) {
        throw new Error(`No session has the id "${id}".`);
      }
      const sessions = getSessions().map((session) =>
        session.id === id ? { ...readSession(session), ...changes } : session,
      );
      fake.setSessions(sessions, options);
    },
    removeSession(id) {
      fake.setSessions(listOtherSessions(id));
    },
    async readSessions() {
      fake.readCount += 1;
      if (!permissions.isGranted('notificationAccess')) {
        throw new CodedError('permission-denied', 'Notification access is not granted.');
      }
      const sessions = getSessions().map(readSession);
      await fake.readGate.waitUntilOpen();
      return sessions;
    },
    async seekToPosition(sessionId, positionMs) {
      fake.seeks.push({ sessionId, positionMs });
      // A player runs in another process, so its report never arrives during the call.
      await Promise.resolve();
      const session = getSessions().find(({ id }) => id === sessionId);
      if (!session) throw new CodedError('session-not-found', `No session: ${sessionId}.`);
      if (fake.followsSeeks && session.canSeek) fake.updateSession(sessionId, { positionMs });
    },
    setBackgroundStartEnabled(isEnabled) {
      fake.isBackgroundStartEnabled = isEnabled;
    },
  };
  return fake;
}
