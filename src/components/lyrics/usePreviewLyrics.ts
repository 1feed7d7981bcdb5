import { useEffect, useMemo, useState } from 'react';
import { createLyricRows } from '@/core/lyricRows';
import { useAppStore } from '@/hooks/useAppStore';
import type { SyncedLyricsProps } from './lyricsAppearance';

const LINE_DURATION_MS = 2400;
const CYCLE_COUNT = 6;

/** Plays `texts` in a loop, from the middle one, while the Activity is visible. */
export function usePreviewLyrics(
  texts: readonly string[],
): Pick<SyncedLyricsProps, 'rows' | 'activeLineIndex'> {
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const [step, setStep] = useState(Math.floor(texts.length / 2));

  useEffect(() => {
    if (!isActivityVisible) return;
    const timer = setInterval(() => {
      setStep((previousStep) => previousStep + 1);
    }, LINE_DURATION_MS);
    return () => {
      clearInterval(timer);
    };
  }, [isActivityVisible]);

  const rows = useMemo(() => {
    const repeatedTexts = Array.from({ length: CYCLE_COUNT + 2 }, () => texts).flat();
    const lines = repeatedTexts.map((text, index) => ({ index, timeMs: 0, text }));
    return createLyricRows(lines, null, null);
  }, [texts]);

  // The first and the last repetition are never active: they fill the space around the others.
  return { rows, activeLineIndex: texts.length + (step % (CYCLE_COUNT * texts.length)) };
}
