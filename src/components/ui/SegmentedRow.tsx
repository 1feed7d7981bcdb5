import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

interface SegmentedRowProps<Value> {
  title: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A title and a segmented control, which moves below the title when both do not fit. */
export function SegmentedRow<Value extends string>({
  title,
  segments,
  value,
  onChange,
}: SegmentedRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{title}</AppText>
      <View collapsable={false} role="radiogroup" aria-label={title} style={styles.control}>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]} />
        {segments.map(({ icon: Icon, ...segment }) => {
          const isSelected = segment.value === value;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Pressable
              key={segment.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={segment.accessibilityLabel ?? segment.label}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
              onPress={() => {
                onChange(segment.value);
              }}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.accent }]}>
                {Icon && <Icon size={13} color={colors[color]} />}
                <AppText variant="detailStrong" color={color} maxFontSizeMultiplier={1.5}>
                  {segment.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const TRACK_PADDING = 3;
// The touch targets are taller than the track that is drawn behind them.
const TRACK_INSET = 5;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: (sizes.rowMinHeight - sizes.touchTarget) / 2,
  },
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  target: { minWidth: sizes.touchTarget, paddingVertical: TRACK_INSET + TRACK_PADDING },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.s,
    paddingVertical: 7,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  pressed: { opacity: opacities.pressed },
});
