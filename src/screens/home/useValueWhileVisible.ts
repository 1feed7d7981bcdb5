import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { useAppStore } from '@/hooks/useAppStore';

/**
 * Follows `store` while the Activity is visible, and keeps the last value otherwise. The overlay
 * keeps the React host resumed, so a hidden Activity would go on rendering.
 */
export function useValueWhileVisible<State, Value>(
  store: StoreApi<State>,
  readValue: (state: State) => Value,
): Value {
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const [value, setValue] = useState(() => readValue(store.getState()));

  useEffect(() => {
    if (!isActivityVisible) return;
    function updateValue(): void {
      setValue(readValue(store.getState()));
    }
    updateValue();
    return store.subscribe(updateValue);
  }, [isActivityVisible, readValue, store]);

  return value;
}
