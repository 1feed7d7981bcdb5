import { useCallback, useRef } from 'react';
import type { SyncedLyricsProps } from './lyricsAppearance';
import { useBrowsing, type Browsing } from './useBrowsing';

/** As `useBrowsing`, but ignores a press that belongs to a drag: the row moves with the pointer. */
export function useRollerBrowsing(onSeek: SyncedLyricsProps['onSeek']): Browsing {
  const { isBrowsing, holdBrowsing, releaseBrowsing, seekAndFollow } = useBrowsing(onSeek);
  const isDragging = useRef(false);

  const startDrag = useCallback(() => {
    isDragging.current = true;
    holdBrowsing();
  }, [holdBrowsing]);

  const endDrag = useCallback(() => {
    releaseBrowsing();
    // The press that the release causes arrives before the next frame.
    requestAnimationFrame(() => {
      isDragging.current = false;
    });
  }, [releaseBrowsing]);

  const seekUnlessDragging = useCallback(
    (lineIndex: number) => {
      if (!isDragging.current) seekAndFollow?.(lineIndex);
    },
    [seekAndFollow],
  );

  return {
    isBrowsing,
    holdBrowsing: startDrag,
    releaseBrowsing: endDrag,
    seekAndFollow: onSeek && seekUnlessDragging,
  };
}
