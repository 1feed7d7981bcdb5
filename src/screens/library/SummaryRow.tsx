import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GeneratedCover, getCoverRadius } from '@/components/ui/GeneratedCover';
import { GroupedItem } from '@/components/ui/GroupedItem';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import type { LyricsSummary } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatDay } from './formatDay';
import { SwipeToDelete, type SwipeableRef } from './SwipeToDelete';

const COVER_SIZE = 44;
// In a narrower window, or beside a longer date, the badge moves under the date so that the title
// keeps its width. MIN_INLINE_WIDTH is in dp at normal font scale.
const MIN_INLINE_WIDTH = 384;
const MAX_INLINE_DAY_LENGTH = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SummaryRowProps {
  summary: LyricsSummary;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (trackId: string) => void;
  onSwipeStart: (row: SwipeableRef) => void;
}

function getBadgeLabel({ manualMatch, synced }: LyricsSummary): string | null {
  if (manualMatch) return 'Your pick';
  return synced ? null : 'Plain';
}

export const SummaryRow = memo(function SummaryRow(props: SummaryRowProps): ReactElement {
  const { summary, isFirst, isLast, onOpen, onSwipeStart } = props;
  const { id, title, artist } = summary.track;
  const { library } = useApp().controllers;
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  const badgeLabel = getBadgeLabel(summary);
  const day = formatDay(summary.lastUsedAt);
  const isInline = width / fontScale >= MIN_INLINE_WIDTH && day.length <= MAX_INLINE_DAY_LENGTH;

  function deleteEntry(): void {
    void library.deleteEntry(id);
  }

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete
        label={`Delete ${title}`}
        onDelete={deleteEntry}
        onSwipeStart={onSwipeStart}
        onOpenChange={setIsSwipedOpen}
      >
        <Pressable
          role="button"
          aria-label={[title, artist, badgeLabel, `last used ${day}`].filter(Boolean).join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') deleteEntry();
          }}
          onPress={() => {
            // The release that ends a swipe can also arrive as a press.
            if (!isSwipedOpen) onOpen(id);
          }}
          style={({ pressed }) => [
            styles.row,
            isSwipedOpen && styles.swipedOpen,
            { backgroundColor: pressed ? colors.surfaceVariant : colors.surface },
          ]}
        >
          <GeneratedCover id={id} title={title} size={COVER_SIZE} />
          <View style={styles.names}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {title}
            </AppText>
            {artist !== '' && (
              <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.name}>
                {artist}
              </AppText>
            )}
          </View>
          <View style={isInline ? styles.inline : styles.stacked}>
            {badgeLabel !== null && <Badge label={badgeLabel} />}
            <AppText variant="caption" color="textSecondary">
              {day}
            </AppText>
          </View>
        </Pressable>
      </SwipeToDelete>
    </GroupedItem>
  );
});

export function SummaryRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBar width={COVER_SIZE} height={COVER_SIZE} radius={getCoverRadius(COVER_SIZE)} />
      <View style={[styles.names, styles.skeletonNames]}>
        <SkeletonBar width="56%" />
        <SkeletonBar width="38%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: 10,
  },
  swipedOpen: { pointerEvents: 'none' },
  names: { flex: 1 },
  // A right-to-left name would otherwise move away from its cover.
  name: { textAlign: 'left' },
  skeletonNames: { gap: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2, maxWidth: '35%' },
});
