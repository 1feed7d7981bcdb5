import { useCallback, useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const FADE_DURATION_MS = 280;

interface FadeIn {
  fadeStyle: AnimatedStyle<ViewStyle>;
  /** A worklet that can be called from either thread. */
  restartFade: (startOpacity: number) => void;
}

/** Fades a view in when it mounts and whenever `content` changes identity. */
export function useFadeIn(content: unknown): FadeIn {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const restartFade = useCallback(
    (startOpacity: number) => {
      'worklet';
      opacity.set(startOpacity);
      opacity.set(
        withTiming(1, {
          duration: FADE_DURATION_MS,
          easing: Easing.out(Easing.quad),
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
    [opacity],
  );

  useLayoutEffect(() => {
    restartFade(0);
  }, [restartFade, content]);

  return { fadeStyle, restartFade };
}
