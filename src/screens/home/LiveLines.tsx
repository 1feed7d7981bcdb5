import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SlideUpView } from '@/components/ui/SlideUpView';
import type { LyricLine } from '@/core/model';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing, typography } from '@/theme/tokens';

const LINE_GAP = 10;
const INTERLUDE_TEXT = '• • •';

function NeighborLine({ line, opacity }: { line?: LyricLine; opacity: number }): ReactElement {
  // A no-break space keeps the height of a row without text.
  return (
    <AppText variant="heading" numberOfLines={1} style={{ opacity }}>
      {line?.text || '\u00A0'}
    </AppText>
  );
}

/** The active line, with one line before it and two after it. */
export function LiveLines({ lines }: { lines: readonly LyricLine[] }): ReactElement {
  const activeIndex = useAppStore('sync', (state) => state.activeLineIndex);
  const activeText = lines[activeIndex]?.text;
  return (
    <SlideUpView key={activeIndex} distance={spacing.m} initialOpacity={0.6}>
      <View
        accessible
        aria-label={activeText ? `Current line: ${activeText}` : 'No vocals right now'}
        style={styles.lines}
      >
        <NeighborLine line={lines[activeIndex - 1]} opacity={0.42} />
        <AppText variant="title" color="accentText" numberOfLines={2} style={styles.activeLine}>
          {activeText || INTERLUDE_TEXT}
        </AppText>
        <NeighborLine line={lines[activeIndex + 1]} opacity={0.74} />
        <NeighborLine line={lines[activeIndex + 2]} opacity={0.42} />
      </View>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  lines: { gap: LINE_GAP },
  activeLine: { fontSize: 24, lineHeight: 29, letterSpacing: typography.display.letterSpacing },
});
