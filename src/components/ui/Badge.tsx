import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {Icon && <Icon size={14} color={colors[content]} />}
      <AppText variant="captionStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
