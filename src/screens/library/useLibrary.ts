import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { LibraryStoreState } from '@/stores/libraryStore';

/** Starts loading the library on mount and subscribes to it. */
export function useLibrary(): LibraryStoreState {
  const { library } = useApp().controllers;
  useEffect(() => {
    library.loadLibrary();
  }, [library]);
  return useAppStore('library', (state) => state);
}
