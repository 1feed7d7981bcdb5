import type { AppConfig, Dependencies } from '@/services/dependencies/dependencies';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeLyricsProvider, type FakeLyricsProvider } from './fakeLyricsProvider';
import { createFakeMediaSessions, type FakeMediaSessions } from './fakeMediaSessions';
import { createFakeOverlayWindow, type FakeOverlayWindow } from './fakeOverlayWindow';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeSecureStorage, type FakeSecureStorage } from './fakeSecureStorage';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import type { SimulatedTranslator } from './simulatedTranslator';

export const FAKE_BASE_URL = 'https://lyrics.example.org';

export const FAKE_CONFIG: AppConfig = {
  version: '1.0.0',
  deviceLanguage: 'en-US',
  defaultLyricsBaseUrl: FAKE_BASE_URL,
  isCleartextAllowed: false,
};

export interface Fakes {
  device: FakeDevice;
  permissions: FakePermissions;
  mediaSessions: FakeMediaSessions;
  overlayWindow: FakeOverlayWindow;
  /** Serves every base URL. */
  lyricsProvider: FakeLyricsProvider;
  /** The arguments of `createLyricsProvider`. */
  providerBaseUrls: string[];
  translator: SimulatedTranslator;
  billing: FakeBilling;
  secureStorage: FakeSecureStorage;
  filePicker: FakeFilePicker;
  cacheStorage: FakeStorage;
  preferencesStorage: FakeStorage;
}

/** One phone: permissions granted, on Wi-Fi, the Activity visible, nothing playing or stored. */
export function createFakes(createTranslator: (device: FakeDevice) => SimulatedTranslator): Fakes {
  const device = createFakeDevice();
  const permissions = createFakePermissions(device);
  return {
    device,
    permissions,
    mediaSessions: createFakeMediaSessions(permissions),
    overlayWindow: createFakeOverlayWindow(permissions),
    lyricsProvider: createFakeLyricsProvider([], device.isOnline),
    providerBaseUrls: [],
    translator: createTranslator(device),
    billing: createFakeBilling(device.isOnline),
    secureStorage: createFakeSecureStorage(),
    filePicker: createFakeFilePicker(),
    cacheStorage: createFakeStorage(),
    preferencesStorage: createFakeStorage(),
  };
}

export function createFakeDependencies(
  fakes: Fakes,
  host: Pick<Dependencies, 'config' | 'LinearGradient'>,
): Dependencies {
  function createStorage(databaseName: string): KeyValueStorage {
    if (databaseName === 'cueline-cache') return fakes.cacheStorage;
    if (databaseName === 'cueline-preferences') return fakes.preferencesStorage;
    throw new Error(`No fake storage has the databaseName "${databaseName}".`);
  }

  return {
    ...fakes,
    ...host,
    createStorage,
    createLyricsProvider(baseUrl) {
      fakes.providerBaseUrls.push(baseUrl);
      return fakes.lyricsProvider;
    },
  };
}
