import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { LyricsView } from '@/hooks/useLyricsView';
import { selectIsOffline } from '@/stores/selectIsOffline';
import type { LyricsTranslation } from '@/stores/translationStore';
import { opacities, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ControlGroup } from './ControlGroup';
import { MAX_FONT_SCALE } from './overlayMetrics';

const OFFLINE_TEXT = 'Offline-cached';
const ICON_SIZE = 14;

const TRANSLATION_TEXTS: Record<LyricsTranslation['status'], string | null> = {
  inactive: null,
  preparing: 'Preparing translation…',
  'waiting-for-wifi': 'Waiting for Wi-Fi',
  ready: 'Translated by Google',
  'same-language': 'Already in your language',
  'unsupported-language': "Can't translate this language",
  unavailable: 'Translation unavailable',
};

function getContentText(content: LyricsView): string | null {
  if (content.kind === 'searching') return 'Searching…';
  if (content.kind !== 'plain') return null;
  return content.entry.synced
    ? "This player doesn't share its position"
    : 'These lyrics are not timed';
}

/** One message: about the translation, else about the content, else that the phone is offline. */
export function FooterStatus({ content }: { content: LyricsView }): ReactElement | null {
  const { colors } = useTheme();
  const { retryTranslation } = useApp().controllers.translation;
  const translationStatus = useAppStore('translation', (state) => state.translation.status);
  const isOffline = useAppStore('device', selectIsOffline);
  const isOfflineCached = isOffline && 'entry' in content;
  const message = TRANSLATION_TEXTS[translationStatus] ?? getContentText(content);
  if (message === null && !isOfflineCached) return null;

  const status = (
    <>
      {isOfflineCached && (
        <View accessible={message !== null} role="img" aria-label={OFFLINE_TEXT}>
          <CloudOff size={ICON_SIZE} color={colors.textSecondary} />
        </View>
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {message ?? OFFLINE_TEXT}
      </AppText>
    </>
  );

  return (
    <ControlGroup style={styles.group}>
      {translationStatus === 'unavailable' ? (
        <Pressable
          role="button"
          aria-label="Translation unavailable. Retry"
          onPress={retryTranslation}
          style={({ pressed }) => [styles.status, pressed && { opacity: opacities.pressed }]}
        >
          {status}
          <View>
            <RotateCw size={ICON_SIZE} color={colors.accentText} />
          </View>
        </Pressable>
      ) : (
        <View style={styles.status}>{status}</View>
      )}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  status: {
    height: sizes.overlayTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1, lineHeight: 14 },
});
