import { clampNumber } from '@/core/clampNumber';
import { OVERLAY_MIN_SIZE, OVERLAY_PILL_HEIGHT } from '@/core/overlayWindowMetrics';
import type { OverlayBounds } from '@/services/dependencies/overlayWindow';
import type { WindowMetrics } from './windowMetrics';

type Area = WindowMetrics['safeArea'];
type WindowFrame = OverlayBounds & { x: number };

/** Fits `bounds` into `area`. The result keeps the expanded height while `isMinimized`. */
export function clampBounds(bounds: OverlayBounds, area: Area, isMinimized: boolean): WindowFrame {
  const width = clampNumber(bounds.width, OVERLAY_MIN_SIZE.width, area.width);
  const height = clampNumber(bounds.height, OVERLAY_MIN_SIZE.height, area.height);
  const visibleHeight = isMinimized ? OVERLAY_PILL_HEIGHT : height;
  return {
    x: Math.round(clampNumber(bounds.x ?? (area.width - width) / 2, 0, area.width - width)),
    y: Math.round(clampNumber(bounds.y, 0, area.height - visibleHeight)),
    width: Math.round(width),
    height: Math.round(height),
  };
}

export function moveFrame(frame: WindowFrame, deltaX: number, deltaY: number): WindowFrame {
  return { ...frame, x: frame.x + deltaX, y: frame.y + deltaY };
}

/** The top left corner stays fixed. */
export function resizeFrame(
  frame: WindowFrame,
  deltaX: number,
  deltaY: number,
  area: Area,
): WindowFrame {
  return {
    ...frame,
    width: Math.min(frame.width + deltaX, area.width - frame.x),
    height: Math.min(frame.height + deltaY, area.height - frame.y),
  };
}
