import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LyricRow } from '@/core/lyricRows';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { GapDots } from './GapDots';
import { LIST_TRANSLATION_SCALE, type LyricsAppearance } from './lyricsAppearance';
import { LyricText } from './LyricText';
import { RowButton } from './RowButton';

const OPACITY_BY_PHASE = { past: 0.42, active: 1, coming: 0.8 };

export type RowPhase = keyof typeof OPACITY_BY_PHASE;

interface ListRowProps extends LyricsAppearance {
  row: LyricRow;
  rowIndex: number;
  phase: RowPhase;
  onMeasure: (rowIndex: number, height: number) => void;
  onSeek: ((lineIndex: number) => void) | undefined;
}

export const ListRow = memo(function ListRow(props: ListRowProps): ReactElement {
  const { row, rowIndex, phase, fontSize, hasBacking, onMeasure, onSeek } = props;
  const { colors } = useTheme();
  const isActive = phase === 'active';

  return (
    // A view that is flattened at opacity 1 would move its children, and TalkBack's focus with them.
    <View
      collapsable={false}
      style={{ opacity: OPACITY_BY_PHASE[phase] }}
      onLayout={(event) => {
        onMeasure(rowIndex, event.nativeEvent.layout.height);
      }}
    >
      <RowButton
        row={row}
        isActive={isActive}
        onSeek={onSeek}
        style={[styles.content, isActive && { backgroundColor: colors.accentContainer }]}
      >
        {row.kind === 'gap' ? (
          <GapDots row={row} isActive={isActive} fontSize={fontSize} />
        ) : (
          <LyricText
            text={row.text}
            translation={row.translation}
            fontSize={fontSize}
            translationFontSize={fontSize * LIST_TRANSLATION_SCALE}
            fontWeight="700"
            alignment="start"
            isActive={isActive}
            hasShadow={hasBacking && !isActive}
          />
        )}
      </RowButton>
    </View>
  );
});

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.overlayTouchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
