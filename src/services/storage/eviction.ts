import type { LyricsSummary } from '@/core/model';

export const MAX_CACHE_SIZE_BYTES = 50 * 1024 * 1024;

/**
 * Returns the entries whose removal frees `excessBytes`: least recently used first, and manual
 * matches last. `summaries` is ordered most recently used first.
 */
export function selectEvictions<Summary extends LyricsSummary>(
  summaries: readonly Summary[],
  excessBytes: number,
): Summary[] {
  const evictions: Summary[] = [];
  let remainingBytes = excessBytes;
  for (const manualMatch of [false, true]) {
    for (let index = summaries.length - 1; index >= 0 && remainingBytes > 0; index -= 1) {
      const summary = summaries[index];
      if (summary?.manualMatch !== manualMatch) continue;
      evictions.push(summary);
      remainingBytes -= summary.sizeBytes;
    }
  }
  return evictions;
}
