import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One segment of a grouped card, so that the rows of a virtualized list look like a `RowGroup`. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.item, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
