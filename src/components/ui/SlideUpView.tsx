import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SlideUpViewProps extends ViewProps {
  /** In dp. */
  distance: number;
  initialOpacity?: number;
}

/** Fades in and slides up once, when it mounts. With reduced motion it appears at once. */
export function SlideUpView({
  distance,
  initialOpacity = 0,
  style,
  ...viewProps
}: SlideUpViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: initialOpacity + (1 - initialOpacity) * progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
