import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { LyricRow } from '@/core/lyricRows';
import { computeRowPlacement, type RollerLayout } from '@/core/rollerGeometry';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { GapDots } from './GapDots';
import { getBackingColor } from './lyricsAppearance';
import { LyricText } from './LyricText';
import { RowButton } from './RowButton';

const TRANSLATION_SCALE = 0.62;
const BACKING_OUTSET = 4;
// A line's height is below the minimum touch target, so the gaps around it take touches too.
const ROW_HIT_SLOP = { top: 12, bottom: 12 };
const TEXT_HIT_SLOP = { ...ROW_HIT_SLOP, left: 24, right: 24 };
/** Keeps a line that has just ended from outshining the next one while it leaves the centre. */
const MAX_INACTIVE_OPACITY = 0.75;
// Outside the viewport, because a transparent view still takes touches and accessibility focus.
const HIDDEN_STYLE = { opacity: 0, transform: [{ translateY: -10_000 }, { scale: 1 }] };

interface RowMotionProps {
  rowIndex: number;
  position: SharedValue<number>;
}

/** Passes from row to row with the motion. */
function RowBacking({ rowIndex, position }: RowMotionProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(rowIndex - position.get()), [0.4, 1], [1, 0], 'clamp'),
  }));
  return (
    <Animated.View
      style={[styles.backing, { backgroundColor: getBackingColor(colors) }, fadeStyle]}
    />
  );
}

interface RollerRowProps extends RowMotionProps {
  row: LyricRow;
  isActive: boolean;
  /** The size of the active row. */
  fontSize: number;
  hasBacking: boolean;
  layout: DerivedValue<RollerLayout>;
  /** `height` is null when the row unmounts. */
  onMeasure: (rowIndex: number, height: number | null) => void;
  onSeek: ((lineIndex: number) => void) | undefined;
}

export const RollerRow = memo(function RollerRow(props: RollerRowProps): ReactElement {
  const { row, rowIndex, isActive, fontSize, hasBacking, position, layout, onMeasure } = props;

  const placementStyle = useAnimatedStyle(() => {
    const placement = computeRowPlacement(layout.get(), rowIndex, position.get());
    if (placement === null) return HIDDEN_STYLE;
    const { offset, scale, opacity } = placement;
    const maxOpacity = isActive ? 1 : MAX_INACTIVE_OPACITY;
    return {
      opacity: Math.min(opacity, maxOpacity),
      transform: [{ translateY: offset }, { scale }],
    };
  });

  useEffect(
    () => () => {
      onMeasure(rowIndex, null);
    },
    [onMeasure, rowIndex],
  );

  return (
    <Animated.View
      style={[styles.row, placementStyle]}
      hitSlop={ROW_HIT_SLOP}
      onLayout={(event) => {
        onMeasure(rowIndex, event.nativeEvent.layout.height);
      }}
    >
      <RowButton
        row={row}
        isActive={isActive}
        onSeek={props.onSeek}
        hitSlop={TEXT_HIT_SLOP}
        style={styles.content}
      >
        {hasBacking && <RowBacking rowIndex={rowIndex} position={position} />}
        {row.kind === 'gap' ? (
          <GapDots row={row} isActive={isActive} fontSize={fontSize} />
        ) : (
          <LyricText
            text={row.text}
            translation={row.translation}
            fontSize={fontSize}
            translationFontSize={fontSize * TRANSLATION_SCALE}
            fontWeight="700"
            alignment="center"
            isActive={isActive}
            hasShadow={hasBacking && !isActive}
          />
        )}
      </RowButton>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // With no vertical inset the parent centres the row, so a resize keeps it centred without JS.
  row: { position: 'absolute', left: spacing.xs, right: spacing.xs, alignItems: 'center' },
  content: { maxWidth: '100%', paddingHorizontal: 10 },
  backing: {
    position: 'absolute',
    top: -BACKING_OUTSET,
    bottom: -BACKING_OUTSET,
    left: 0,
    right: 0,
    borderRadius: radii.input,
  },
});
