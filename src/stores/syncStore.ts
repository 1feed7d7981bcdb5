import { createStore, type StoreApi } from 'zustand';
import { NO_ACTIVE_LINE } from '@/core/position';

export interface SyncStoreState {
  activeLineIndex: number;
  trackOffsetMs: number;
}

export function createSyncStore(): StoreApi<SyncStoreState> {
  return createStore<SyncStoreState>(() => ({ activeLineIndex: NO_ACTIVE_LINE, trackOffsetMs: 0 }));
}
