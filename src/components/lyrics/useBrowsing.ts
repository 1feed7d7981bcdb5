import { useCallback, useEffect, useRef, useState } from 'react';
import type { SyncedLyricsProps } from './lyricsAppearance';

const RESUME_DELAY_MS = 3000;

export interface Browsing {
  /** True while the lyrics do not follow the song. */
  isBrowsing: boolean;
  /** A drag started: following stops until after `releaseBrowsing`. */
  holdBrowsing: () => void;
  /** Following resumes RESUME_DELAY_MS after the last call. */
  releaseBrowsing: () => void;
  /** Calls `onSeek` and resumes following at once. Undefined without `onSeek`. */
  seekAndFollow: SyncedLyricsProps['onSeek'];
}

export function useBrowsing(onSeek: SyncedLyricsProps['onSeek']): Browsing {
  const [isBrowsing, setIsBrowsing] = useState(false);
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const holdBrowsing = useCallback(() => {
    clearTimeout(resumeTimer.current);
    setIsBrowsing(true);
  }, []);

  const endBrowsing = useCallback(() => {
    clearTimeout(resumeTimer.current);
    setIsBrowsing(false);
  }, []);

  const releaseBrowsing = useCallback(() => {
    holdBrowsing();
    resumeTimer.current = setTimeout(endBrowsing, RESUME_DELAY_MS);
  }, [holdBrowsing, endBrowsing]);

  const seekAndFollow = useCallback(
    (lineIndex: number) => {
      onSeek?.(lineIndex);
      endBrowsing();
    },
    [onSeek, endBrowsing],
  );

  useEffect(() => endBrowsing, [endBrowsing]);

  return { isBrowsing, holdBrowsing, releaseBrowsing, seekAndFollow: onSeek && seekAndFollow };
}
