import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeFadeStops } from '@/core/edgeFade';
import { useApp } from '@/hooks/useApp';
import { applyAlpha } from '@/theme/colors';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { getBorderColor } from './lyricsAppearance';

const MAX_FADE_LENGTH = 40;
const MAX_FADE_SHARE = 0.16;

/** The space above and below the lyrics, in dp. */
interface PanelInsets {
  topInset: number;
  bottomInset: number;
}

interface FadeLayerProps extends PanelInsets {
  layer: 'scrimAlpha' | 'backgroundAlpha';
  panelAlpha: number;
  panelHeight: number;
}

const FadeLayer = memo(function FadeLayer(props: FadeLayerProps): ReactElement {
  const { layer, panelAlpha, topInset, bottomInset } = props;
  const { LinearGradient } = useApp();
  const { colors } = useTheme();
  const lyricsHeight = Math.max(1, props.panelHeight - topInset - bottomInset);
  const height = topInset + lyricsHeight + bottomInset;
  const fadeLength = Math.min(MAX_FADE_LENGTH, lyricsHeight * MAX_FADE_SHARE);
  const stops = computeFadeStops(panelAlpha);
  const topColors = stops.map((stop) => applyAlpha(colors.overlayBackground, stop[layer]));
  const topLocations = stops.map((stop) => (topInset + stop.progress * fadeLength) / height);
  const bottomLocations = stops.map(
    (stop) => 1 - (bottomInset + stop.progress * fadeLength) / height,
  );

  return (
    <LinearGradient
      colors={[...topColors, ...[...topColors].reverse()]}
      locations={[...topLocations, ...bottomLocations.reverse()]}
      style={styles.layer}
    />
  );
});

interface LyricsPanelProps extends PanelInsets {
  /** In percent. */
  transparency: number;
  /** Draws the roller's scrim over the top and bottom edges of `children`. */
  hasFadedEdges: boolean;
  /** Drawn above the scrim, with absolute positions. */
  controls?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** The translucent rounded panel. It fills its parent. */
export function LyricsPanel(props: LyricsPanelProps): ReactElement {
  const { transparency, hasFadedEdges, topInset, bottomInset } = props;
  const { colors } = useTheme();
  const [panelHeight, setPanelHeight] = useState(0);
  const panelAlpha = 1 - transparency / 100;
  const fadeProps = { panelAlpha, panelHeight, topInset, bottomInset };
  const flatBackground = { backgroundColor: applyAlpha(colors.overlayBackground, panelAlpha) };

  return (
    <View
      testID={props.testID}
      style={[styles.panel, !hasFadedEdges && flatBackground]}
      onLayout={(event) => {
        setPanelHeight(event.nativeEvent.layout.height);
      }}
    >
      {hasFadedEdges && <FadeLayer layer="backgroundAlpha" {...fadeProps} />}
      <View style={[styles.lyrics, { marginTop: topInset, marginBottom: bottomInset }]}>
        {props.children}
      </View>
      {hasFadedEdges && <FadeLayer layer="scrimAlpha" {...fadeProps} />}
      {props.controls}
      <View style={[styles.layer, styles.border, { borderColor: getBorderColor(colors) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.overlay, overflow: 'hidden' },
  lyrics: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  border: { borderRadius: radii.overlay, borderWidth: 1 },
});
