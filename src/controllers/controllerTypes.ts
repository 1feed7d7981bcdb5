// The commands that components can give. None rejects: a failure is a result, a store state or a toast.
import type { LyricsEntry, LyricsResult, Track } from '@/core/model';
import type { DisplayMode, Settings } from '@/core/settings';
import type { Device } from '@/services/dependencies/device';
import type { PermissionName } from '@/services/dependencies/permissions';
import type { RequestFailure } from '@/stores/lyricsStore';
import type { ScreenName, ScreenRequest } from '@/stores/navigationStore';
import type { ToastRoot } from '@/stores/toastStore';

export interface SettingsController {
  /** Applies `changes` without writing them, for a slider in motion. */
  previewSettings: (changes: Partial<Settings>) => void;
  saveSettings: (changes: Partial<Settings>) => void;
}

export interface SyncController {
  seekToLine: (lineIndex: number) => void;
}

export interface OffsetController {
  adjustTrackOffset: (deltaMs: number) => void;
  resetTrackOffset: () => void;
}

export interface LookupController {
  /** Sends a request for the current track now, also for long media or a session that has not played. */
  retryLookup: () => void;
}

export type SearchOutcome =
  { status: 'succeeded'; results: LyricsResult[] } | { status: RequestFailure };

export type FileImportOutcome =
  | { status: 'imported' | 'cancelled' }
  /** `message` is for the user and names the cause. */
  | { status: 'rejected'; message: string };

export interface ManualMatchController {
  searchLyrics: (title: string, artist: string, track: Track) => Promise<SearchOutcome>;
  chooseResult: (track: Track, result: LyricsResult) => Promise<void>;
  importLyricsFile: (track: Track) => Promise<FileImportOutcome>;
}

/** `message` is for the user and names the cause. */
export type AddressOutcome = { status: 'succeeded' } | { status: 'failed'; message: string };

export interface LyricsSourceController {
  /** Normalizes `address` and saves it as `lyricsBaseUrl`. A blank address removes the source. */
  saveAddress: (address: string) => AddressOutcome;
  /** Sends a fixed search to the saved source. */
  testConnection: () => Promise<AddressOutcome>;
}

export type RefreshOutcome =
  { status: 'refreshed'; entry: LyricsEntry } | { status: 'not-found' | RequestFailure };

export interface LibraryController {
  /** Fills the library store, which then follows the cache. */
  loadLibrary: () => void;
  readEntry: (trackId: string) => Promise<LyricsEntry | null>;
  refreshEntry: (track: Track, entry: LyricsEntry) => Promise<RefreshOutcome>;
  deleteEntry: (trackId: string) => Promise<void>;
  clearLibrary: () => Promise<void>;
}

export interface OverlayController {
  showOverlay: () => void;
  closeOverlay: () => void;
  minimizeOverlay: () => void;
  /** Leaves the minimized, the docked or the locked state. */
  expandOverlay: () => void;
  lockOverlay: () => void;
  setDocked: (isDocked: boolean) => void;
}

export interface PermissionsController {
  openSettingsPage: (page: PermissionName | 'appInfo') => void;
}

export interface NavigationController {
  /** Opens the Activity on a screen, from either root. */
  openScreen: (request: ScreenRequest) => void;
  /** The navigator calls this after it has followed `requestedScreen`. */
  clearRequestedScreen: () => void;
  /** The navigator reports each screen change, and null when it unmounts. */
  setCurrentScreen: (name: ScreenName | null) => void;
}

export interface TranslationController {
  toggleTranslation: () => void;
  retryTranslation: () => void;
  /** Reads which models are on the device into `modelStatuses`. */
  loadModelStatuses: () => void;
  downloadModel: (language: string) => void;
}

export interface EntitlementController {
  /** Saves `mode`, or opens Premium when it is the roller and there is no entitlement. */
  chooseMode: (mode: DisplayMode) => void;
  /** Loads the price. The first call also enables automatic purchase queries. */
  loadOffer: () => void;
  buyRoller: () => void;
  restorePurchase: () => void;
}

export interface ToastController {
  /** Without `root`, the toast shows in the app while its Activity is visible, else in the overlay. */
  showToast: (text: string, root?: ToastRoot) => void;
}

export interface Controllers {
  settings: SettingsController;
  sync: SyncController;
  offset: OffsetController;
  lookup: LookupController;
  manualMatch: ManualMatchController;
  lyricsSource: LyricsSourceController;
  library: LibraryController;
  overlay: OverlayController;
  permissions: PermissionsController;
  navigation: NavigationController;
  translation: TranslationController;
  entitlement: EntitlementController;
  toast: ToastController;
  systemBars: Pick<Device, 'setNavigationBarDark'>;
}
