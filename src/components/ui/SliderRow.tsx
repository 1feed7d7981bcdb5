import Slider from '@react-native-community/slider';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TRACK_ALPHA = 0.22;

interface SliderRowProps {
  title: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
  /** Adds a button that commits this value, for a `range` whose steps are too narrow to drag to. */
  resetValue?: number;
  /** Called for each step of a drag. */
  onPreview: (value: number) => void;
  /** Called once on release, and for each step made with a screen reader or a keyboard. */
  onCommit: (value: number) => void;
}

export function SliderRow({
  title,
  value,
  valueText,
  range,
  step,
  resetValue,
  onPreview,
  onCommit,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const isDragging = useRef(false);
  // Slider treats a `value` of 0 as absent, so it gets a range in which 0 can only be the minimum.
  const shift = Math.max(0, -range.min);
  return (
    <View style={styles.row}>
      <View importantForAccessibility="no-hide-descendants" style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View style={styles.controls}>
        <Slider
          accessibilityLabel={`${title}, ${valueText}`}
          value={value + shift}
          minimumValue={range.min + shift}
          maximumValue={range.max + shift}
          step={step}
          thumbSize={20}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={applyAlpha(colors.textSecondary, TRACK_ALPHA)}
          style={styles.slider}
          onSlidingStart={() => {
            isDragging.current = true;
          }}
          onValueChange={(position) => {
            const newValue = position - shift;
            if (isDragging.current) onPreview(newValue);
            else if (newValue !== value) onCommit(newValue);
          }}
          onSlidingComplete={(position) => {
            isDragging.current = false;
            onCommit(position - shift);
          }}
        />
        {resetValue !== undefined && (
          <View style={styles.resetButton}>
            <IconButton
              icon={RotateCcw}
              label={`Reset ${title}`}
              color="textSecondary"
              isDisabled={value === resetValue}
              onPress={() => {
                onCommit(resetValue);
              }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.s, paddingHorizontal: spacing.m },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  value: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', marginTop: -spacing.xs },
  slider: { flex: 1, height: sizes.touchTarget },
  resetButton: { marginEnd: -spacing.s },
});
