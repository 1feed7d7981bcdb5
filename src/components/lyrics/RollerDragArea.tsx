import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  withSpring,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '@/core/clampNumber';
import { computeRowPitch, type RollerLayout } from '@/core/rollerGeometry';

const ACTIVATION_DISTANCE = 8;
const MAX_OVERSCROLL_ROWS = 0.6;
const OVERSCROLL_RESISTANCE = 0.3;
/** A fling travels as far as its release velocity would in this time. */
const MOMENTUM_SECONDS = 0.2;
// Critically damped, with a time constant below MOMENTUM_SECONDS, so a fling decays onto its row.
const SNAP_SPRING = { mass: 1, stiffness: 56, damping: 15, overshootClamping: true };

interface RollerDragAreaProps {
  position: SharedValue<number>;
  layout: DerivedValue<RollerLayout>;
  rowCount: number;
  onDragStart: () => void;
  onDragEnd: () => void;
  children: ReactNode;
}

/** Moves `position` with a vertical drag, and snaps it to a row on release. */
export function RollerDragArea(props: RollerDragAreaProps): ReactElement {
  const { position, layout, onDragStart, onDragEnd, children } = props;
  const lastIndex = props.rowCount - 1;

  // This component renders on each line change, and a new config would be sent to the native handler.
  const panConfig = useMemo<PanGestureConfig>(
    () => ({
      testID: 'roller-drag',
      activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onActivate: () => {
        'worklet';
        cancelAnimation(position);
        scheduleOnRN(onDragStart);
      },
      onUpdate: ({ changeY }) => {
        'worklet';
        const current = position.get();
        const resistance = current < 0 || current > lastIndex ? OVERSCROLL_RESISTANCE : 1;
        const next = current - (changeY * resistance) / computeRowPitch(layout.get(), current);
        position.set(clampNumber(next, -MAX_OVERSCROLL_ROWS, lastIndex + MAX_OVERSCROLL_ROWS));
      },
      onDeactivate: ({ velocityY }) => {
        'worklet';
        const current = position.get();
        const velocity = -velocityY / computeRowPitch(layout.get(), current);
        const index = clampNumber(Math.round(current + velocity * MOMENTUM_SECONDS), 0, lastIndex);
        position.set(withSpring(index, { ...SNAP_SPRING, velocity }));
        scheduleOnRN(onDragEnd);
      },
    }),
    [position, layout, lastIndex, onDragStart, onDragEnd],
  );
  const panGesture = usePanGesture(panConfig);

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
