import { isBackingRequired } from '@/components/lyrics/lyricsAppearance';
import { useAppStore } from '@/hooks/useAppStore';

export function useHasBacking(): boolean {
  return useAppStore('settings', (settings) => isBackingRequired(settings.transparency));
}
