import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/core/formatDuration';
import type { Track } from '@/core/model';
import { useAppStore } from '@/hooks/useAppStore';

/** Names the track that a choice is stored for, which may have stopped playing since. */
export function TrackCaption({ track }: { track: Track }): ReactElement {
  const playbackLabel = useAppStore('playback', ({ playback }) => {
    if (playback?.trackId !== track.id) return 'played earlier';
    return playback.playing ? 'playing now' : 'paused';
  });
  const duration = track.durationMs === null ? '' : `${formatDuration(track.durationMs)}, `;
  return (
    <View accessible style={styles.caption}>
      <AppText variant="detail" color="textSecondary">
        {'For\u00a0'}
      </AppText>
      <AppText variant="detailStrong" numberOfLines={1} style={styles.title}>
        {track.title}
      </AppText>
      <AppText variant="detail" color="textSecondary" style={styles.playback}>
        {`\u00a0· ${duration}${playbackLabel}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'baseline' },
  title: { flexShrink: 1, fontWeight: '700' },
  playback: { flexShrink: 0, maxWidth: '60%' },
});
