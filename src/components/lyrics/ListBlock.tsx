import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BLOCK_ROW_COUNT } from '@/core/listGeometry';
import type { LyricRow } from '@/core/lyricRows';
import { sizes } from '@/theme/tokens';
import { ListRow, type RowPhase } from './ListRow';
import type { LyricsAppearance } from './lyricsAppearance';

interface ListBlockProps extends LyricsAppearance {
  /** All rows of the list. */
  rows: readonly LyricRow[];
  blockIndex: number;
  /** Below the block's row count, empty space makes up the last measured height. */
  mountedRowCount: number;
  /** Clamped to just outside the block, so that a line change elsewhere does not render it. */
  activeLineIndex: number;
  onMeasureBlock: (blockIndex: number, height: number) => void;
  onMeasureRow: (rowIndex: number, height: number) => void;
  onSeek: ((lineIndex: number) => void) | undefined;
}

function getRowPhase(row: LyricRow, activeLineIndex: number): RowPhase {
  if (row.lastLineIndex < activeLineIndex) return 'past';
  return row.lineIndex > activeLineIndex ? 'coming' : 'active';
}

export const ListBlock = memo(function ListBlock(props: ListBlockProps): ReactElement {
  const { blockIndex, mountedRowCount, activeLineIndex, onMeasureBlock } = props;
  const firstIndex = blockIndex * BLOCK_ROW_COUNT;
  const blockRows = props.rows.slice(firstIndex, firstIndex + BLOCK_ROW_COUNT);
  const isComplete = mountedRowCount >= blockRows.length;
  const [height, setHeight] = useState(blockRows.length * sizes.overlayTouchTarget);

  return (
    <View
      collapsable={false}
      style={!isComplete && { minHeight: height }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (isComplete) setHeight(layout.height);
        onMeasureBlock(blockIndex, layout.height);
      }}
    >
      {blockRows.slice(0, mountedRowCount).map((row, offset) => (
        <ListRow
          key={row.lineIndex}
          row={row}
          rowIndex={firstIndex + offset}
          phase={getRowPhase(row, activeLineIndex)}
          fontSize={props.fontSize}
          hasBacking={props.hasBacking}
          onMeasure={props.onMeasureRow}
          onSeek={props.onSeek}
        />
      ))}
    </View>
  );
});
