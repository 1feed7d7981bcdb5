import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { spacing } from '@/theme/tokens';

/** Three bars in the shape of the mode that will show the lyrics. */
export function LyricsSkeleton({ isCentered }: { isCentered: boolean }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Searching for lyrics"
      style={[styles.skeleton, isCentered && styles.centered]}
    >
      <SkeletonBar width="52%" height={14} />
      <SkeletonBar width="78%" height={isCentered ? 20 : 14} />
      <SkeletonBar width="60%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: 6 },
  centered: { alignItems: 'center' },
});
