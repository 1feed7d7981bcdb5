// In dp. The native window receives both with each `showOverlay` call.
export const OVERLAY_MIN_SIZE = { width: 300, height: 240 };
export const OVERLAY_PILL_HEIGHT = 52;
