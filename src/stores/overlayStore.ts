import { createStore, type StoreApi } from 'zustand';

export interface OverlayStoreState {
  state: 'hidden' | 'expanded' | 'minimized' | 'locked';
}

export function createOverlayStore(): StoreApi<OverlayStoreState> {
  return createStore<OverlayStoreState>(() => ({ state: 'hidden' }));
}
