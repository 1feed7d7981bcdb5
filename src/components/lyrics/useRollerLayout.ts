import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  computeThreeRowHeight,
  computeZoom,
  type RollerLayout,
  type RowHeights,
} from '@/core/rollerGeometry';

const ZOOM_DURATION_MS = 240;

interface RollerMeasurement {
  layout: DerivedValue<RollerLayout>;
  measureViewport: (event: LayoutChangeEvent) => void;
  /** `height` is null for a row that unmounts. */
  measureRow: (rowIndex: number, height: number | null) => void;
}

/** Collects the sizes of the viewport and the mounted rows for the UI thread, without rendering. */
export function useRollerLayout(lineHeight: number, maxZoom: number): RollerMeasurement {
  const measured = useRef({ heights: new Map<number, number>(), peakHeight: 0 });
  const rowHeights = useSharedValue<RowHeights>({});
  const threeRowHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);

  const measureRow = useCallback(
    (rowIndex: number, height: number | null) => {
      const { heights, peakHeight } = measured.current;
      const previousHeight = heights.get(rowIndex);
      if (height === null) {
        heights.delete(rowIndex);
        return;
      }
      if (height === previousHeight) return;
      heights.set(rowIndex, height);
      const currentHeights = Object.fromEntries(heights);
      // The zoom follows the peak so that it does not pulse from line to line. A row is resized only
      // by a new width, font or translation, which makes the peak obsolete.
      const validPeakHeight = previousHeight === undefined ? peakHeight : 0;
      measured.current.peakHeight = Math.max(
        validPeakHeight,
        computeThreeRowHeight(currentHeights),
      );
      rowHeights.set(currentHeights);
      threeRowHeight.set(measured.current.peakHeight);
    },
    [rowHeights, threeRowHeight],
  );

  const zoom = useDerivedValue(() => {
    const fittingZoom = computeZoom(threeRowHeight.get(), viewportHeight.get());
    return withTiming(Math.min(fittingZoom, maxZoom), { duration: ZOOM_DURATION_MS });
  });

  const layout = useDerivedValue(() => ({
    rowHeights: rowHeights.get(),
    lineHeight,
    viewportHeight: viewportHeight.get(),
    zoom: zoom.get(),
  }));

  function measureViewport(event: LayoutChangeEvent): void {
    viewportHeight.set(event.nativeEvent.layout.height);
  }

  return { layout, measureViewport, measureRow };
}
