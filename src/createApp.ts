import { startAutoHide } from '@/controllers/autoHide';
import { startAutoShow } from '@/controllers/autoShow';
import type { Controllers } from '@/controllers/controllerTypes';
import type { CuelineApp } from '@/controllers/cuelineApp';
import { createEntitlementController } from '@/controllers/entitlementController';
import { createEntryWriter } from '@/controllers/entryWriter';
import { createLibraryController } from '@/controllers/libraryController';
import { createLookupController } from '@/controllers/lookupController';
import { createLyricsSourceController } from '@/controllers/lyricsSourceController';
import { createManualMatchController } from '@/controllers/manualMatchController';
import { createNavigationController } from '@/controllers/navigationController';
import { createOffsetController } from '@/controllers/offsetController';
import { createOverlayController } from '@/controllers/overlayController';
import { startOverlayDocking } from '@/controllers/overlayDocking';
import { createPermissionsController } from '@/controllers/permissionsController';
import { createPlaybackController } from '@/controllers/playbackController';
import { startRevocationHandler } from '@/controllers/revocationHandler';
import { createSettingsController } from '@/controllers/settingsController';
import { createSyncController } from '@/controllers/syncController';
import { createToastController } from '@/controllers/toastController';
import { createTranslationController } from '@/controllers/translationController';
import { findSupportedLanguage } from '@/core/languages';
import { createDefaultSettings } from '@/core/settings';
import type { Dependencies } from '@/services/dependencies/dependencies';
import { createLyricsClient } from '@/services/lyrics/lyricsClient';
import { createLyricsCache } from '@/services/storage/lyricsCache';
import { createPreferences } from '@/services/storage/preferences';
import { createStores } from '@/stores/createStores';

/** Wires the app and starts it. Returns at once; the `startup` store reports when it has loaded. */
export function createApp(dependencies: Dependencies): CuelineApp {
  const { config, device, LinearGradient, mediaSessions, overlayWindow } = dependencies;
  const { billing, filePicker, secureStorage, translator } = dependencies;
  const { isCleartextAllowed } = config;

  const stores = createStores(
    createDefaultSettings({
      targetLang: findSupportedLanguage(config.deviceLanguage) ?? 'en',
      lyricsBaseUrl: config.defaultLyricsBaseUrl,
    }),
  );
  const cache = createLyricsCache(dependencies.createStorage('cueline-cache'));
  const preferences = createPreferences(dependencies.createStorage('cueline-preferences'));
  const lyricsClient = createLyricsClient(dependencies.createLyricsProvider);

  const toast = createToastController(stores);
  const writeEntry = createEntryWriter(stores, cache, toast);
  const settings = createSettingsController({ stores, preferences, toast });
  const permissions = createPermissionsController({
    stores,
    permissions: dependencies.permissions,
    toast,
  });
  const overlay = createOverlayController({ stores, overlayWindow, permissions, settings, toast });
  const navigation = createNavigationController({ stores, device, toast });
  const playback = createPlaybackController({
    stores,
    mediaSessions,
    refreshPermissions: permissions.refreshPermissions,
  });
  const entitlement = createEntitlementController({
    stores,
    billing,
    secureStorage,
    preferences,
    settings,
    navigation,
    toast,
  });
  const controllers: Controllers = {
    toast,
    settings,
    permissions,
    overlay,
    navigation,
    entitlement,
    systemBars: device,
    offset: createOffsetController({ stores, preferences, toast }),
    lookup: createLookupController({ stores, cache, lyricsClient, writeEntry, toast }),
    sync: createSyncController({ stores, playback, toast }),
    manualMatch: createManualMatchController({
      stores,
      lyricsClient,
      filePicker,
      writeEntry,
      toast,
    }),
    lyricsSource: createLyricsSourceController({
      stores,
      lyricsClient,
      settings,
      isCleartextAllowed,
    }),
    library: createLibraryController({ stores, cache, lyricsClient, writeEntry, toast }),
    translation: createTranslationController({ stores, translator, cache, settings }),
  };

  async function loadDeviceState(): Promise<void> {
    device.subscribe((state) => {
      stores.device.setState(state);
    });
    stores.device.setState(await device.readState());
  }

  async function startApp(): Promise<void> {
    await Promise.all([
      settings.loadSettings(),
      permissions.refreshPermissions(),
      loadDeviceState(),
    ]);
    await entitlement.loadEntitlement();

    // These start before playback, so that a session playing in the first snapshot counts as starting.
    startAutoShow({ stores, mediaSessions, overlay, permissions });
    startAutoHide(stores, overlay);
    startOverlayDocking(stores, overlay);
    startRevocationHandler({ stores, permissions: dependencies.permissions, overlay });
    playback.startFollowing();
    stores.startup.setState({ isLoaded: true });
  }

  void startApp();
  return { stores, controllers, config, LinearGradient };
}
