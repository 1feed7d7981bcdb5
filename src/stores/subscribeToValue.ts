interface Subscribable {
  subscribe: (listener: () => void) => () => void;
}

/**
 * Calls `listener` each time a change in one of `stores` changes the result of `getValue`.
 * Returns a function that unsubscribes.
 */
export function subscribeToValue<Value>(
  stores: Subscribable[],
  getValue: () => Value,
  listener: (value: Value) => void,
): () => void {
  let lastValue = getValue();
  function notifyOnChange(): void {
    const value = getValue();
    if (Object.is(value, lastValue)) return;
    lastValue = value;
    listener(value);
  }
  const unsubscribers = stores.map((store) => store.subscribe(notifyOnChange));
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
