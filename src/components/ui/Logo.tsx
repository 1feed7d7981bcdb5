import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={14} fill={accent} />
      <G stroke={onAccent} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M9.5 20 17 24 9.5 28Z" fill={onAccent} />
        <Path d="M23 24H36" strokeWidth={6} />
        <Path d="M19 14H32M19 34H28" strokeWidth={4} opacity={0.35} />
      </G>
    </Svg>
  );
}
