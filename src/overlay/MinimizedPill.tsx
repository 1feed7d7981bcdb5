import AudioLines from 'lucide-react-native/icons/audio-lines';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getBorderColor } from '@/components/lyrics/lyricsAppearance';
import { AppText } from '@/components/ui/AppText';
import { OVERLAY_PILL_HEIGHT } from '@/core/overlayWindowMetrics';
import { computeLineHeight } from '@/core/textScript';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useLyricsView, type LyricsView } from '@/hooks/useLyricsView';
import { DRAG_HANDLE_ID } from '@/services/dependencies/overlayWindow';
import { selectTrack } from '@/stores/playbackStore';
import { opacities, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { MAX_FONT_SCALE } from './overlayMetrics';

/** Returns the first part of the active line, or an empty string when nothing is being sung. */
function getActiveText(content: LyricsView, activeLineIndex: number): string {
  if (content.kind !== 'synced') return '';
  return content.entry.lines[activeLineIndex]?.text.trim().split('\n')[0] ?? '';
}

function getIdleText(content: LyricsView, title: string): string {
  if (content.kind === 'notice') return content.notice.title;
  return content.kind === 'searching' ? 'Searching…' : title;
}

/** The current line on one row, or a toast. A tap expands the overlay and a drag moves it. */
export function MinimizedPill(): ReactElement {
  const { colors } = useTheme();
  const { expandOverlay } = useApp().controllers.overlay;
  const content = useLyricsView();
  const activeText = useAppStore('sync', (sync) => getActiveText(content, sync.activeLineIndex));
  const title = useAppStore('playback', (state) => selectTrack(state)?.title ?? '');
  const toastText = useAppStore('toast', ({ toast }) =>
    toast?.root === 'overlay' ? toast.text : null,
  );
  const isLineShown = activeText !== '' && toastText === null;
  const text = toastText ?? (isLineShown ? activeText : getIdleText(content, title));
  const variant = isLineShown ? 'heading' : 'bodyStrong';

  return (
    <View
      testID="overlay"
      nativeID={DRAG_HANDLE_ID}
      style={[
        styles.pill,
        { backgroundColor: colors.overlayBackground, borderColor: getBorderColor(colors) },
      ]}
    >
      <Pressable
        role="button"
        aria-label={`Expand. ${text}`}
        onPress={expandOverlay}
        style={({ pressed }) => [styles.content, pressed && { opacity: opacities.pressed }]}
      >
        <AudioLines size={20} color={colors.accentText} />
        <AppText
          variant={variant}
          color={isLineShown ? 'textPrimary' : 'textSecondary'}
          numberOfLines={toastText === null ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.text,
            { lineHeight: computeLineHeight(text, typography[variant].fontSize) },
          ]}
        >
          {text}
        </AppText>
        <Maximize size={18} color={colors.textSecondary} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { height: OVERLAY_PILL_HEIGHT, borderRadius: OVERLAY_PILL_HEIGHT / 2, borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.m,
  },
  text: { flex: 1 },
});
