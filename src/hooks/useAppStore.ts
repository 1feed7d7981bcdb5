import { useStore } from 'zustand';
import type { StoreStates } from '@/stores/createStores';
import { useApp } from './useApp';

/** Subscribes to one store. `selector` must return a primitive or a stable reference. */
export function useAppStore<Name extends keyof StoreStates, Value>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Value,
): Value {
  return useStore(useApp().stores[storeName], selector);
}
