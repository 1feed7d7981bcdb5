import { createStore, type StoreApi } from 'zustand';
import { CodedError } from '@/services/CodedError';
import type {
  OverlayBounds,
  OverlayWindow,
  OverlayWindowEvent,
} from '@/services/dependencies/overlayWindow';
import { createEmitter, type Emitter } from './emitter';
import type { FakePermissions } from './fakePermissions';

interface FakeWindowState {
  /** Null while the window is hidden. */
  bounds: OverlayBounds | null;
  isMinimized: boolean;
  isDocked: boolean;
  isLocked: boolean;
}

export interface FakeOverlayWindow extends OverlayWindow {
  store: StoreApi<FakeWindowState>;
  emitter: Emitter<OverlayWindowEvent>;
  showCount: number;
  /** True makes `showOverlay` reject with `window-refused`. */
  isRefused: boolean;
  isShown: () => boolean;
  /** Applies the event's effect on the window, then reports it. */
  emitEvent: (event: OverlayWindowEvent) => void;
}

const HIDDEN_STATE: FakeWindowState = {
  bounds: null,
  isMinimized: false,
  isDocked: false,
  isLocked: false,
};

export function createFakeOverlayWindow(permissions: FakePermissions): FakeOverlayWindow {
  const store = createStore<FakeWindowState>(() => HIDDEN_STATE);
  const emitter = createEmitter<OverlayWindowEvent>();

  const fake: FakeOverlayWindow = {
    store,
    emitter,
    showCount: 0,
    isRefused: false,
    subscribe: emitter.subscribe,
    isShown: () => store.getState().bounds !== null,
    emitEvent(event) {
      if (event.kind === 'bounds-changed') store.setState({ bounds: event.bounds });
      if (event.kind === 'window-lost') fake.hideOverlay();
      emitter.emit(event);
    },
    showOverlay(bounds) {
      fake.showCount += 1;
      if (!permissions.isGranted('overlay')) {
        return Promise.reject(
          new CodedError('permission-denied', 'The overlay permission is not granted.'),
        );
      }
      if (fake.isRefused)
        return Promise.reject(new CodedError('window-refused', 'isRefused is true.'));
      store.setState({ ...HIDDEN_STATE, bounds });
      return Promise.resolve();
    },
    hideOverlay() {
      store.setState(HIDDEN_STATE);
    },
    setMinimized(isMinimized) {
      if (fake.isShown()) store.setState({ isMinimized });
    },
    setDocked(isDocked) {
      if (fake.isShown()) store.setState({ isDocked });
    },
    setLocked(isLocked) {
      if (fake.isShown()) store.setState({ isLocked });
    },
  };
  return fake;
}
