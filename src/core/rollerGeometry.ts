// Lengths are in dp. A `position` is a fractional row index: the row at the centre of the viewport.
// A worklet captures the functions that it calls when it is defined, so each follows its callees.
import { clampNumber } from './clampNumber';

const SCALE_BY_DISTANCE = [1, 0.76, 0.66, 0.6];
const OPACITY_BY_DISTANCE = [1, 0.62, 0.36, 0];
const HIDDEN_DISTANCE = 3;
const EDGE_FADE_LENGTH = 8;
const ACTIVE_ROW_MARGIN = 12;
const MIN_ZOOM = 0.75;
const MIN_ROW_GAP = 6;
const MAX_ROW_GAP_IN_LINES = 1.4;
/** Each of the two gaps on a side takes this share of the side's free space. */
const ROW_GAP_SHARE = 0.3;

/** Unscaled heights by row index. */
export type RowHeights = Partial<Record<number, number>>;

export interface RollerLayout {
  rowHeights: RowHeights;
  /** The height of one line of text, assumed for a row that is not measured. */
  lineHeight: number;
  viewportHeight: number;
  /** The scale of the whole roller. */
  zoom: number;
}

interface RowPlacement {
  /** From the centre of the viewport to the centre of the row. */
  offset: number;
  scale: number;
  opacity: number;
}

function interpolateLinear(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

function sampleByDistance(values: number[], distance: number): number {
  'worklet';
  const clampedDistance = Math.min(Math.abs(distance), HIDDEN_DISTANCE);
  const start = values[Math.floor(clampedDistance)] ?? 0;
  const end = values[Math.ceil(clampedDistance)] ?? 0;
  return interpolateLinear(start, end, clampedDistance % 1);
}

/** Includes the zoom, and shrinks a row that would not fit the viewport on its own. */
function computeRowScale(layout: RollerLayout, rowIndex: number, position: number): number {
  'worklet';
  const height = layout.rowHeights[rowIndex] ?? layout.lineHeight;
  const maxScale = Math.max(0, layout.viewportHeight - 2 * ACTIVE_ROW_MARGIN) / height;
  return Math.min(layout.zoom, maxScale) * sampleByDistance(SCALE_BY_DISTANCE, rowIndex - position);
}

function computeScaledHeight(layout: RollerLayout, rowIndex: number, position: number): number {
  'worklet';
  const height = layout.rowHeights[rowIndex] ?? layout.lineHeight;
  return height * computeRowScale(layout, rowIndex, position);
}

/** Returns the space left on the fuller side when `rowCount` rows flank the centre on each side. */
function computeFreeSpace(layout: RollerLayout, centerIndex: number, rowCount: number): number {
  'worklet';
  let heightAbove = 0;
  let heightBelow = 0;
  for (let distance = 1; distance <= rowCount; distance++) {
    heightAbove += computeScaledHeight(layout, centerIndex - distance, centerIndex);
    heightBelow += computeScaledHeight(layout, centerIndex + distance, centerIndex);
  }
  const centerHeight = computeScaledHeight(layout, centerIndex, centerIndex);
  return (layout.viewportHeight - centerHeight) / 2 - Math.max(heightAbove, heightBelow);
}

/** Spreads five rows over the viewport with equal gaps, or three when five do not fit. */
function computeRowGap(layout: RollerLayout, centerIndex: number): number {
  'worklet';
  const fiveRowSpace = computeFreeSpace(layout, centerIndex, 2);
  // Three rows take space only as fast as five overflow, so a resize changes the gap continuously.
  const threeRowSpace = Math.min(computeFreeSpace(layout, centerIndex, 1), -2 * fiveRowSpace);
  return clampNumber(
    Math.max(fiveRowSpace, threeRowSpace) * ROW_GAP_SHARE,
    MIN_ROW_GAP * layout.zoom,
    MAX_ROW_GAP_IN_LINES * layout.lineHeight * layout.zoom,
  );
}

function computeRestingOffset(layout: RollerLayout, rowIndex: number, centerIndex: number): number {
  'worklet';
  const direction = Math.sign(rowIndex - centerIndex);
  const gap = computeRowGap(layout, centerIndex);
  let offset = 0;
  for (let step = 0; step < Math.abs(rowIndex - centerIndex); step++) {
    const index = centerIndex + step * direction;
    const innerHeight = computeScaledHeight(layout, index, centerIndex);
    const outerHeight = computeScaledHeight(layout, index + direction, centerIndex);
    offset += direction * ((innerHeight + outerHeight) / 2 + gap);
  }
  return offset;
}

/** Returns null for a row that is invisible or not measured. */
export function computeRowPlacement(
  layout: RollerLayout,
  rowIndex: number,
  position: number,
): RowPlacement | null {
  'worklet';
  const distance = rowIndex - position;
  if (Math.abs(distance) >= HIDDEN_DISTANCE || layout.rowHeights[rowIndex] === undefined) {
    return null;
  }
  const previousIndex = Math.floor(position);
  const offset = interpolateLinear(
    computeRestingOffset(layout, rowIndex, previousIndex),
    computeRestingOffset(layout, rowIndex, previousIndex + 1),
    position - previousIndex,
  );
  const maxOffset = (layout.viewportHeight - computeScaledHeight(layout, rowIndex, position)) / 2;
  // The row nearest to the centre stops at the edge and fades there, because two rows that each
  // fill the viewport would otherwise both be hidden for most of the motion.
  const edgeOpacity = Math.max(
    Math.min(1, (maxOffset - Math.abs(offset)) / EDGE_FADE_LENGTH),
    1 - 2 * Math.abs(distance),
  );
  if (edgeOpacity <= 0) return null;
  return {
    offset: clampNumber(offset, -maxOffset, maxOffset),
    scale: computeRowScale(layout, rowIndex, position),
    opacity: sampleByDistance(OPACITY_BY_DISTANCE, distance) * edgeOpacity,
  };
}

/** Returns how far the lyrics move for one row of `position`. */
export function computeRowPitch(layout: RollerLayout, position: number): number {
  'worklet';
  const previousIndex = Math.floor(position);
  return computeRestingOffset(layout, previousIndex + 1, previousIndex);
}

/** Returns the greatest height that a centred row and its two neighbours need, before the zoom. */
export function computeThreeRowHeight(rowHeights: RowHeights): number {
  const heights = Object.keys(rowHeights)
    .map(Number)
    .map((index) => {
      const neighbourHeight = Math.max(rowHeights[index - 1] ?? 0, rowHeights[index + 1] ?? 0);
      const sideHeight = MIN_ROW_GAP + neighbourHeight * sampleByDistance(SCALE_BY_DISTANCE, 1);
      return (rowHeights[index] ?? 0) + 2 * sideHeight;
    });
  return Math.max(0, ...heights);
}

export function computeZoom(threeRowHeight: number, viewportHeight: number): number {
  'worklet';
  if (threeRowHeight === 0 || viewportHeight === 0) return 1;
  return clampNumber((viewportHeight - 2 * EDGE_FADE_LENGTH) / threeRowHeight, MIN_ZOOM, 1);
}
