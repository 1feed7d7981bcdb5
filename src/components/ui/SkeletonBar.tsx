import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { applyAlpha } from '@/theme/colors';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const FILL_ALPHA = 0.14;
const PULSE_MIN_OPACITY = 0.5;
const PULSE_DURATION_MS = 900;

interface SkeletonBarProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing shape that stands for content while it loads. */
export function SkeletonBar({
  width,
  height = 12,
  radius = radii.pill,
}: SkeletonBarProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = applyAlpha(colors.textPrimary, FILL_ALPHA);
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}
