import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { ModelStatus, TranslationStoreState } from '@/stores/translationStore';

export const MODEL_STATUS_LABELS: Record<ModelStatus, string> = {
  'not-downloaded': 'Not downloaded',
  'waiting-for-wifi': 'Waiting for Wi-Fi',
  downloading: 'Downloading…',
  downloaded: 'Downloaded',
  failed: 'Download failed',
};

/** Reads the model statuses on mount. A language has no status until the first read ends. */
export function useModelStatuses(): TranslationStoreState['modelStatuses'] {
  const { translation } = useApp().controllers;
  useEffect(() => {
    translation.loadModelStatuses();
  }, [translation]);
  return useAppStore('translation', (state) => state.modelStatuses);
}
