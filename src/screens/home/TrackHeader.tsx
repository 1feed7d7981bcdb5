import AudioLines from 'lucide-react-native/icons/audio-lines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GeneratedCover, getCoverRadius } from '@/components/ui/GeneratedCover';
import type { Track } from '@/core/model';
import { computeLineHeight } from '@/core/textScript';
import { useAppStore } from '@/hooks/useAppStore';
import type { PlaybackStoreState } from '@/stores/playbackStore';
import { spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const COVER_SIZE = 84;
/** With less space at the default font scale, the texts move below the cover. */
const TEXTS_MIN_WIDTH = 130;

const PLAYBACK_ICONS = { Playing: AudioLines, Buffering: Hourglass, Paused: Pause };

function selectPlaybackLabel({
  nowPlaying,
  playback,
}: PlaybackStoreState): keyof typeof PLAYBACK_ICONS {
  if (!playback?.playing) return 'Paused';
  return nowPlaying.kind === 'track' && nowPlaying.isBuffering ? 'Buffering' : 'Playing';
}

interface TrackHeaderProps {
  track: Track;
  playerLabel: string;
  artworkUri: string | null;
}

export function TrackHeader({ track, playerLabel, artworkUri }: TrackHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const playbackLabel = useAppStore('playback', selectPlaybackLabel);
  const PlaybackIcon = PLAYBACK_ICONS[playbackLabel];
  return (
    <View accessible style={styles.header}>
      <View>
        <GeneratedCover id={track.id} title={track.title} size={COVER_SIZE} />
        {artworkUri !== null && (
          <Image
            source={{ uri: artworkUri }}
            style={[styles.artwork, { borderColor: colors.border }]}
          />
        )}
      </View>
      <View style={[styles.texts, { flexBasis: TEXTS_MIN_WIDTH * fontScale }]}>
        <AppText
          variant="title"
          numberOfLines={2}
          style={[
            styles.name,
            { lineHeight: computeLineHeight(track.title, typography.title.fontSize) },
          ]}
        >
          {track.title}
        </AppText>
        <AppText numberOfLines={1} style={styles.name}>
          {track.artist || 'Unknown artist'}
        </AppText>
        <View style={styles.player}>
          <PlaybackIcon size={14} color={colors.accentText} />
          <AppText variant="detail" numberOfLines={1} style={styles.playerText}>
            {playbackLabel} in {playerLabel}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits a title of two lines.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 92,
  },
  artwork: {
    position: 'absolute',
    width: COVER_SIZE,
    height: COVER_SIZE,
    borderRadius: getCoverRadius(COVER_SIZE),
    borderWidth: StyleSheet.hairlineWidth,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // A right-to-left name stays beside the cover.
  name: { textAlign: 'left' },
  player: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xxs },
  playerText: { flex: 1 },
});
