import { useState, type ReactElement } from 'react';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '@/core/clampNumber';
import type { LyricRow } from '@/core/lyricRows';
import type { RollerLayout } from '@/core/rollerGeometry';
import { BrowseMarker } from './BrowseMarker';
import { RollerRow } from './RollerRow';
import { selectMountedIndex } from './selectMountedIndex';

/** Covers the two visible rows beyond the start of a spring over three rows. */
const MOUNTED_ROW_RADIUS = 5;

/** Returns the row nearest to `position`. It renders once for each row, not for each frame. */
function useNearestIndex(position: SharedValue<number>, initialIndex: number): number {
  const [nearestIndex, setNearestIndex] = useState(initialIndex);
  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setNearestIndex, index);
    },
  );
  return nearestIndex;
}

interface RollerRowsProps {
  rows: readonly LyricRow[];
  centerIndex: number;
  isCenterActive: boolean;
  isBrowsing: boolean;
  /** The size of the active row. */
  fontSize: number;
  hasBacking: boolean;
  position: SharedValue<number>;
  layout: DerivedValue<RollerLayout>;
  onMeasure: (rowIndex: number, height: number | null) => void;
  onSeek: ((lineIndex: number) => void) | undefined;
}

/** Mounts the rows near `position`. */
export function RollerRows(props: RollerRowsProps): ReactElement {
  const { rows, centerIndex, isCenterActive, isBrowsing, ...rowProps } = props;
  const nearestIndex = useNearestIndex(props.position, centerIndex);
  const shownIndex = clampNumber(isBrowsing ? nearestIndex : centerIndex, 0, rows.length - 1);
  const shownRow = rows[shownIndex];
  const mountedIndex = selectMountedIndex(shownIndex, nearestIndex);
  const firstIndex = Math.max(0, mountedIndex - MOUNTED_ROW_RADIUS);
  const mountedRows = rows.slice(firstIndex, mountedIndex + MOUNTED_ROW_RADIUS + 1);

  return (
    <>
      {isBrowsing && shownRow && props.onSeek && (
        <BrowseMarker row={shownRow} onSeek={props.onSeek} />
      )}
      {mountedRows.map((row, offset) => (
        <RollerRow
          key={row.lineIndex}
          row={row}
          rowIndex={firstIndex + offset}
          isActive={isCenterActive && firstIndex + offset === centerIndex}
          {...rowProps}
        />
      ))}
    </>
  );
}
