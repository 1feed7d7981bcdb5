/** Controls when a fake's asynchronous calls settle. By default they settle without a timer. */
export interface ResponseGate {
  /** Later calls stay pending until they are released. */
  hold: () => void;
  /** Settles every held call, oldest first, and stops holding. */
  release: () => void;
  /** Settles the held call at `index` (0 is the oldest) and keeps holding. */
  releaseAt: (index: number) => void;
  /** Held calls never settle, as when their process has ended. */
  discardHeldCalls: () => void;
  setDelay: (delayMs: number) => void;
  /** The fake awaits this before it responds. */
  waitUntilOpen: () => Promise<void>;
}

export function createResponseGate(): ResponseGate {
  const heldCalls: (() => void)[] = [];
  let isHolding = false;
  let responseDelayMs = 0;

  return {
    hold() {
      isHolding = true;
    },
    release() {
      isHolding = false;
      for (const resume of heldCalls.splice(0)) resume();
    },
    releaseAt(index) {
      const [resume] = heldCalls.splice(index, 1);
      if (!resume) throw new RangeError(`No held call at index ${index}.`);
      resume();
    },
    discardHeldCalls() {
      heldCalls.length = 0;
    },
    setDelay(delayMs) {
      responseDelayMs = delayMs;
    },
    async waitUntilOpen() {
      if (isHolding) await new Promise<void>((resolve) => heldCalls.push(resolve));
      if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    },
  };
}
