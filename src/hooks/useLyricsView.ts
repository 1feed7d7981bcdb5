import type { LyricsEntry } from '@/core/model';
import { selectEntry } from '@/stores/lyricsStore';
import { selectIsPositionUnknown } from '@/stores/playbackStore';
import { useAppStore } from './useAppStore';
import { useLyricsNotice, type LyricsNotice } from './useLyricsNotice';

export type LyricsView =
  | { kind: 'notice'; notice: LyricsNotice }
  | { kind: 'searching' }
  /** `plain` includes synced lyrics whose player reports no position. */
  | { kind: 'plain' | 'synced'; entry: LyricsEntry };

/** Decides what Home and the overlay show. It does not change with the active line. */
export function useLyricsView(): LyricsView {
  const notice = useLyricsNotice();
  const entry = useAppStore('lyrics', selectEntry);
  const isPositionUnknown = useAppStore('playback', selectIsPositionUnknown);

  if (notice !== null) return { kind: 'notice', notice };
  if (entry === null) return { kind: 'searching' };
  return { kind: entry.synced && !isPositionUnknown ? 'synced' : 'plain', entry };
}
