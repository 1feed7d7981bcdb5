import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { computeRowCenter, findBlockAtOffset, type ListHeights } from '@/core/listGeometry';

const OFFSET_TOLERANCE = 1;
const MAX_ANIMATED_DISTANCE = 480;

interface ListScroll {
  measureRow: (rowIndex: number, height: number) => void;
  measureBlock: (blockIndex: number, height: number) => void;
  /** Call when the content's size changes. */
  restoreCenter: () => void;
  /** Returns the block at the centre if the user caused `event`, else null. */
  findBrowsedBlock: (event: NativeScrollEvent) => number | null;
}

/**
 * Keeps the row at `targetIndex` centred, unless that is null. The content must start with a space of
 * half the viewport's height, which makes the scroll offset equal to the offset at the centre.
 */
export function useListScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  targetIndex: number | null,
): ListScroll {
  const isMotionReduced = useReducedMotion();
  const heights = useRef<ListHeights>({ rows: new Map(), blocks: new Map() });
  const followedIndex = useRef(targetIndex);
  // `min` to `max` spans the offsets that the scrolls requested so far can pass through.
  const scroll = useRef({ target: 0, min: 0, max: 0, heightSum: 0 });

  const scrollToCenter = useCallback(
    (canAnimate: boolean) => {
      if (followedIndex.current === null) return;
      const y = computeRowCenter(heights.current, followedIndex.current);
      if (y === null) return;
      const { target, min, max } = scroll.current;
      const animated = canAnimate && Math.abs(y - target) <= MAX_ANIMATED_DISTANCE;
      Object.assign(scroll.current, { target: y, min: Math.min(min, y), max: Math.max(max, y) });
      scrollViewRef.current?.scrollTo({ y, animated });
    },
    [scrollViewRef],
  );

  useEffect(() => {
    followedIndex.current = targetIndex;
    scrollToCenter(!isMotionReduced);
  }, [targetIndex, isMotionReduced, scrollToCenter]);

  const restoreCenter = useCallback(() => {
    scrollToCenter(false);
  }, [scrollToCenter]);

  const recordHeight = useCallback(
    (kind: keyof ListHeights, index: number, height: number) => {
      heights.current[kind].set(index, height);
      if (followedIndex.current === null) return;
      const y = computeRowCenter(heights.current, followedIndex.current);
      if (y !== scroll.current.target) restoreCenter();
    },
    [restoreCenter],
  );
  const measureRow = useCallback(
    (rowIndex: number, height: number) => {
      recordHeight('rows', rowIndex, height);
    },
    [recordHeight],
  );
  const measureBlock = useCallback(
    (blockIndex: number, height: number) => {
      recordHeight('blocks', blockIndex, height);
    },
    [recordHeight],
  );

  // A screen reader and a mouse wheel scroll with no drag event, so the offsets are the evidence.
  function findBrowsedBlock({
    contentOffset: { y },
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): number | null {
    const { target, min, max, heightSum } = scroll.current;
    scroll.current.heightSum = contentSize.height + layoutMeasurement.height;
    // A relayout moves the offset too, and heights that grow and shrink can cancel in the sum.
    const heightChange = Math.abs(scroll.current.heightSum - heightSum);
    const tolerance = heightChange > 0 ? heightChange + layoutMeasurement.height : OFFSET_TOLERANCE;
    const isManual = y < min - tolerance || y > max + tolerance;

    if (followedIndex.current === null || isManual) {
      Object.assign(scroll.current, { target: y, min: y, max: y });
      return findBlockAtOffset(heights.current, y);
    }
    const hasArrived = Math.abs(y - target) <= OFFSET_TOLERANCE;
    scroll.current.min = hasArrived ? target : Math.min(min, y);
    scroll.current.max = hasArrived ? target : Math.max(max, y);
    return null;
  }

  return { measureRow, measureBlock, restoreCenter, findBrowsedBlock };
}
