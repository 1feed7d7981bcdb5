import { createStore, type StoreApi } from 'zustand';
import { CodedError } from '@/services/CodedError';
import type { Device, DeviceState } from '@/services/dependencies/device';
import { createEmitter, type Emitter } from './emitter';

export interface FakeDevice extends Device {
  store: StoreApi<DeviceState>;
  emitter: Emitter<DeviceState>;
  /** False makes `openActivity` reject. */
  canOpenActivity: boolean;
  openActivityCount: number;
  isNavigationBarDark: boolean;
  setState: (changes: Partial<DeviceState>) => void;
  /** Also sets `isNetworkValidated`. */
  setNetwork: (network: DeviceState['network']) => void;
  isOnline: () => boolean;
}

export function createFakeDevice(): FakeDevice {
  const store = createStore<DeviceState>(() => ({
    network: 'wifi',
    isNetworkValidated: true,
    isScreenOn: true,
    isActivityVisible: true,
  }));
  const emitter = createEmitter<DeviceState>();
  store.subscribe((state) => {
    emitter.emit(state);
  });

  const device: FakeDevice = {
    store,
    emitter,
    canOpenActivity: true,
    openActivityCount: 0,
    isNavigationBarDark: false,
    subscribe: emitter.subscribe,
    setState: store.setState,
    setNetwork(network) {
      store.setState({ network, isNetworkValidated: network !== 'none' });
    },
    isOnline: () => store.getState().network !== 'none',
    readState: () => Promise.resolve(store.getState()),
    setNavigationBarDark(isDark) {
      device.isNavigationBarDark = isDark;
    },
    async openActivity() {
      device.openActivityCount += 1;
      // Android starts an Activity asynchronously.
      await Promise.resolve();
      if (!device.canOpenActivity) {
        throw new CodedError('activity-not-found', 'canOpenActivity is false.');
      }
      store.setState({ isActivityVisible: true });
    },
  };
  return device;
}
