import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getBackingColor } from '@/components/lyrics/lyricsAppearance';
import { AppText } from '@/components/ui/AppText';
import { useAppStore } from '@/hooks/useAppStore';
import { applyAlpha } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatTrackOffset } from './formatTrackOffset';
import { MAX_FONT_SCALE } from './overlayMetrics';
import { useHasBacking } from './useHasBacking';

const FILL_ALPHA = 0.07;

/** Shows the track's offset when it has one. */
export function TimingChip({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const hasBacking = useHasBacking();
  const offsetMs = useAppStore('sync', (state) => state.trackOffsetMs);
  const hasOffset = offsetMs !== 0;
  const contentColor = hasOffset ? 'accentText' : 'textSecondary';
  const neutralFill = hasBacking
    ? getBackingColor(colors)
    : applyAlpha(colors.textPrimary, FILL_ALPHA);

  return (
    <Pressable
      role="button"
      aria-label={hasOffset ? `Timing, ${formatTrackOffset(offsetMs)}` : 'Timing'}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && { opacity: opacities.pressed }]}
    >
      <View
        style={[
          styles.chip,
          hasBacking && styles.backedChip,
          { backgroundColor: hasOffset ? colors.accentContainer : neutralFill },
        ]}
      >
        <Timer size={14} color={colors[contentColor]} />
        <AppText
          variant="captionStrong"
          color={contentColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {hasOffset ? formatTrackOffset(offsetMs) : 'Timing'}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.overlayTouchTarget, justifyContent: 'center', paddingLeft: spacing.xs },
  chip: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
  // As high as the backing of the control groups beside it.
  backedChip: {
    height: sizes.overlayTouchTarget - 2 * spacing.xxs,
    paddingLeft: 10,
    paddingRight: spacing.s,
  },
});
