import type { Billing } from './billing';
import type { Device } from './device';
import type { FilePicker } from './filePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinearGradientComponent } from './linearGradient';
import type { LyricsProvider } from './lyricsProvider';
import type { MediaSessions } from './mediaSessions';
import type { OverlayWindow } from './overlayWindow';
import type { Permissions } from './permissions';
import type { SecureStorage } from './secureStorage';
import type { Translator } from './translator';

export interface AppConfig {
  version: string;
  /** A BCP 47 tag. */
  deviceLanguage: string;
  /** Empty for no default lyrics source. */
  defaultLyricsBaseUrl: string;
  isCleartextAllowed: boolean;
}

/** Everything that touches the device or the network. */
export interface Dependencies {
  config: AppConfig;
  mediaSessions: MediaSessions;
  overlayWindow: OverlayWindow;
  permissions: Permissions;
  device: Device;
  createLyricsProvider: (baseUrl: string) => LyricsProvider;
  translator: Translator;
  billing: Billing;
  secureStorage: SecureStorage;
  createStorage: (databaseName: string) => KeyValueStorage;
  filePicker: FilePicker;
  LinearGradient: LinearGradientComponent;
}
