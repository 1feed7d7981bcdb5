import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OverlayPreview } from '@/components/lyrics/OverlayPreview';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsPanelShown } from '@/stores/overlayStore';
import { radii, sizes, spacing } from '@/theme/tokens';

/** Saturated, so that the panel's transparency is visible. */
const BACKDROP_COLORS = ['#43245E', '#B0445A', '#F29B57'];
const DEFAULT_HEIGHT = 168;

/** A backdrop for the overlay when that is open down to `overlayBottom`, else for a sample panel. */
export function AppearancePreview({
  overlayBottom,
}: {
  overlayBottom: number | null;
}): ReactElement {
  const { LinearGradient } = useApp();
  const isPanelShown = useAppStore('overlay', selectIsPanelShown);
  const isBehindOverlay = overlayBottom !== null && isPanelShown;
  const height =
    overlayBottom === null ? DEFAULT_HEIGHT : overlayBottom + spacing.m - sizes.titleBarHeight;

  return (
    <LinearGradient
      colors={BACKDROP_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ height }, isBehindOverlay ? styles.fullWidth : styles.card]}
    >
      {!isBehindOverlay && <OverlayPreview />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.s, borderRadius: radii.hero, overflow: 'hidden' },
  fullWidth: { marginHorizontal: -spacing.l, marginTop: -spacing.xs },
});
