import { createStore, type StoreApi } from 'zustand';

export type LyricsTranslation =
  /** `lines` has one element for each element of `getLyricsTexts(entry)`. */
  | { status: 'ready'; lines: string[] }
  | {
      status:
        /** Translation is off, there are no lyrics, the overlay is hidden or the cache is being read. */
        | 'inactive'
        | 'preparing'
        | 'waiting-for-wifi'
        | 'same-language'
        | 'unsupported-language'
        | 'unavailable';
    };

export type ModelStatus =
  'not-downloaded' | 'waiting-for-wifi' | 'downloading' | 'downloaded' | 'failed';

export interface TranslationStoreState {
  /** Always describes the current lyrics and target language. */
  translation: LyricsTranslation;
  modelStatuses: Partial<Record<string, ModelStatus>>;
}

export function createTranslationStore(): StoreApi<TranslationStoreState> {
  return createStore<TranslationStoreState>(() => ({
    translation: { status: 'inactive' },
    modelStatuses: {},
  }));
}

export function selectModelStatus(state: TranslationStoreState, language: string): ModelStatus {
  return state.modelStatuses[language] ?? 'not-downloaded';
}
