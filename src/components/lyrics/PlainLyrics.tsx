import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getDistinctTranslation } from '@/core/lyricRows';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import {
  getBackingColor,
  LIST_FADE_LENGTH,
  LIST_TRANSLATION_SCALE,
  type LyricsAppearance,
} from './lyricsAppearance';
import { LyricText } from './LyricText';

const INITIAL_ROW_COUNT = 32;

interface PlainLyricsProps extends LyricsAppearance {
  texts: readonly string[];
  /** Indexed like `texts`. */
  translations: readonly string[] | null;
}

/** Static lyrics that the user scrolls. An empty line separates verses. */
export function PlainLyrics(props: PlainLyricsProps): ReactElement {
  const { texts, translations, fontSize, hasBacking } = props;
  const { colors } = useTheme();

  function renderLine({ item: text, index }: { item: string; index: number }): ReactElement {
    if (text.trim() === '') return <View style={{ height: fontSize }} />;
    return (
      <View style={translations === null ? styles.line : styles.translatedLine}>
        <LyricText
          text={text}
          translation={getDistinctTranslation(text, translations?.[index])}
          fontSize={fontSize}
          translationFontSize={fontSize * LIST_TRANSLATION_SCALE}
          fontWeight="500"
          alignment="start"
          isActive={false}
          hasShadow={false}
        />
      </View>
    );
  }

  return (
    // No line is active, so any of them may be the one being read and all share one backing.
    <View style={[styles.page, hasBacking && { backgroundColor: getBackingColor(colors) }]}>
      <FlatList
        testID="lyrics-viewport"
        data={texts}
        renderItem={renderLine}
        initialNumToRender={INITIAL_ROW_COUNT}
        fadingEdgeLength={LIST_FADE_LENGTH}
        showsVerticalScrollIndicator={false}
        overScrollMode="never"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: spacing.xs, borderRadius: 18, overflow: 'hidden' },
  // Android draws the fading edge at every scroll offset, so the first and last lines clear it.
  content: { paddingHorizontal: spacing.s, paddingVertical: LIST_FADE_LENGTH - spacing.s },
  line: { paddingVertical: spacing.xxs },
  translatedLine: { paddingVertical: spacing.xs },
});
