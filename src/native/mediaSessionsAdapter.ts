import type { MediaSessions } from '@/services/dependencies/mediaSessions';
import type { Spec } from './specs/NativeMediaSessions';
import { subscribeToEvent } from './subscribeToEvent';

export function createMediaSessionsAdapter(nativeModule: Spec): MediaSessions {
  return {
    readSessions: () => nativeModule.readSessions(),
    subscribe: (listener) =>
      subscribeToEvent(nativeModule, nativeModule.onSessionsChange, listener),
    seekToPosition: (sessionId, positionMs) => nativeModule.seekToPosition(sessionId, positionMs),
    setBackgroundStartEnabled: (isEnabled) => {
      nativeModule.setBackgroundStartEnabled(isEnabled);
    },
  };
}
