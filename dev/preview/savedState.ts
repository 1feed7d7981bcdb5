import type { Fakes } from '../createFakes';
import type { Ownership } from '../fakeBilling';

const STORAGE_KEY = 'cueline-preview';

interface SavedState {
  cacheRows: [string, string][];
  preferenceRows: [string, string][];
  secureItems: [string, string][];
  downloadedModels: string[];
  ownership: Ownership;
}

const saving = new AbortController();

export function restoreSavedState(fakes: Fakes): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  const state = JSON.parse(json) as SavedState;
  fakes.cacheStorage.rows = new Map(state.cacheRows);
  fakes.preferencesStorage.rows = new Map(state.preferenceRows);
  fakes.secureStorage.items = new Map(state.secureItems);
  fakes.translator.downloadedModels = new Set(state.downloadedModels);
  fakes.billing.setOwnership(state.ownership);
}

export function saveStateOnExit(fakes: Fakes): void {
  function saveState(): void {
    const state: SavedState = {
      cacheRows: [...fakes.cacheStorage.rows],
      preferenceRows: [...fakes.preferencesStorage.rows],
      secureItems: [...fakes.secureStorage.items],
      downloadedModels: [...fakes.translator.downloadedModels],
      ownership: fakes.billing.account.getState().ownership,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }
  window.addEventListener('pagehide', saveState, { signal: saving.signal });
}

export function resetPreview(): void {
  saving.abort();
  localStorage.removeItem(STORAGE_KEY);
  location.assign(location.pathname);
}
