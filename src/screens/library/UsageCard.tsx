import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { formatSize } from '@/core/formatSize';
import { formatSongCount } from '@/core/formatSongCount';
import { MAX_CACHE_SIZE_BYTES } from '@/services/storage/eviction';
import type { LibraryStoreState } from '@/stores/libraryStore';
import { spacing, typography } from '@/theme/tokens';

const NEARLY_FULL_FRACTION = 0.95;

export function UsageCard({ status, summaries, totalSizeBytes }: LibraryStoreState): ReactElement {
  const usedFraction = totalSizeBytes / MAX_CACHE_SIZE_BYTES;
  return (
    <Card style={styles.card}>
      {status === 'loading' ? (
        <View style={[styles.figures, styles.skeleton]}>
          <SkeletonBar width={96} height={18} />
          <SkeletonBar width={88} />
        </View>
      ) : (
        <View accessible style={styles.figures}>
          <AppText variant="title">{formatSongCount(summaries.length)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatSize(totalSizeBytes)} of {formatSize(MAX_CACHE_SIZE_BYTES)}
          </AppText>
        </View>
      )}
      <ProgressBar fraction={usedFraction} label="Storage used" />
      <AppText variant="detail" color="textSecondary">
        {usedFraction < NEARLY_FULL_FRACTION
          ? 'Saved on this phone for offline listening.'
          : 'Nearly full. The least recently played songs make room for new ones; your picks stay longest.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  skeleton: { flexWrap: 'nowrap', alignItems: 'center', height: typography.title.lineHeight },
});
