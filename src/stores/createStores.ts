import { createStore, type StoreApi } from 'zustand';
import type { Settings } from '@/core/settings';
import type { DeviceState } from '@/services/dependencies/device';
import type { PermissionStatus } from '@/services/dependencies/permissions';
import { createEntitlementStore, type EntitlementStoreState } from './entitlementStore';
import { createLibraryStore, type LibraryStoreState } from './libraryStore';
import { createLyricsStore, type LyricsStoreState } from './lyricsStore';
import { createNavigationStore, type NavigationStoreState } from './navigationStore';
import { createOverlayStore, type OverlayStoreState } from './overlayStore';
import { createPlaybackStore, type PlaybackStoreState } from './playbackStore';
import { createSyncStore, type SyncStoreState } from './syncStore';
import { createToastStore, type ToastStoreState } from './toastStore';
import { createTranslationStore, type TranslationStoreState } from './translationStore';

export interface StoreStates {
  /** `isLoaded` turns true once the settings, entitlement, permissions and device state are read. */
  startup: { isLoaded: boolean };
  settings: Settings;
  device: DeviceState;
  permissions: PermissionStatus;
  playback: PlaybackStoreState;
  lyrics: LyricsStoreState;
  sync: SyncStoreState;
  translation: TranslationStoreState;
  entitlement: EntitlementStoreState;
  library: LibraryStoreState;
  overlay: OverlayStoreState;
  navigation: NavigationStoreState;
  toast: ToastStoreState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(defaultSettings: Settings): Stores {
  return {
    startup: createStore<StoreStates['startup']>(() => ({ isLoaded: false })),
    settings: createStore(() => defaultSettings),
    device: createStore<DeviceState>(() => ({
      network: 'none',
      isNetworkValidated: false,
      isScreenOn: false,
      isActivityVisible: false,
    })),
    permissions: createStore<PermissionStatus>(() => ({
      overlay: false,
      notificationAccess: false,
    })),
    playback: createPlaybackStore(),
    lyrics: createLyricsStore(),
    sync: createSyncStore(),
    translation: createTranslationStore(),
    entitlement: createEntitlementStore(),
    library: createLibraryStore(),
    overlay: createOverlayStore(),
    navigation: createNavigationStore(),
    toast: createToastStore(),
  };
}
