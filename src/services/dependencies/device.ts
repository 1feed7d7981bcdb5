import type { Subscribe } from './subscription';

export interface DeviceState {
  network: 'none' | 'wifi' | 'other';
  /** Android has confirmed internet access. Can be false on a usable network. */
  isNetworkValidated: boolean;
  /** Interactive and unlocked. */
  isScreenOn: boolean;
  /** Between the Activity's onStart and onStop. */
  isActivityVisible: boolean;
}

export interface Device {
  readState: () => Promise<DeviceState>;
  subscribe: Subscribe<DeviceState>;
  /** Starts the Activity or brings it to the front. Rejects with `activity-not-found`. */
  openActivity: () => Promise<void>;
  /** Does nothing without an Activity. */
  setNavigationBarDark: (isDark: boolean) => void;
}
