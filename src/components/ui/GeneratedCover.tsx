import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useApp } from '@/hooks/useApp';
import { getCoverGradient } from '@/theme/coverGradients';

const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

interface GeneratedCoverProps {
  /** Selects the gradient. */
  id: string;
  /** Its first letter or digit is shown. */
  title: string;
  size: number;
}

export function GeneratedCover({ id, title, size }: GeneratedCoverProps): ReactElement {
  const { LinearGradient } = useApp();
  const initial = INITIAL_PATTERN.exec(title)?.[0].toUpperCase() ?? '♪';
  return (
    <LinearGradient
      aria-hidden
      colors={getCoverGradient(id)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { width: size, height: size, borderRadius: getCoverRadius(size) }]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
        {initial}
      </Text>
    </LinearGradient>
  );
}

export function getCoverRadius(size: number): number {
  return Math.round(size * 0.2);
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: '#FFFFFF', fontWeight: '700' },
});
