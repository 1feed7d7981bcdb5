import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { StateView } from '@/components/ui/StateView';
import { getLyricsTexts } from '@/core/lyricsEntry';
import { useLyricsView } from '@/hooks/useLyricsView';
import { spacing } from '@/theme/tokens';
import { ExcerptLine } from './ExcerptLine';
import { LiveLines } from './LiveLines';

const PLAIN_LINE_COUNT = 4;

/** A few lines of the current track's lyrics, or the reason why there are none. */
export function LyricsExcerpt(): ReactElement {
  const view = useLyricsView();

  if (view.kind === 'notice') return <StateView {...view.notice} isCompact />;
  if (view.kind === 'searching') {
    return (
      <View style={styles.skeleton}>
        <SkeletonBar width="58%" height={14} />
        <SkeletonBar width="86%" height={22} />
        <SkeletonBar width="66%" height={14} />
        <SkeletonBar width="48%" height={14} />
      </View>
    );
  }
  if (view.kind === 'synced') return <LiveLines lines={view.entry.lines} />;

  const texts = getLyricsTexts(view.entry).filter((text) => text.trim() !== '');
  return (
    <View accessible style={styles.plainLines}>
      {texts.slice(0, PLAIN_LINE_COUNT).map((text, index) => (
        <ExcerptLine key={index} text={text} opacity={0.86} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 18 },
  plainLines: { gap: spacing.s },
});
