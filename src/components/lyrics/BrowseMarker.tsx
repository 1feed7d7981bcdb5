import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/core/formatDuration';
import type { LyricRow } from '@/core/lyricRows';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface BrowseMarkerProps {
  row: LyricRow;
  onSeek: (lineIndex: number) => void;
}

/** Frames the centre of a browsed roller with a play button and the time of `row`. */
export function BrowseMarker({ row, onSeek }: BrowseMarkerProps): ReactElement {
  const { colors } = useTheme();
  const time = formatDuration(row.timeMs);
  const chipStyle = [styles.chip, { backgroundColor: colors.accentContainer }];

  return (
    <Pressable
      role="button"
      aria-label={`Play from ${time}`}
      onPress={() => {
        onSeek(Math.max(0, row.lineIndex));
      }}
      style={({ pressed }) => [styles.marker, pressed && { opacity: opacities.pressed }]}
    >
      <View style={chipStyle}>
        <Play size={12} color={colors.accentText} fill={colors.accentText} />
      </View>
      <View style={chipStyle}>
        <AppText variant="captionStrong" color="accentText" allowFontScaling={false}>
          {time}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: {
    height: sizes.overlayTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  chip: {
    minWidth: 36,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
