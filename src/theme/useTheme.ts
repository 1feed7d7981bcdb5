import { useColorScheme } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { colorsByScheme, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

export function useTheme(): Theme {
  const themeSetting = useAppStore('settings', (settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  return { colors: isDark ? colorsByScheme.dark : colorsByScheme.light, isDark };
}
