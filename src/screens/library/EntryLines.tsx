import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LyricText } from '@/components/lyrics/LyricText';
import { AppText } from '@/components/ui/AppText';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import { formatDuration } from '@/core/formatDuration';
import { getLyricsTexts } from '@/core/lyricsEntry';
import type { LyricsEntry } from '@/core/model';
import { spacing, typography } from '@/theme/tokens';

/** Fills a tall phone in the first frame. */
const INITIAL_LINE_COUNT = 24;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 9;
const FONT_SIZE = typography.heading.fontSize;
const TIME_CHARACTER_WIDTH = 7;
const SKELETON_WIDTHS = ['72%', '58%', '80%', '64%', '48%', '76%'] as const;

interface EntryLineProps {
  text: string;
  /** Undefined for plain lyrics. */
  timeMs: number | undefined;
  timeWidth: number;
}

const EntryLine = memo(function EntryLine({
  text,
  timeMs,
  timeWidth,
}: EntryLineProps): ReactElement {
  if (text.trim() === '') return <View style={styles.gap} />;
  return (
    <View accessible style={styles.line}>
      {timeMs !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={[styles.time, { minWidth: timeWidth }]}
        >
          {formatDuration(timeMs)}
        </AppText>
      )}
      <View style={styles.text}>
        <LyricText
          text={text}
          translation={null}
          fontSize={FONT_SIZE}
          translationFontSize={typography.body.fontSize}
          fontWeight="500"
          alignment="start"
          isActive={false}
          hasShadow={false}
        />
      </View>
    </View>
  );
});

/** The read-only lyrics, which scroll together with `header`. */
export function EntryLines({
  entry,
  header,
}: {
  entry: LyricsEntry;
  header: ReactElement;
}): ReactElement {
  const contentStyle = useScreenContentStyle();
  const { fontScale } = useWindowDimensions();
  const texts = useMemo(() => getLyricsTexts(entry), [entry]);
  const longestTime = formatDuration(entry.lines.at(-1)?.timeMs ?? 0);
  const timeWidth = longestTime.length * TIME_CHARACTER_WIDTH * fontScale;
  return (
    <FlatList
      data={texts}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={INITIAL_LINE_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <EntryLine text={item} timeMs={entry.lines[index]?.timeMs} timeWidth={timeWidth} />
      )}
    />
  );
}

export function EntryLinesSkeleton(): ReactElement {
  return (
    <>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, styles.skeletonLine]}>
          <SkeletonBar width={width} height={14} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: 6,
  },
  time: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
  gap: { height: spacing.m },
  skeletonLine: { paddingVertical: 9 },
});
