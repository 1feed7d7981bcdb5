import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { isBackingRequired } from './lyricsAppearance';
import { LyricsList } from './LyricsList';
import { LyricsPanel } from './LyricsPanel';
import { Roller } from './Roller';
import { useIsRollerMode } from './useIsRollerMode';
import { usePreviewLyrics } from './usePreviewLyrics';

const PREVIEW_TEXTS = [
  'Turn it up',
  'Lights down',
  'Every word on cue',
  'Sing it back',
  'All night',
];

/** The overlay's panel with the current appearance settings, as a decoration. It fills its parent. */
export function OverlayPreview(): ReactElement {
  const fontSize = useAppStore('settings', (settings) => settings.fontSize);
  const transparency = useAppStore('settings', (settings) => settings.transparency);
  const isRollerMode = useIsRollerMode();
  const lyrics = usePreviewLyrics(PREVIEW_TEXTS);
  const SyncedLyrics = isRollerMode ? Roller : LyricsList;

  return (
    <View testID="overlay-preview" aria-hidden style={styles.preview}>
      <LyricsPanel
        transparency={transparency}
        hasFadedEdges={isRollerMode}
        topInset={0}
        bottomInset={0}
      >
        <SyncedLyrics
          {...lyrics}
          fontSize={fontSize}
          hasBacking={isBackingRequired(transparency)}
        />
      </LyricsPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
});
