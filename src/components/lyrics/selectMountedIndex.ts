/**
 * Returns the row to mount around. After a step of one row it is still `laggingIndex`, so that the
 * next row mounts in a later render than the highlight. After a jump it is `shownIndex` at once.
 */
export function selectMountedIndex(shownIndex: number, laggingIndex: number): number {
  return Math.abs(shownIndex - laggingIndex) <= 1 ? laggingIndex : shownIndex;
}
