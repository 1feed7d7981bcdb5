import type { Device } from '@/services/dependencies/device';
import type { Spec } from './specs/NativeDevice';
import { subscribeToEvent } from './subscribeToEvent';

export function createDeviceAdapter(nativeModule: Spec): Device {
  return {
    readState: () => nativeModule.readState(),
    subscribe: (listener) => subscribeToEvent(nativeModule, nativeModule.onStateChange, listener),
    openActivity: () => nativeModule.openActivity(),
    setNavigationBarDark: (isDark) => {
      nativeModule.setNavigationBarDark(isDark);
    },
  };
}
