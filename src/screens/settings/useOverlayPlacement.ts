import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsPanelShown } from '@/stores/overlayStore';

/** The height of the system bars and of one slider. */
const MIN_HEIGHT_BELOW_OVERLAY = 160;

interface OverlayPlacement {
  /**
   * The overlay's bottom edge, below which the controls start. It is read on mount, so that a drag
   * does not move them. Null when the panel was not shown then, or leaves too little height.
   */
  overlayBottom: number | null;
  /** Docks the overlay for as long as Settings is in front. */
  dockOverlay: () => void;
}

/** Leaves the overlay open above the controls of Settings if both fit, and otherwise docks it. */
export function useOverlayPlacement(canKeepOpen: boolean): OverlayPlacement {
  const { stores, controllers } = useApp();
  const { setDocked } = controllers.overlay;
  const { height: windowHeight } = useWindowDimensions();
  const [overlayBottom] = useState(() => {
    if (!canKeepOpen || !selectIsPanelShown(stores.overlay.getState())) return null;
    const { overlayY, overlayH } = stores.settings.getState();
    return overlayY + overlayH;
  });
  const [isDockRequested, setIsDockRequested] = useState(false);
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const isOverlayShown = useAppStore('overlay', (overlay) => overlay.state !== 'hidden');

  const isFitting =
    overlayBottom !== null && overlayBottom + MIN_HEIGHT_BELOW_OVERLAY <= windowHeight;
  const shouldDock = isActivityVisible && isOverlayShown && (isDockRequested || !isFitting);
  useEffect(() => {
    if (shouldDock) setDocked(true);
  }, [shouldDock, setDocked]);

  function dockOverlay(): void {
    setIsDockRequested(true);
    // `shouldDock` does not change when the user has expanded a docked overlay.
    setDocked(true);
  }

  return { overlayBottom: isFitting ? overlayBottom : null, dockOverlay };
}
