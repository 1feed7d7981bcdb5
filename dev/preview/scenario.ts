import type { CuelineApp } from '@/controllers/cuelineApp';
import type { MediaSession } from '@/core/model';
import type { AppConfig } from '@/services/dependencies/dependencies';
import type { ScreenName, ScreenRequest } from '@/stores/navigationStore';
import type { Fakes } from '../createFakes';
import type { InitialState } from '../initialState';
import type { Song } from '../songs/song';
import type { UiActions } from './uiActions';

export interface Preview {
  app: CuelineApp;
  fakes: Fakes;
}

declare global {
  interface Window {
    cueline: Preview;
    /** Settles when the scenario has been played. */
    previewReady: Promise<void>;
  }
}

export type Foreground = 'app' | 'player' | 'white' | 'black';

/** docs/development.md lists each field with its default. */
export interface Scenario extends Omit<InitialState, 'sessions' | 'isActivityVisible'> {
  /** Null for nothing playing. */
  song?: Song | null;
  positionMs?: number;
  isPaused?: boolean;
  /** Overrides fields of the demo player's session. */
  session?: Partial<MediaSession>;
  isSongCached?: boolean;
  config?: Partial<AppConfig>;
  /** By name, `Search` opens on the song and `LibraryEntry` on the first library item. */
  screen?: ScreenName | ScreenRequest;
  overlay?: 'expanded' | 'minimized' | 'locked';
  foreground?: Foreground;
  /** Sets the fakes' behaviour before the app starts. */
  prepare?: (fakes: Fakes) => void | Promise<void>;
  /** Runs last, to reach a state that takes an interaction. */
  run?: (context: Preview & { ui: UiActions }) => void | Promise<void>;
}

export type Scenarios = Record<string, Scenario>;
