import { createStore, type StoreApi } from 'zustand';
import type { LyricsSummary } from '@/core/model';

export interface LibraryStoreState {
  status: 'loading' | 'loaded' | 'failed';
  /** Most recently used first. */
  summaries: readonly LyricsSummary[];
  totalSizeBytes: number;
}

export function createLibraryStore(): StoreApi<LibraryStoreState> {
  return createStore<LibraryStoreState>(() => ({
    status: 'loading',
    summaries: [],
    totalSizeBytes: 0,
  }));
}
