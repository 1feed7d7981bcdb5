import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { findRowFocus } from '@/core/lyricRows';
import { computeLineHeight } from '@/core/textScript';
import type { SyncedLyricsProps } from './lyricsAppearance';
import { RollerDragArea } from './RollerDragArea';
import { RollerRows } from './RollerRows';
import { useFadeIn } from './useFadeIn';
import { useRollerBrowsing } from './useRollerBrowsing';
import { useRollerLayout } from './useRollerLayout';
import { useRollerPosition } from './useRollerPosition';

const ACTIVE_FONT_SCALE = 4 / 3;
/** Leaves width for the BrowseMarker beside the widest row. */
const BROWSING_ZOOM = 0.76;

/** The focused roller: the active row large and centred, with two rows on each side. */
export function Roller(props: SyncedLyricsProps): ReactElement {
  const { rows, activeLineIndex, hasBacking, onSeek } = props;
  const fontSize = props.fontSize * ACTIVE_FONT_SCALE;
  const { centerIndex, isCenterActive } = findRowFocus(rows, activeLineIndex);

  const { isBrowsing, holdBrowsing, releaseBrowsing, seekAndFollow } = useRollerBrowsing(onSeek);
  const { fadeStyle, restartFade } = useFadeIn(rows);
  const position = useRollerPosition(isBrowsing ? null : centerIndex, restartFade);
  const { layout, measureViewport, measureRow } = useRollerLayout(
    computeLineHeight('', fontSize),
    isBrowsing ? BROWSING_ZOOM : 1,
  );

  const rowStack = (
    <Animated.View testID="roller-rows" style={[styles.rowStack, fadeStyle]}>
      <RollerRows
        rows={rows}
        centerIndex={centerIndex}
        isCenterActive={isCenterActive}
        isBrowsing={isBrowsing}
        fontSize={fontSize}
        hasBacking={hasBacking}
        position={position}
        layout={layout}
        onMeasure={measureRow}
        onSeek={seekAndFollow}
      />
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
