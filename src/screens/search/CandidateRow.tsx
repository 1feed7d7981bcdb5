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
    result.durationMs === null ? 'Length unknown' : formatDuration(result.durationMs);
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
          <View style={styles.facts}>
            {artist !== '' && (
              <AppText
                variant="detail"
                color="textSecondary"
                numberOfLines={1}
                style={styles.artist}
              >
                {artist}
              </AppText>
            )}
            <AppText variant="detail" color="textSecondary" style={styles.duration}>
              {artist !== '' && '\u00a0· '}
              {duration}
              {difference && ' · '}
              {difference && (
                <AppText
                  variant={difference.isWithinTolerance ? 'detailStrong' : 'detail'}
                  color={difference.isWithinTolerance ? 'success' : 'textSecondary'}
                >
                  {difference.text}
                </AppText>
              )}
            </AppText>
          </View>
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
          {isInUse && <Badge label="In use" tone="success" icon={Check} />}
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
  facts: { flexDirection: 'row' },
  artist: { flexShrink: 1 },
  duration: { flexShrink: 0, maxWidth: '75%' },
  firstLine: { fontStyle: 'italic' },
  badges: { alignItems: 'flex-end', gap: spacing.xxs },
});
