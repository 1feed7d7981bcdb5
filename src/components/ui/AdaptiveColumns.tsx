import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '@/theme/tokens';
import { ScreenScrollView } from './ScreenScrollView';

const COLUMN_MIN_WIDTH = 320;
const TWO_COLUMN_MAX_WIDTH = 960;

interface AdaptiveColumnsProps {
  /** Spans both columns. */
  header?: ReactNode;
  /** In one column, this part takes the spare height. */
  first: ReactNode;
  second: ReactNode;
}

/** A scrolling screen body. Its two parts are side by side in landscape, and stacked otherwise. */
export function AdaptiveColumns({ header, first, second }: AdaptiveColumnsProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const hasTwoColumns = width > height && width >= 2 * COLUMN_MIN_WIDTH * fontScale;
  return (
    <ScreenScrollView maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : sizes.contentMaxWidth}>
      {header}
      <View style={[styles.part, styles.growing, hasTwoColumns && styles.row]}>
        <View style={[styles.part, styles.growing, hasTwoColumns && styles.column]}>{first}</View>
        <View style={[styles.part, hasTwoColumns && styles.column]}>{second}</View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.s },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: spacing.l },
  column: { flexGrow: 1, flexBasis: 0 },
});
