import { useLayoutEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

const FOLLOW_SPRING = {
  mass: 0.9,
  stiffness: 170,
  damping: 29,
  overshootClamping: true,
  // Ends the spring about 0.1 dp from rest, where further frames would show no change.
  energyThreshold: 4e-6,
};
const MAX_SPRING_ROW_COUNT = 3;
/** A fade from 0 on every line would flicker. */
const REDUCED_MOTION_START_OPACITY = 0.45;

/**
 * Returns the roller's fractional row index, which moves to `targetIndex` unless that is null.
 * `restartFade` is a worklet, called when the position changes without motion.
 */
export function useRollerPosition(
  targetIndex: number | null,
  restartFade: (startOpacity: number) => void,
): SharedValue<number> {
  const position = useSharedValue(targetIndex ?? 0);
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    if (targetIndex === null) return;
    scheduleOnUI(() => {
      const rowCount = Math.abs(targetIndex - Math.round(position.get()));
      const isFarJump = rowCount > MAX_SPRING_ROW_COUNT;
      if (isFarJump || (isMotionReduced && rowCount > 0)) {
        position.set(targetIndex);
        restartFade(isFarJump ? 0 : REDUCED_MOTION_START_OPACITY);
      } else {
        position.set(withSpring(targetIndex, FOLLOW_SPRING));
      }
    });
  }, [targetIndex, position, isMotionReduced, restartFade]);

  return position;
}
