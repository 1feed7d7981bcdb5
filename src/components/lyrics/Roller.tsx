import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '@/core/clampNumber';
import { findRowFocus } from '@/core/lyricRows';
import { computeLineHeight } from '@/core/textScript';
import { BrowseMarker } from './BrowseMarker';
import type { SyncedLyricsProps } from './lyricsAppearance';
import { RollerDragArea } from './RollerDragArea';
import { RollerRow } from './RollerRow';
import { selectMountedIndex } from './selectMountedIndex';
import { useFadeIn } from './useFadeIn';
import { useRollerBrowsing } from './useRollerBrowsing';
import { useRollerLayout } from './useRollerLayout';
import { useRollerPosition } from './useRollerPosition';

const ACTIVE_FONT_SCALE = 4 / 3;
/** Covers the two visible rows beyond the start of a spring over three rows. */
const MOUNTED_ROW_RADIUS = 5;
/** Leaves room for the BrowseMarker beside the widest row. */
const BROWSING_ZOOM = 0.76;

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

/** The focused roller: the active row large and centred, with two rows on each side. */
export function Roller(props: SyncedLyricsProps): ReactElement {
  const { rows, activeLineIndex, hasBacking, onSeek } = props;
  const fontSize = props.fontSize * ACTIVE_FONT_SCALE;
  const { centerIndex, isCenterActive } = findRowFocus(rows, activeLineIndex);

  const { isBrowsing, holdBrowsing, releaseBrowsing, seekAndFollow } = useRollerBrowsing(onSeek);
  const { fadeStyle, restartFade } = useFadeIn(rows);
  const position = useRollerPosition(isBrowsing ? null : centerIndex, restartFade);
  const nearestIndex = useNearestIndex(position, centerIndex);
  const { layout, measureViewport, measureRow } = useRollerLayout(
    computeLineHeight('', fontSize),
    isBrowsing ? BROWSING_ZOOM : 1,
  );

  const shownIndex = clampNumber(isBrowsing ? nearestIndex : centerIndex, 0, rows.length - 1);
  const shownRow = rows[shownIndex];
  const mountedIndex = selectMountedIndex(shownIndex, nearestIndex);
  const firstIndex = Math.max(0, mountedIndex - MOUNTED_ROW_RADIUS);
  const mountedRows = rows.slice(firstIndex, mountedIndex + MOUNTED_ROW_RADIUS + 1);

  const rowStack = (
    <Animated.View style={[styles.rowStack, fadeStyle]}>
      {isBrowsing && shownRow && seekAndFollow && (
        <BrowseMarker row={shownRow} onSeek={seekAndFollow} />
      )}
      {mountedRows.map((row, offset) => (
        <RollerRow
          key={row.lineIndex}
          row={row}
          rowIndex={firstIndex + offset}
          isActive={isCenterActive && firstIndex + offset === centerIndex}
          fontSize={fontSize}
          hasBacking={hasBacking}
          position={position}
          layout={layout}
          onMeasure={measureRow}
          onSeek={seekAndFollow}
        />
      ))}
    </Animated.View>
  );

  return (
    <View testID="lyrics-viewport" style={styles.viewport} onLayout={measureViewport}>
      {onSeek === undefined ? (
        rowStack
      ) : (
        <RollerDragArea
          position={position}
          layout={layout}
          rowCount={rows.length}
          onDragStart={holdBrowsing}
          onDragEnd={releaseBrowsing}
        >
          {rowStack}
        </RollerDragArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  rowStack: { flex: 1, justifyContent: 'center' },
});
