import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'controlFill', content: 'textPrimary' },
  destructive: { fill: 'errorContainer', content: 'error' },
  text: { fill: null, content: 'accentText' },
  destructiveText: { fill: null, content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A compact button draws a 36 dp pill inside a 48 dp touch target. */
  size?: 'large' | 'compact';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Covers the content with a spinner, keeps the size and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        !isLarge && styles.compactTarget,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          fill === null ? styles.unfilled : { backgroundColor: colors[fill] },
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {Icon && <Icon size={isLarge ? 20 : 16} color={colors[content]} />}
          <AppText
            variant={isLarge ? 'bodyStrong' : 'detailStrong'}
            color={content}
            style={[styles.label, variant === 'primary' && styles.primaryLabel]}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  compactTarget: { paddingVertical: spacing.xxs },
  pill: { justifyContent: 'center', paddingVertical: spacing.xs, borderRadius: radii.pill },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  compact: { minHeight: 36, paddingHorizontal: spacing.m },
  unfilled: { paddingHorizontal: spacing.s },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primaryLabel: { fontWeight: '700' },
  hidden: { opacity: 0 },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
