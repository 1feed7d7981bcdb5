import type { Subscribe } from '@/services/dependencies/subscription';

export interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
  countListeners: () => number;
  removeAllListeners: () => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    countListeners: () => listeners.size,
    removeAllListeners() {
      listeners.clear();
    },
  };
}
