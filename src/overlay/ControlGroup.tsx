import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { getBackingColor } from '@/components/lyrics/lyricsAppearance';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useHasBacking } from './useHasBacking';

/** A row of controls or text in a bar. It gets a backing when the panel is too transparent. */
export function ControlGroup({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { colors } = useTheme();
  const hasBacking = useHasBacking();
  return (
    <View style={[styles.group, style]}>
      {hasBacking && (
        <View style={[styles.backing, { backgroundColor: getBackingColor(colors) }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { height: sizes.overlayTouchTarget, flexDirection: 'row', alignItems: 'center' },
  backing: { position: 'absolute', inset: spacing.xxs, borderRadius: radii.pill },
});
