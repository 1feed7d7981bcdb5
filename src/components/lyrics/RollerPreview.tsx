import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Roller } from './Roller';
import { usePreviewLyrics } from './usePreviewLyrics';

const PREVIEW_FONT_SIZE = 18;

interface RollerPreviewProps {
  /** Must keep its identity between renders. */
  texts: readonly string[];
}

/** The roller playing `texts` in a loop, as a decoration. It fills its parent. */
export function RollerPreview({ texts }: RollerPreviewProps): ReactElement {
  const lyrics = usePreviewLyrics(texts);
  return (
    <View testID="roller-preview" aria-hidden style={styles.preview}>
      <Roller {...lyrics} fontSize={PREVIEW_FONT_SIZE} hasBacking={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
});
