import type { CodegenTypes } from 'react-native';

/**
 * Registers `listener` with `emitter`, an event of `nativeModule`, and returns the function that
 * removes it. A module emits nothing until it is told to start.
 */
export function subscribeToEvent<Value>(
  nativeModule: { startEventForwarding: () => void },
  emitter: CodegenTypes.EventEmitter<Value>,
  listener: (value: Value) => void,
): () => void {
  const subscription = emitter(listener);
  nativeModule.startEventForwarding();
  return () => {
    subscription.remove();
  };
}
