import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon: Icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon size={18} color={colors[tone === 'neutral' ? 'textPrimary' : content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
