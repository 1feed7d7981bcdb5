import { createStore, type StoreApi } from 'zustand';

export interface OverlayStoreState {
  state: 'hidden' | 'expanded' | 'minimized' | 'locked';
  /** Overrides `state` with the pill, fixed at the top of the screen. False while hidden. */
  isDocked: boolean;
}

export function createOverlayStore(): StoreApi<OverlayStoreState> {
  return createStore<OverlayStoreState>(() => ({ state: 'hidden', isDocked: false }));
}

/** False for the pill and for a hidden overlay. */
export function selectIsPanelShown({ state, isDocked }: OverlayStoreState): boolean {
  return !isDocked && (state === 'expanded' || state === 'locked');
}
