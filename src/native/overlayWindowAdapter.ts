import { OVERLAY_MIN_SIZE, OVERLAY_PILL_HEIGHT } from '@/core/overlayWindowMetrics';
import {
  DRAG_HANDLE_ID,
  RESIZE_HANDLE_ID,
  type OverlayWindow,
} from '@/services/dependencies/overlayWindow';
import type { Spec } from './specs/NativeOverlayWindow';
import { subscribeToEvent } from './subscribeToEvent';

const WINDOW_OPTIONS = {
  minWidth: OVERLAY_MIN_SIZE.width,
  minHeight: OVERLAY_MIN_SIZE.height,
  pillHeight: OVERLAY_PILL_HEIGHT,
  dragHandleId: DRAG_HANDLE_ID,
  resizeHandleId: RESIZE_HANDLE_ID,
};

export function createOverlayWindowAdapter(nativeModule: Spec): OverlayWindow {
  return {
    showOverlay: (bounds) => nativeModule.showOverlay(bounds, WINDOW_OPTIONS),
    hideOverlay: () => {
      nativeModule.hideOverlay();
    },
    setMinimized: (isMinimized) => {
      nativeModule.setMinimized(isMinimized);
    },
    setDocked: (isDocked) => {
      nativeModule.setDocked(isDocked);
    },
    setLocked: (isLocked) => {
      nativeModule.setLocked(isLocked);
    },
    subscribe: (listener) => {
      const removeBoundsListener = subscribeToEvent(
        nativeModule,
        nativeModule.onBoundsChange,
        (bounds) => {
          listener({ kind: 'bounds-changed', bounds });
        },
      );
      const removeEventListener = subscribeToEvent(
        nativeModule,
        nativeModule.onWindowEvent,
        listener,
      );
      return () => {
        removeBoundsListener();
        removeEventListener();
      };
    },
  };
}
