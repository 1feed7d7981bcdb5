const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;
const DRAG_STEP_COUNT = 12;

function wait(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Polls `read` and returns its first truthy result. `description` names it in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  read: () => Value | false | undefined,
): Promise<Value> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    await wait(POLL_INTERVAL_MS);
    const value = read();
    if (value) return value;
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
}

/** Prefers a label to a text, an exact match to a prefix, and then the topmost, innermost element. */
function findElement(name: string, selector = '*'): Promise<HTMLElement> {
  return waitUntil(`an element named "${name}"`, () => {
    const elements = [...document.body.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        !element.closest('.controls') && element.checkVisibility({ visibilityProperty: true }),
    );
    return (
      elements.findLast((element) => element.ariaLabel === name) ??
      elements.findLast((element) => element.textContent === name) ??
      elements.findLast((element) => element.getAttribute('placeholder') === name) ??
      elements.findLast((element) => element.ariaLabel?.startsWith(name)) ??
      elements.findLast((element) => element.textContent.startsWith(name))
    );
  });
}

/** `name` is an element's accessibility label, text or placeholder, or the start of one. */
export const uiActions = {
  wait,

  async waitFor(name: string): Promise<void> {
    await findElement(name);
  },

  async press(name: string): Promise<void> {
    (await findElement(name)).click();
  },

  /** Replaces the field's text. */
  async type(name: string, text: string): Promise<void> {
    const input = await findElement(name, 'input');
    input.focus({ preventScroll: true });
    // React ignores an input event after an assignment through the element's own setter.
    Reflect.set(HTMLInputElement.prototype, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  },

  /** Presses the keyboard's action key in the field. */
  async submit(name: string): Promise<void> {
    const input = await findElement(name, 'input');
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  },

  async scrollTo(name: string, block: ScrollLogicalPosition = 'center'): Promise<void> {
    (await findElement(name)).scrollIntoView({ block });
  },

  /** Drags from the element's centre by `x` and `y` pixels. */
  async drag(name: string, { x = 0, y = 0, shouldRelease = true }): Promise<void> {
    const element = await findElement(name);
    const { left, top, width, height } = element.getBoundingClientRect();
    function dispatchPointerEvent(type: string, progress: number): void {
      element.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerId: 1,
          pointerType: 'mouse',
          buttons: type === 'pointerup' ? 0 : 1,
          clientX: left + width / 2 + x * progress,
          clientY: top + height / 2 + y * progress,
        }),
      );
    }
    dispatchPointerEvent('pointerdown', 0);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await wait(POLL_INTERVAL_MS);
      dispatchPointerEvent('pointermove', step / DRAG_STEP_COUNT);
    }
    if (shouldRelease) dispatchPointerEvent('pointerup', 1);
  },
};

export type UiActions = typeof uiActions;
