interface Subscribable {
  subscribe: (listener: () => void) => unknown;
}

/** Calls `listener` each time a change in one of `stores` changes the result of `getValue`. */
export function subscribeToValue<Value>(
  stores: Subscribable[],
  getValue: () => Value,
  listener: (value: Value) => void,
): void {
  let lastValue = getValue();
  function notifyOnChange(): void {
    const value = getValue();
    if (Object.is(value, lastValue)) return;
    lastValue = value;
    listener(value);
  }
  for (const store of stores) store.subscribe(notifyOnChange);
}
