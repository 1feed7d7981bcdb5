import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { applyAlpha, type ColorName } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const PRESSED_FILL_ALPHA = 0.12;

const METRICS = {
  regular: { targetSize: sizes.touchTarget, iconSize: 22, color: 'textPrimary' },
  compact: { targetSize: sizes.overlayTouchTarget, iconSize: 20, color: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** 48 dp, or 44 dp and a secondary colour for the overlay. */
  size?: keyof typeof METRICS;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  size = 'regular',
  color = METRICS[size].color,
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { targetSize, iconSize } = METRICS[size];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.target,
        { width: targetSize, height: targetSize },
        isDisabled && styles.disabled,
      ]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.circle,
            isSelected && { backgroundColor: colors.accentContainer },
            pressed && { backgroundColor: applyAlpha(colors.textPrimary, PRESSED_FILL_ALPHA) },
          ]}
        >
          <Icon size={iconSize} color={colors[isSelected ? 'accentText' : color]} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: spacing.xxs },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  disabled: { opacity: opacities.disabled },
});
