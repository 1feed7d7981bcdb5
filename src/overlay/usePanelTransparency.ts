import { isBackingRequired } from '@/components/lyrics/lyricsAppearance';
import { useAppStore } from '@/hooks/useAppStore';

/** Returns the transparency setting, or 0 over Home, whose text a low one makes faintly visible. */
export function usePanelTransparency(): number {
  const transparency = useAppStore('settings', (settings) => settings.transparency);
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const isOnHome = useAppStore('navigation', (navigation) => navigation.currentScreen === 'Home');
  return isActivityVisible && isOnHome && !isBackingRequired(transparency) ? 0 : transparency;
}
