import type { Subscribe } from './subscription';

/** The `nativeID` values of the views that move and resize the window. */
export const DRAG_HANDLE_ID = 'overlay-drag-handle';
export const RESIZE_HANDLE_ID = 'overlay-resize-handle';

/** Integer dp, relative to the area inside the system bars. A null `x` centres the window. */
export interface OverlayBounds {
  x: number | null;
  y: number;
  width: number;
  height: number;
}

export type OverlayWindowEvent =
  /** A drag or resize ended. `bounds` is the expanded size, also while minimized. */
  | { kind: 'bounds-changed'; bounds: OverlayBounds }
  /** The notification's Hide action. */
  | { kind: 'hide-requested' }
  /** The notification's Unlock action. */
  | { kind: 'unlock-requested' }
  /** The window was removed because of a native failure. */
  | { kind: 'window-lost' }
  /** Android refused the foreground service. The window stays, without its notification. */
  | { kind: 'service-refused' };

/** The window keeps itself on the screen, and each showing starts expanded, undocked and unlocked. */
export interface OverlayWindow {
  /** Rejects with `permission-denied` or `window-refused`. */
  showOverlay: (bounds: OverlayBounds) => Promise<void>;
  hideOverlay: () => void;
  /** A minimized window keeps its position and width, with the height OVERLAY_PILL_HEIGHT. */
  setMinimized: (isMinimized: boolean) => void;
  /** A docked window has the same height, is centred at the top of the screen and cannot be moved. */
  setDocked: (isDocked: boolean) => void;
  /** A locked window has alpha 0.8 and passes touches to the app below. */
  setLocked: (isLocked: boolean) => void;
  subscribe: Subscribe<OverlayWindowEvent>;
}
