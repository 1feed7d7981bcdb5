import type { PointerEvent as ReactPointerEvent, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { OVERLAY_PILL_HEIGHT } from '@/core/overlayWindowMetrics';
import { DRAG_HANDLE_ID, RESIZE_HANDLE_ID } from '@/services/dependencies/overlayWindow';
import type { FakeOverlayWindow } from '../fakeOverlayWindow';
import { clampBounds, moveFrame, resizeFrame } from './windowGeometry';
import { windowMetricsStore } from './windowMetrics';

const TOUCH_SLOP = 8;

interface FloatingWindowProps {
  overlayWindow: FakeOverlayWindow;
  children: ReactNode;
}

function preventDefault(event: Event): void {
  event.preventDefault();
}

/** Like the native window, hit-tests a handle by its rectangle. */
function isInsideHandle(handleId: string, event: ReactPointerEvent): boolean {
  return [...event.currentTarget.querySelectorAll(`#${handleId}`)].some((handle) => {
    const { left, right, top, bottom } = handle.getBoundingClientRect();
    const { clientX: x, clientY: y } = event;
    return x >= left && x <= right && y >= top && y <= bottom;
  });
}

/** Draws the fake overlay window, and drags and resizes it as the Kotlin code does on a phone. */
export function FloatingWindow({
  overlayWindow,
  children,
}: FloatingWindowProps): ReactElement | null {
  const { bounds, isMinimized, isDocked, isLocked } = useStore(overlayWindow.store);
  const area = useStore(windowMetricsStore, (metrics) => metrics.safeArea);
  if (!bounds) return null;
  const frame = clampBounds(isDocked ? { ...bounds, x: null, y: 0 } : bounds, area, isMinimized);

  function startGesture(startEvent: ReactPointerEvent): void {
    const isResizing = isInsideHandle(RESIZE_HANDLE_ID, startEvent);
    if (!isResizing && !isInsideHandle(DRAG_HANDLE_ID, startEvent)) return;
    const element = startEvent.currentTarget;
    const gesture = new AbortController();
    let movedFrame: typeof frame | null = null;

    function updateGesture(event: PointerEvent): void {
      const deltaX = event.clientX - startEvent.clientX;
      const deltaY = event.clientY - startEvent.clientY;
      if (!movedFrame && Math.hypot(deltaX, deltaY) < TOUCH_SLOP) return;
      // The capture takes the click away from a button under the pointer.
      element.setPointerCapture(event.pointerId);
      const changeFrame = isResizing ? resizeFrame : moveFrame;
      movedFrame = clampBounds(changeFrame(frame, deltaX, deltaY, area), area, isMinimized);
      overlayWindow.store.setState({ bounds: movedFrame });
    }

    function endGesture(): void {
      gesture.abort();
      if (movedFrame) overlayWindow.emitEvent({ kind: 'bounds-changed', bounds: movedFrame });
    }

    const options = { signal: gesture.signal, capture: true };
    window.addEventListener('pointermove', updateGesture, options);
    window.addEventListener('pointerup', endGesture, options);
    window.addEventListener('pointercancel', endGesture, options);
    // The browser would start dragging an image that the moving window uncovers.
    window.addEventListener('dragstart', preventDefault, options);
  }

  return (
    <div
      className="floating-window"
      data-testid="overlay-window"
      data-locked={isLocked}
      style={{
        left: frame.x,
        top: `calc(var(--inset-top) + ${frame.y}px)`,
        width: frame.width,
        height: isMinimized || isDocked ? OVERLAY_PILL_HEIGHT : frame.height,
      }}
      onPointerDownCapture={isDocked ? undefined : startGesture}
    >
      {children}
    </div>
  );
}
