import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.72;
const TIMING = { duration: 160 };

/** Draws a switch. The row around it has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.border };
  const thumbColor = isOn ? colors.onAccent : colors.textSecondary;
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderWidth: 1, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
