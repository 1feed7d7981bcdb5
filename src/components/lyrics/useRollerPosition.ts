import { useLayoutEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

const FOLLOW_SPRING = { mass: 0.9, stiffness: 170, damping: 29, overshootClamping: true };
const MAX_SPRING_ROW_COUNT = 3;

/**
 * Returns the roller's fractional row index, which moves to `targetIndex` unless that is null.
 * `onJump` is a worklet, called when the position changes without motion.
 */
export function useRollerPosition(
  targetIndex: number | null,
  onJump: () => void,
): SharedValue<number> {
  const position = useSharedValue(targetIndex ?? 0);
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    if (targetIndex === null) return;
    scheduleOnUI(() => {
      const rowCount = Math.abs(targetIndex - Math.round(position.get()));
      if (rowCount > (isMotionReduced ? 0 : MAX_SPRING_ROW_COUNT)) {
        position.set(targetIndex);
        onJump();
      } else {
        position.set(withSpring(targetIndex, FOLLOW_SPRING));
      }
    });
  }, [targetIndex, position, isMotionReduced, onJump]);

  return position;
}
