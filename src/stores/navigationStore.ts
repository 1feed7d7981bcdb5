import { createStore, type StoreApi } from 'zustand';
import type { Track } from '@/core/model';

export type ScreenParams = {
  Onboarding: undefined;
  Home: undefined;
  /** `shouldPickFile` opens the file picker on arrival. */
  Search: { track: Track; shouldPickFile?: boolean };
  Library: undefined;
  LibraryEntry: { trackId: string };
  /** `section` scrolls to that section on arrival. */
  Settings: { section: 'lyrics-source' } | undefined;
  Language: undefined;
  Privacy: undefined;
  Premium: undefined;
};

export type ScreenName = keyof ScreenParams;

export type ScreenRequest = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { name: Name; params?: ScreenParams[Name] }
    : { name: Name; params: ScreenParams[Name] };
}[ScreenName];

export interface NavigationStoreState {
  /** Null while no navigator is mounted. */
  currentScreen: ScreenName | null;
  /** A request from outside the navigator, held until the navigator has followed it. */
  requestedScreen: ScreenRequest | null;
  isFilePickerOpen: boolean;
}

export function createNavigationStore(): StoreApi<NavigationStoreState> {
  return createStore<NavigationStoreState>(() => ({
    currentScreen: null,
    requestedScreen: null,
    isFilePickerOpen: false,
  }));
}
