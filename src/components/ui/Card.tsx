import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** A bordered surface with padding. It clips its children to its corners. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.m, borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
});
