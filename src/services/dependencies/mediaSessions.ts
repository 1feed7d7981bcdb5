import type { MediaSession } from '@/core/model';
import type { Subscribe } from './subscription';

/** Sessions are listed in Android's priority order, highest first. */
export interface MediaSessions {
  /** Reads each position anew. Rejects with `permission-denied` without notification access. */
  readSessions: () => Promise<MediaSession[]>;
  /** Reports all sessions when one is added, removed or changed. */
  subscribe: Subscribe<MediaSession[]>;
  /** Rejects with `session-not-found` when the session has ended. */
  seekToPosition: (sessionId: string, positionMs: number) => Promise<void>;
  /** Sets whether the notification listener starts the JavaScript runtime when it connects. */
  setBackgroundStartEnabled: (isEnabled: boolean) => void;
}
