import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SlideUpView } from '@/components/ui/SlideUpView';
import { OFFSET_RANGE_MS } from '@/core/settings';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatSign, formatTrackOffset } from './formatTrackOffset';
import { MAX_FONT_SCALE, OFFSET_SHEET_HEIGHT } from './overlayMetrics';

const OFFSET_STEPS_MS = [-500, -100, 100, 500];

function describeOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'Lyrics late? Tap +';
  return offsetMs > 0 ? 'Lyrics show earlier' : 'Lyrics show later';
}

function StepButton({ stepMs, offsetMs }: { stepMs: number; offsetMs: number }): ReactElement {
  const { colors } = useTheme();
  const { adjustTrackOffset } = useApp().controllers.offset;
  const isAtLimit = offsetMs === (stepMs > 0 ? OFFSET_RANGE_MS.max : OFFSET_RANGE_MS.min);

  return (
    <Pressable
      role="button"
      disabled={isAtLimit}
      onPress={() => {
        adjustTrackOffset(stepMs);
      }}
      style={({ pressed }) => [
        styles.step,
        { backgroundColor: pressed ? colors.accentContainer : colors.surfaceVariant },
        isAtLimit && { opacity: opacities.disabled },
      ]}
    >
      <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${formatSign(stepMs)}${Math.abs(stepMs)} ms`}
      </AppText>
    </Pressable>
  );
}

/** Adjusts the current track's offset. It replaces the footer, below the active line. */
export function OffsetSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const { resetTrackOffset } = useApp().controllers.offset;
  const offsetMs = useAppStore('sync', (state) => state.trackOffsetMs);

  return (
    <SlideUpView
      distance={spacing.xl}
      style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.summaryRow}>
        <View accessible aria-live="polite" style={styles.summary}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
            {formatTrackOffset(offsetMs)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.description}
          >
            {describeOffset(offsetMs)}
          </AppText>
        </View>
        <Button
          variant="text"
          size="compact"
          label="Reset"
          isDisabled={offsetMs === 0}
          onPress={resetTrackOffset}
        />
        <IconButton
          size="compact"
          icon={Check}
          color="textPrimary"
          label="Done"
          onPress={onClose}
        />
      </View>
      <View style={styles.steps}>
        {OFFSET_STEPS_MS.map((stepMs) => (
          <StepButton key={stepMs} stepMs={stepMs} offsetMs={offsetMs} />
        ))}
      </View>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: OFFSET_SHEET_HEIGHT,
    borderRadius: radii.overlay,
    borderWidth: 1,
  },
  summaryRow: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.m,
    paddingRight: 2,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  value: { fontVariant: ['tabular-nums'] },
  description: { flexShrink: 1 },
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: 10 },
  step: {
    flex: 1,
    height: sizes.overlayTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
