import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  /** The first is the primary action. */
  actions?: readonly { label: string; onPress: () => void }[];
  /** Omits the icon's circle and the padding, for the overlay and the inside of a card. */
  isCompact?: boolean;
}

/** An empty or error state, centred in its parent's free space. Loading uses `SkeletonBar`. */
export function StateView({
  icon: Icon,
  tone = 'accent',
  title,
  detail,
  actions = [],
  isCompact = false,
}: StateViewProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.state, !isCompact && styles.spacious]}>
      <View style={!isCompact && [styles.circle, { backgroundColor: colors[container] }]}>
        <Icon size={isCompact ? 22 : 26} color={colors[content]} />
      </View>
      <View
        accessible
        aria-live="polite"
        style={[styles.texts, !isCompact && styles.spaciousTexts]}
      >
        <AppText variant={isCompact ? 'bodyStrong' : 'heading'} style={styles.text}>
          {title}
        </AppText>

        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }, index) => (
            <Button
              key={label}
              label={label}
              onPress={onPress}
              size="compact"
              variant={index === 0 ? 'primary' : 'secondary'}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  spacious: { gap: spacing.s, paddingVertical: spacing.xl, paddingHorizontal: spacing.m },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { maxWidth: 320 },
  spaciousTexts: { gap: 6 },
  text: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
