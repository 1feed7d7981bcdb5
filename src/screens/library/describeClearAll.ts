import { formatSongCount } from '@/core/formatSongCount';
import type { LyricsSummary } from '@/core/model';

/** Says what Clear all removes. Manual matches are named because no lookup brings them back. */
export function describeClearAll(summaries: readonly LyricsSummary[]): string {
  const manualCount = summaries.filter((summary) => summary.manualMatch).length;
  const manualNote =
    manualCount === 0
      ? 'You picked none by hand.'
      : `You picked ${manualCount} by hand and would have to pick ${manualCount === 1 ? 'it' : 'them'} again.`;
  return `This deletes the saved lyrics and translations of ${formatSongCount(summaries.length)}. ${manualNote} Timing offsets are kept.`;
}
