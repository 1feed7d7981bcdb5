import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useApp } from '@/hooks/useApp';
import { applyAlpha } from '@/theme/colors';
import { getCoverGradient } from '@/theme/coverGradients';
import { useTheme } from '@/theme/useTheme';
import { COVER_SCRIM_ALPHAS, COVER_SCRIM_LOCATIONS } from './coverScrim';

const BLUR_RADIUS = 56;

interface CoverBackdropProps {
  trackId: string;
  artworkUri: string | null;
}

/** Fills its parent with the blurred cover, or the track's gradient, under a scrim. */
export function CoverBackdrop({ trackId, artworkUri }: CoverBackdropProps): ReactElement {
  const { LinearGradient } = useApp();
  const { colors, isDark } = useTheme();
  const { header, body, footer } = COVER_SCRIM_ALPHAS[isDark ? 'dark' : 'light'];
  // Opacity supplies the header's share of the scrim: an opaque cover shows along rounded corners.
  const coverOpacity = 1 - header;
  const remainingAlphas = [header, body, footer].map((alpha) => 1 - (1 - alpha) / coverOpacity);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.cover, { opacity: coverOpacity }, isDark && styles.saturated]}>
        {artworkUri === null ? (
          <LinearGradient
            colors={getCoverGradient(trackId)}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.cover}
          />
        ) : (
          <Image source={{ uri: artworkUri }} blurRadius={BLUR_RADIUS} style={styles.image} />
        )}
      </View>
      <LinearGradient
        colors={remainingAlphas.map((alpha) => applyAlpha(colors.surface, alpha))}
        locations={COVER_SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  // A dark scrim turns pale colours grey, and the filter compensates.
  saturated: { filter: 'saturate(2)' },
  // A blur fades at its edges, so they lie outside the card.
  image: { flex: 1, transform: [{ scale: 1.4 }] },
});
