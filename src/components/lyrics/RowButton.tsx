import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type Insets, type StyleProp, type ViewStyle } from 'react-native';
import type { LyricRow } from '@/core/lyricRows';
import { opacities } from '@/theme/tokens';

interface RowButtonProps {
  row: LyricRow;
  isActive: boolean;
  onSeek: ((lineIndex: number) => void) | undefined;
  style: StyleProp<ViewStyle>;
  hitSlop?: Insets;
  children: ReactNode;
}

/** Seeks to `row` when pressed. A gap is not a seek target. */
export function RowButton({
  row,
  isActive,
  onSeek,
  style,
  hitSlop,
  children,
}: RowButtonProps): ReactElement {
  if (row.kind === 'gap') {
    return (
      <View testID="lyric-gap" accessible role="img" aria-label="Instrumental" style={style}>
        {children}
      </View>
    );
  }
  if (onSeek === undefined) return <View style={style}>{children}</View>;
  return (
    <Pressable
      testID="lyric-line"
      role="button"
      aria-selected={isActive}
      accessibilityHint="Plays from this line"
      hitSlop={hitSlop}
      onPress={() => {
        onSeek(row.lineIndex);
      }}
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
    >
      {children}
    </Pressable>
  );
}
