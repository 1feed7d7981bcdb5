import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RadialBackdrop } from '@/components/ui/RadialBackdrop';
import { StateView } from '@/components/ui/StateView';
import { useAppStore } from '@/hooks/useAppStore';
import { useLyricsNotice } from '@/hooks/useLyricsNotice';
import { radii, spacing } from '@/theme/tokens';
import { CoverBackdrop } from './CoverBackdrop';
import { LyricsExcerpt } from './LyricsExcerpt';
import { LyricsStatusRow } from './LyricsStatusRow';
import { TrackHeader } from './TrackHeader';
import { TrackProgress } from './TrackProgress';

/** Fits the tallest excerpt at the default font scale, so that the card keeps its height. */
const EXCERPT_MIN_HEIGHT = 192;

export function NowPlayingCard(): ReactElement {
  const nowPlaying = useAppStore('playback', (state) => state.nowPlaying);
  const notice = useLyricsNotice();
  const { fontScale } = useWindowDimensions();

  if (nowPlaying.kind !== 'track') {
    return (
      <Card style={styles.card}>
        <RadialBackdrop variant="top" />
        {notice && <StateView {...notice} />}
      </Card>
    );
  }

  const { track, playerLabel, artworkUri } = nowPlaying;
  return (
    <Card style={styles.card}>
      <CoverBackdrop trackId={track.id} artworkUri={artworkUri} />
      <View style={styles.content}>
        <TrackHeader track={track} playerLabel={playerLabel} artworkUri={artworkUri} />
        <View style={[styles.excerpt, { minHeight: EXCERPT_MIN_HEIGHT * fontScale }]}>
          <LyricsExcerpt />
        </View>
        <TrackProgress durationMs={track.durationMs} />
        <LyricsStatusRow track={track} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 220, padding: 0, borderRadius: radii.hero },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
  },
  excerpt: { flexGrow: 1, justifyContent: 'center' },
});
