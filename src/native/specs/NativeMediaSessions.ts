import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface Session {
  id: string;
  title: string;
  artist: string;
  sourcePackage: string;
  playerLabel: string;
  album: string | null;
  durationMs: number | null;
  artworkUri: string | null;
  isAdvertisement: boolean;
  state: 'playing' | 'buffering' | 'paused' | 'stopped';
  positionMs: number | null;
  positionUpdatedAt: number;
  speed: number;
  canSeek: boolean;
}

export interface Spec extends TurboModule {
  readonly onSessionsChange: CodegenTypes.EventEmitter<Session[]>;
  startEventForwarding(): void;
  readSessions(): Promise<Session[]>;
  seekToPosition(sessionId: string, positionMs: number): Promise<void>;
  setBackgroundStartEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineMediaSessions');
