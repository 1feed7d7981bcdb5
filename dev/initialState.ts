import type { LyricsEntry, LyricsResult, MediaSession, Track } from '@/core/model';
import type { Settings } from '@/core/settings';
import type { DeviceState } from '@/services/dependencies/device';
import type { PermissionStatus } from '@/services/dependencies/permissions';
import { createLyricsCache } from '@/services/storage/lyricsCache';
import { createPreferences } from '@/services/storage/preferences';
import type { Fakes } from './createFakes';

export interface LibraryItem {
  track: Track;
  entry: LyricsEntry;
}

/** The state of the phone before the app starts. */
export interface InitialState {
  settings?: Partial<Settings>;
  library?: LibraryItem[];
  /** The account owns the roller, and the app has verified that before. */
  isPremium?: boolean;
  sessions?: MediaSession[];
  /** The records of the lyrics provider. */
  results?: LyricsResult[];
  permissions?: Partial<PermissionStatus>;
  network?: DeviceState['network'];
  isActivityVisible?: boolean;
}

export async function applyInitialState(fakes: Fakes, state: InitialState): Promise<void> {
  const preferences = createPreferences(fakes.preferencesStorage);
  if (state.settings) await preferences.writeSettings(state.settings);
  if (state.isPremium) {
    fakes.billing.setOwnership('owned');
    await preferences.writeEntitlement({
      rollerUnlocked: true,
      verifiedAt: Date.now(),
      hasOpenedPremium: true,
    });
  }

  if (state.library) {
    const cache = createLyricsCache(fakes.cacheStorage);
    for (const { track, entry } of state.library) await cache.writeEntry(track, entry);
  }

  if (state.results) fakes.lyricsProvider.results = state.results;
  if (state.permissions) fakes.permissions.setStatus(state.permissions);
  if (state.network) fakes.device.setNetwork(state.network);
  if (state.isActivityVisible === false) fakes.device.setState({ isActivityVisible: false });
  if (state.sessions) fakes.mediaSessions.setSessions(state.sessions);
}
