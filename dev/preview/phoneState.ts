import { createStore, useStore } from 'zustand';
import type { Fakes } from '../createFakes';
import type { Foreground } from './scenario';

/** The app that is in front while Cueline's Activity is not. */
const otherAppStore = createStore<Exclude<Foreground, 'app'>>(() => 'player');

export function setForeground(fakes: Fakes, foreground: Foreground): void {
  if (foreground !== 'app') otherAppStore.setState(foreground);
  fakes.permissions.store.setState({ openPage: null });
  fakes.device.setState({ isActivityVisible: foreground === 'app' });
}

export function useForeground(fakes: Fakes): Foreground {
  const isActivityVisible = useStore(fakes.device.store, (state) => state.isActivityVisible);
  const otherApp = useStore(otherAppStore);
  return isActivityVisible ? 'app' : otherApp;
}
