import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlideUpView } from '@/components/ui/SlideUpView';
import type { LyricLine } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import type { SyncStoreState } from '@/stores/syncStore';
import { spacing } from '@/theme/tokens';
import { ExcerptLine } from './ExcerptLine';
import { useValueWhileVisible } from './useValueWhileVisible';

const INTERLUDE_TEXT = '• • •';

function selectActiveIndex(state: SyncStoreState): number {
  return state.activeLineIndex;
}

/** The active line, with one line before it and two after it. */
export function LiveLines({ lines }: { lines: readonly LyricLine[] }): ReactElement {
  const activeIndex = useValueWhileVisible(useApp().stores.sync, selectActiveIndex);
  const activeText = lines[activeIndex]?.text;
  return (
    <View
      accessible
      aria-label={activeText ? `Current line: ${activeText}` : 'No vocals right now'}
    >
      <SlideUpView key={activeIndex} distance={spacing.m} initialOpacity={0.6} style={styles.lines}>
        <ExcerptLine text={lines[activeIndex - 1]?.text} opacity={0.42} />
        <ExcerptLine text={activeText || INTERLUDE_TEXT} isActive />
        <ExcerptLine text={lines[activeIndex + 1]?.text} opacity={0.74} />
        <ExcerptLine text={lines[activeIndex + 2]?.text} opacity={0.42} />
      </SlideUpView>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.s } });
