import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '@/core/clampNumber';
import { applyAlpha, type ColorName } from '@/theme/colors';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const TRACK_ALPHA = 0.12;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clampNumber(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: applyAlpha(colors.textPrimary, TRACK_ALPHA) }]}
    >
      <View
        style={[
          styles.bar,
          {
            height,
            width: `${percent}%`,
            minWidth: percent > 0 ? height : 0,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radii.pill } });
