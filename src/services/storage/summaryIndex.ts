import type { StoredSummary } from './entryRows';

/** The summaries in memory, with their total size and their order of use. */
export interface SummaryIndex {
  setSummary: (summary: StoredSummary) => void;
  deleteSummary: (trackId: string) => void;
  /** Faster than `deleteSummary` for hundreds of ids. */
  deleteSummaries: (trackIds: string[]) => void;
  getTotalSizeBytes: () => number;
  /** Most recently used first. The next change modifies the returned array. */
  getSortedSummaries: () => readonly StoredSummary[];
}

export function createSummaryIndex(): SummaryIndex {
  const summariesByTrackId = new Map<string, StoredSummary>();
  let totalSizeBytes = 0;
  /** Sorted on demand, and then kept in order. */
  let sortedSummaries: StoredSummary[] | null = null;

  function deleteSummary(trackId: string): void {
    const summary = summariesByTrackId.get(trackId);
    if (summary === undefined) return;
    summariesByTrackId.delete(trackId);
    totalSizeBytes -= summary.sizeBytes;
    sortedSummaries?.splice(sortedSummaries.lastIndexOf(summary), 1);
  }

  function setSummary(summary: StoredSummary): void {
    deleteSummary(summary.track.id);
    summariesByTrackId.set(summary.track.id, summary);
    totalSizeBytes += summary.sizeBytes;
    if (sortedSummaries === null) return;
    const olderIndex = sortedSummaries.findIndex((other) => other.lastUsedAt <= summary.lastUsedAt);
    sortedSummaries.splice(olderIndex === -1 ? sortedSummaries.length : olderIndex, 0, summary);
  }

  return {
    setSummary,
    deleteSummary,
    deleteSummaries(trackIds) {
      sortedSummaries = null;
      trackIds.forEach(deleteSummary);
    },
    getTotalSizeBytes: () => totalSizeBytes,
    getSortedSummaries() {
      sortedSummaries ??= [...summariesByTrackId.values()].sort(
        (first, second) => second.lastUsedAt - first.lastUsedAt,
      );
      return sortedSummaries;
    },
  };
}
