import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { OverlayPreview } from '@/components/lyrics/OverlayPreview';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsPanelShown } from '@/stores/overlayStore';
import { radii, sizes, spacing } from '@/theme/tokens';

/** Stands for another app, so that the panel's transparency is visible. */
const BACKDROP_COLORS = ['#43245E', '#B0445A', '#F29B57'];
const PREVIEW_HEIGHT = 168;
/** The height of the system bars and of one slider. */
const MIN_HEIGHT_BELOW_OVERLAY = 160;

/**
 * Returns the height that makes the preview end below the overlay, or null when the overlay is not
 * shown or is too low for that. It is fixed on mount, so that the controls never move.
 */
function useHeightBehindOverlay(): number | null {
  const { stores } = useApp();
  const { height: windowHeight } = useWindowDimensions();
  const [height] = useState(() => {
    const { overlayY, overlayH } = stores.settings.getState();
    const overlayBottom = overlayY + overlayH;
    const hasSpaceBelow = overlayBottom + MIN_HEIGHT_BELOW_OVERLAY <= windowHeight;
    if (!selectIsPanelShown(stores.overlay.getState()) || !hasSpaceBelow) return null;
    return overlayBottom + spacing.m - sizes.titleBarHeight;
  });
  return height;
}

/** Shows the appearance settings: in the overlay itself when that is open, else in a sample panel. */
export function AppearancePreview(): ReactElement {
  const { LinearGradient } = useApp();
  const heightBehindOverlay = useHeightBehindOverlay();
  const isPanelShown = useAppStore('overlay', selectIsPanelShown);
  const isBehindOverlay = heightBehindOverlay !== null && isPanelShown;

  return (
    <LinearGradient
      colors={BACKDROP_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        { height: heightBehindOverlay ?? PREVIEW_HEIGHT },
        isBehindOverlay ? styles.fullWidth : styles.card,
      ]}
    >
      {!isBehindOverlay && <OverlayPreview />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.s, borderRadius: radii.hero, overflow: 'hidden' },
  fullWidth: { marginHorizontal: -spacing.l, marginTop: -spacing.xs },
});
