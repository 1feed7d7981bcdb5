// The list is split into blocks of rows. A block far from the viewport is an empty view of the
// block's height. Lengths are in dp, from the top of the first row.
import { clampNumber } from './clampNumber';

export const BLOCK_ROW_COUNT = 32;
/** More than half of the tallest window holds. */
const MOUNTED_ROW_RADIUS = 16;

export interface ListHeights {
  rows: Map<number, number>;
  blocks: Map<number, number>;
}

function getBlockIndex(rowIndex: number): number {
  return Math.floor(rowIndex / BLOCK_ROW_COUNT);
}

/**
 * Returns how many of a block's leading rows to mount. Ahead of `centerIndex` the count grows by one
 * row per line, so that no line change has to mount a whole block.
 */
export function countMountedRows(
  blockIndex: number,
  centerIndex: number,
  browsedBlockIndex: number | null,
): number {
  if (browsedBlockIndex !== null && Math.abs(blockIndex - browsedBlockIndex) <= 1) {
    return BLOCK_ROW_COUNT;
  }
  if (blockIndex < getBlockIndex(centerIndex - MOUNTED_ROW_RADIUS)) return 0;
  const endIndex = centerIndex + MOUNTED_ROW_RADIUS + 1;
  return clampNumber(endIndex - blockIndex * BLOCK_ROW_COUNT, 0, BLOCK_ROW_COUNT);
}

function sumHeights(heights: Map<number, number>, startIndex: number, endIndex: number): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += heights.get(index) ?? 0;
  return sum;
}

/** Returns the offset of the row's centre, or null while the row is not measured. */
export function computeRowCenter(heights: ListHeights, rowIndex: number): number | null {
  const rowHeight = heights.rows.get(rowIndex);
  if (rowHeight === undefined) return null;
  const blockIndex = getBlockIndex(rowIndex);
  const blockTop = sumHeights(heights.blocks, 0, blockIndex);
  return (
    blockTop + sumHeights(heights.rows, blockIndex * BLOCK_ROW_COUNT, rowIndex) + rowHeight / 2
  );
}

export function findBlockAtOffset(heights: ListHeights, offset: number): number {
  let blockBottom = 0;
  for (let index = 0; index < heights.blocks.size; index++) {
    blockBottom += heights.blocks.get(index) ?? 0;
    if (offset < blockBottom) return index;
  }
  return Math.max(0, heights.blocks.size - 1);
}
