import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { TranslationStoreState } from '@/stores/translationStore';

/** Reads the model statuses on mount. A language has no status until the first read ends. */
export function useModelStatuses(): TranslationStoreState['modelStatuses'] {
  const { translation } = useApp().controllers;
  useEffect(() => {
    translation.loadModelStatuses();
  }, [translation]);
  return useAppStore('translation', (state) => state.modelStatuses);
}
