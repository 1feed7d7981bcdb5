import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatDuration } from '@/core/formatDuration';
import { computePosition } from '@/core/position';
import { useApp } from '@/hooks/useApp';
import type { PlaybackStoreState } from '@/stores/playbackStore';
import { spacing } from '@/theme/tokens';
import { useValueWhileVisible } from './useValueWhileVisible';

function readPosition({ playback }: PlaybackStoreState): number | null {
  return playback && computePosition(playback, Date.now());
}

/** Updates with each poll of the player. */
export function TrackProgress({ durationMs }: { durationMs: number | null }): ReactElement {
  const polledPositionMs = useValueWhileVisible(useApp().stores.playback, readPosition);
  const positionMs =
    polledPositionMs === null ? null : Math.min(polledPositionMs, durationMs ?? Infinity);
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Song position"
        fraction={positionMs !== null && durationMs ? positionMs / durationMs : 0}
        color="textPrimary"
        height={3}
      />
      <View style={styles.times}>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {positionMs === null
            ? "This player doesn't share its position"
            : formatDuration(positionMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {durationMs === null ? '' : formatDuration(durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
