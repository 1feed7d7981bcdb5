import { useAppStore } from '@/hooks/useAppStore';

/** True when the roller is both chosen and unlocked. */
export function useIsRollerMode(): boolean {
  const mode = useAppStore('settings', (settings) => settings.mode);
  const isUnlocked = useAppStore('entitlement', (state) => state.rollerUnlocked);
  return mode === 'roller' && isUnlocked;
}
