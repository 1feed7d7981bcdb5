import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GroupedItem } from '@/components/ui/GroupedItem';
import { formatDuration } from '@/core/formatDuration';
import type { LyricsResult } from '@/core/model';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { CandidateMetadata } from './CandidateMetadata';
import { describeDurationDifference, getFirstLine } from './describeCandidate';

interface CandidateRowProps {
  result: LyricsResult;
  trackDurationMs: number | null;
  /** The track's lyrics come from this result now. */
  isInUse: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChoose: (result: LyricsResult) => void;
}

export const CandidateRow = memo(function CandidateRow({
  result,
  trackDurationMs,
  isInUse,
  isFirst,
  isLast,
  onChoose,
}: CandidateRowProps): ReactElement {
  const { colors } = useTheme();
  const duration =
    result.durationMs === null ? 'length unknown' : formatDuration(result.durationMs);
  const difference = describeDurationDifference(result.durationMs, trackDurationMs);
  const kind = result.synced ? 'Synced' : 'Plain';
  const firstLine = getFirstLine(result);
  const { title, artist } = result;
  const labelParts = [
    title,
    artist,
    duration,
    difference?.text,
    kind,
    isInUse && 'In use',
    firstLine,
  ];

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint="Uses these lyrics for the song"
        onPress={() => {
          onChoose(result);
        }}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.line}>
            {title}
          </AppText>
          <CandidateMetadata artist={artist} duration={duration} difference={difference} />
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            style={[styles.line, styles.firstLine]}
          >
            {firstLine}
          </AppText>
        </View>
        <View style={styles.badges}>
          <Badge label={kind} tone={result.synced ? 'accent' : 'neutral'} />
          {isInUse && (
            <View style={styles.inUse}>
              <Check size={14} color={colors.success} />
              <AppText variant="captionStrong" color="success">
                In use
              </AppText>
            </View>
          )}
        </View>
      </Pressable>
    </GroupedItem>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
  },
  texts: { flex: 1 },
  // Keeps right-to-left text next to the other lines of the row.
  line: { alignSelf: 'flex-start', maxWidth: '100%' },
  firstLine: { fontStyle: 'italic' },
  badges: { alignItems: 'center', gap: spacing.xxs },
  inUse: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
