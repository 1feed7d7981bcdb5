import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme/tokens';

/** The `contentContainerStyle` of a screen's scrolling body: page padding and the bottom inset. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.l,
  };
}
