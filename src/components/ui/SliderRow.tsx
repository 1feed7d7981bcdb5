import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

const TRACK_ALPHA = 0.3;

interface SliderRowProps {
  title: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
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
  onPreview,
  onCommit,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const isDragging = useRef(false);
  return (
    <View style={styles.row}>
      <View importantForAccessibility="no-hide-descendants" style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={`${title}, ${valueText}`}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        thumbSize={20}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={applyAlpha(colors.textSecondary, TRACK_ALPHA)}
        style={styles.slider}
        onSlidingStart={() => {
          isDragging.current = true;
        }}
        onValueChange={(newValue) => {
          if (isDragging.current) onPreview(newValue);
          else if (newValue !== value) onCommit(newValue);
        }}
        onSlidingComplete={(newValue) => {
          isDragging.current = false;
          onCommit(newValue);
        }}
      />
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
  slider: { height: sizes.touchTarget, marginTop: -spacing.xs },
});
