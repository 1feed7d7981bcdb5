import { createStore } from 'zustand';

const PORTRAIT_INSETS = { top: 40, bottom: 24 };
const LANDSCAPE_INSETS = { top: 28, bottom: 20 };
const compactQuery = matchMedia('(max-width: 799px), (max-height: 499px)');

export interface WindowMetrics {
  /** The browser's viewport is phone-sized, so the phone fills it. */
  isCompact: boolean;
  /** The size of the area inside the system bars. */
  safeArea: { width: number; height: number };
}

export const windowMetricsStore = createStore<WindowMetrics>(() => ({
  isCompact: compactQuery.matches,
  safeArea: { width: 0, height: 0 },
}));

function updateMetrics(): void {
  const page = document.documentElement;
  page.dataset.layout = compactQuery.matches ? 'compact' : 'framed';
  const { top, bottom, width, height } = document.body.getBoundingClientRect();
  const insets = width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
  page.style.setProperty('--inset-top', `${insets.top}px`);
  page.style.setProperty('--inset-bottom', `${insets.bottom}px`);
  page.style.setProperty('--margin-top', `${top}px`);
  page.style.setProperty('--margin-bottom', `${innerHeight - bottom}px`);
  windowMetricsStore.setState({
    isCompact: compactQuery.matches,
    safeArea: { width, height: height - insets.top - insets.bottom },
  });
}

/** Makes the body element, which is the phone's screen, the window that the app measures. */
export function reportPhoneAsWindow(): void {
  // react-native-web's Dimensions reads the visual viewport.
  Object.defineProperties(visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
  });
  updateMetrics();
  window.addEventListener('resize', updateMetrics);
  new ResizeObserver(() => {
    updateMetrics();
    visualViewport?.dispatchEvent(new Event('resize'));
  }).observe(document.body);
}

export function rotatePhone(): void {
  document.documentElement.toggleAttribute('data-rotated');
}
