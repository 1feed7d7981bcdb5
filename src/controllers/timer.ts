/** A single timeout: `start` replaces the pending one. */
interface Timer {
  start: (delayMs: number, callback: () => void) => void;
  cancel: () => void;
}

export function createTimer(): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  function cancel(): void {
    if (timeoutId !== null) clearTimeout(timeoutId);
    timeoutId = null;
  }

  function start(delayMs: number, callback: () => void): void {
    cancel();
    timeoutId = setTimeout(callback, delayMs);
  }

  return { start, cancel };
}
