import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getBackingColor } from '@/components/lyrics/lyricsAppearance';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useHasBacking } from './useHasBacking';

/** Centres `children` in place of the lyrics, and scrolls when large text does not fit. */
export function OverlayMessage({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const hasBacking = useHasBacking();
  return (
    // Both React roots share the focused field, and by default a tap here would only blur it.
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
      <View style={[styles.card, hasBacking && { backgroundColor: getBackingColor(colors) }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 },
  card: { padding: spacing.xs, borderRadius: radii.card },
});
