import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { spacing } from '@/theme/tokens';

const TITLE_WIDTHS = ['52%', '68%', '44%'] as const;

/** Three rows with the size of a `CandidateRow`. */
export function CandidateSkeleton(): ReactElement {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <View style={styles.texts}>
            <SkeletonBar width={titleWidth} />
            <SkeletonBar width="86%" height={10} />
            <SkeletonBar width="60%" height={10} />
          </View>
          <SkeletonBar width={60} height={26} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.m },
  texts: { flex: 1, gap: spacing.xs },
});
