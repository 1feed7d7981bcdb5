import { createStore, type StoreApi } from 'zustand';

export type ToastRoot = 'app' | 'overlay';

export interface ToastStoreState {
  toast: { text: string; root: ToastRoot } | null;
}

export function createToastStore(): StoreApi<ToastStoreState> {
  return createStore<ToastStoreState>(() => ({ toast: null }));
}
