import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { DurationDifference } from './describeCandidate';

/** In a narrower window, at the default font scale, one line would leave no width for the artist. */
const MIN_SINGLE_LINE_WIDTH = 380;

interface CandidateMetadataProps {
  artist: string;
  duration: string;
  difference: DurationDifference | null;
}

/** The artist, which is truncated when it does not fit, and the duration, which never is. */
export function CandidateMetadata({
  artist,
  duration,
  difference,
}: CandidateMetadataProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = artist !== '' && width / fontScale >= MIN_SINGLE_LINE_WIDTH;
  return (
    <View style={isSingleLine ? styles.singleLine : styles.stacked}>
      {artist !== '' && (
        <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.artist}>
          {artist}
        </AppText>
      )}
      <AppText variant="detail" color="textSecondary" style={styles.duration}>
        {isSingleLine && '\u00a0· '}
        {duration}
        {difference && ' · '}
        {difference && (
          <AppText
            variant="detail"
            color={difference.isWithinTolerance ? 'success' : 'textSecondary'}
          >
            {difference.text}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexDirection: 'row', alignItems: 'baseline' },
  stacked: { alignItems: 'flex-start' },
  artist: { flexShrink: 1, maxWidth: '100%' },
  duration: { flexShrink: 0 },
});
