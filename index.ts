import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { App } from '@/App';
import { createApp } from '@/createApp';
import { createBillingAdapter } from '@/native/billingAdapter';
import { createDeviceAdapter } from '@/native/deviceAdapter';
import { createMediaSessionsAdapter } from '@/native/mediaSessionsAdapter';
import { createOverlayWindowAdapter } from '@/native/overlayWindowAdapter';
import { createPermissionsAdapter } from '@/native/permissionsAdapter';
import NativeBilling from '@/native/specs/NativeBilling';
import NativeDevice from '@/native/specs/NativeDevice';
import NativeFilePicker from '@/native/specs/NativeFilePicker';
import NativeMediaSessions from '@/native/specs/NativeMediaSessions';
import NativeOverlayWindow from '@/native/specs/NativeOverlayWindow';
import NativePermissions from '@/native/specs/NativePermissions';
import NativeSecureStorage from '@/native/specs/NativeSecureStorage';
import NativeTranslator from '@/native/specs/NativeTranslator';
import { createTranslatorAdapter } from '@/native/translatorAdapter';
import { OverlayRoot } from '@/overlay/OverlayRoot';
import { createHttpLyricsProvider } from '@/services/lyrics/httpLyricsProvider';
import appJson from './app.json';
import packageJson from './package.json';

// Created outside both roots: the notification listener can start the runtime with neither mounted.
const app = createApp({
  config: {
    version: packageJson.version,
    deviceLanguage: new Intl.DateTimeFormat().resolvedOptions().locale,
    defaultLyricsBaseUrl: appJson.lyricsBaseUrl,
    isCleartextAllowed: __DEV__,
  },
  mediaSessions: createMediaSessionsAdapter(NativeMediaSessions),
  overlayWindow: createOverlayWindowAdapter(NativeOverlayWindow),
  permissions: createPermissionsAdapter(NativePermissions),
  device: createDeviceAdapter(NativeDevice),
  createLyricsProvider: createHttpLyricsProvider,
  translator: createTranslatorAdapter(NativeTranslator),
  billing: createBillingAdapter(NativeBilling),
  secureStorage: NativeSecureStorage,
  createStorage: createAsyncStorage,
  filePicker: NativeFilePicker,
  // The library's class has wider props, which makes it unassignable as a component type.
  LinearGradient: (props) => createElement(LinearGradient, props),
});

AppRegistry.registerComponent(appJson.name, () => () => createElement(App, { app }));
AppRegistry.registerComponent(appJson.overlayName, () => () => createElement(OverlayRoot, { app }));
