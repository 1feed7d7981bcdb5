import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { clampNumber } from '@/core/clampNumber';
import { BLOCK_ROW_COUNT, countMountedRows } from '@/core/listGeometry';
import { findRowFocus, type LyricRow } from '@/core/lyricRows';
import { ListBlock } from './ListBlock';
import { LIST_FADE_LENGTH, type SyncedLyricsProps } from './lyricsAppearance';
import { selectMountedIndex } from './selectMountedIndex';
import { useBrowsing } from './useBrowsing';
import { useFadeIn } from './useFadeIn';
import { useListScroll } from './useListScroll';

const SCROLL_EVENT_INTERVAL_MS = 16;
// Holds the text still when a block above it replaces its estimated height. Index 0 is a spacer.
const FIRST_VISIBLE_BLOCK_ANCHOR = { minIndexForVisible: 1 };

function clampToBlock(rows: readonly LyricRow[], blockIndex: number, lineIndex: number): number {
  const firstRow = rows[blockIndex * BLOCK_ROW_COUNT];
  const nextBlockRow = rows[(blockIndex + 1) * BLOCK_ROW_COUNT];
  return clampNumber(
    lineIndex,
    (firstRow?.lineIndex ?? 0) - 1,
    nextBlockRow?.lineIndex ?? Infinity,
  );
}

/** Every line in a scrolling list, with the active line highlighted and centred. */
export function LyricsList(props: SyncedLyricsProps): ReactElement {
  const { rows, activeLineIndex, fontSize, hasBacking, onSeek } = props;
  const { centerIndex } = findRowFocus(rows, activeLineIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  const isDragging = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [browsedBlockIndex, setBrowsedBlockIndex] = useState<number | null>(null);

  const mountedIndex = selectMountedIndex(centerIndex, useDeferredValue(centerIndex));

  const { fadeStyle } = useFadeIn(rows);
  const { isBrowsing, holdBrowsing, releaseBrowsing, seekAndFollow } = useBrowsing(onSeek);
  const { measureRow, measureBlock, restoreCenter, findBrowsedBlock } = useListScroll(
    scrollViewRef,
    isBrowsing ? null : centerIndex,
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const blockIndex = findBrowsedBlock(nativeEvent);
    if (blockIndex === null) return;
    setBrowsedBlockIndex(blockIndex);
    if (!isDragging.current) releaseBrowsing();
  }

  const spacer = <View collapsable={false} style={{ height: viewportHeight / 2 }} />;

  return (
    <Animated.View style={[styles.list, fadeStyle]}>
      <ScrollView
        ref={scrollViewRef}
        testID="lyrics-viewport"
        keyboardShouldPersistTaps="always"
        scrollEnabled={onSeek !== undefined}
        fadingEdgeLength={LIST_FADE_LENGTH}
        showsVerticalScrollIndicator={false}
        overScrollMode="never"
        maintainVisibleContentPosition={isBrowsing ? FIRST_VISIBLE_BLOCK_ANCHOR : undefined}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={(event) => {
          setViewportHeight(Math.round(event.nativeEvent.layout.height));
        }}
        onContentSizeChange={restoreCenter}
        onScroll={handleScroll}
        onScrollBeginDrag={() => {
          isDragging.current = true;
          holdBrowsing();
        }}
        onScrollEndDrag={() => {
          isDragging.current = false;
          releaseBrowsing();
        }}
      >
        {spacer}
        {Array.from({ length: Math.ceil(rows.length / BLOCK_ROW_COUNT) }, (_, blockIndex) => (
          <ListBlock
            key={blockIndex}
            rows={rows}
            blockIndex={blockIndex}
            mountedRowCount={countMountedRows(
              blockIndex,
              mountedIndex,
              isBrowsing ? browsedBlockIndex : null,
            )}
            activeLineIndex={clampToBlock(rows, blockIndex, activeLineIndex)}
            fontSize={fontSize}
            hasBacking={hasBacking}
            onMeasureBlock={measureBlock}
            onMeasureRow={measureRow}
            onSeek={seekAndFollow}
          />
        ))}
        {spacer}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
