import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { clampNumber } from '@/core/clampNumber';
import type { GapRow } from '@/core/lyricRows';
import { computePosition } from '@/core/position';
import { computeLineHeight } from '@/core/textScript';
import { useApp } from '@/hooks/useApp';
import { getTotalOffsetMs } from '@/stores/getTotalOffsetMs';
import { useTheme } from '@/theme/useTheme';

const DOT_INDEXES = [0, 1, 2];
const EMPTY_DOT_OPACITY = 0.28;
const INACTIVE_PROGRESS = 1;

/** Returns the elapsed fraction of `row`. It follows the stores without rendering. */
function useGapProgress({ timeMs, endTimeMs }: GapRow, isActive: boolean): SharedValue<number> {
  const { stores } = useApp();
  const progress = useSharedValue(isActive ? 0 : INACTIVE_PROGRESS);

  useEffect(() => {
    if (!isActive) {
      progress.set(INACTIVE_PROGRESS);
      return;
    }
    function restartAnimation(): void {
      const { playback } = stores.playback.getState();
      if (playback === null) return;
      const offsetMs = getTotalOffsetMs(stores);
      const effectivePositionMs = (computePosition(playback, Date.now()) ?? 0) + offsetMs;
      const positionMs = clampNumber(effectivePositionMs, timeMs, endTimeMs);
      progress.set((positionMs - timeMs) / (endTimeMs - timeMs));
      if (playback.rate === 0) return;
      const duration = (endTimeMs - positionMs) / playback.rate;
      progress.set(
        withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    }
    restartAnimation();
    const unsubscribers = [stores.playback, stores.settings, stores.sync].map((store) =>
      store.subscribe(restartAnimation),
    );
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [stores, progress, isActive, timeMs, endTimeMs]);

  return progress;
}

interface DotProps {
  index: number;
  progress: SharedValue<number>;
  size: number;
  color: string;
}

function Dot({ index, progress, size, color }: DotProps): ReactElement {
  const dotCount = DOT_INDEXES.length;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get() * dotCount,
      [index, index + 1],
      [EMPTY_DOT_OPACITY, 1],
      'clamp',
    ),
  }));
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return <Animated.View testID="gap-dot" style={[shape, fillStyle]} />;
}

interface GapDotsProps {
  row: GapRow;
  isActive: boolean;
  /** The size of the text that the dots stand in for. */
  fontSize: number;
}

/** Three dots that fill as an intro or an interlude elapses. */
export function GapDots({ row, isActive, fontSize }: GapDotsProps): ReactElement {
  const { colors } = useTheme();
  const progress = useGapProgress(row, isActive);
  const size = Math.round(fontSize * 0.44);
  const color = isActive ? colors.accentText : colors.textSecondary;

  return (
    <View style={[styles.dots, { height: computeLineHeight('', fontSize), gap: size }]}>
      {DOT_INDEXES.map((index) => (
        <Dot key={index} index={index} progress={progress} size={size} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center' },
});
