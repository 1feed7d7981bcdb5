import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { opacities, sizes, spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface RowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Non-interactive content at the end. The default is a chevron when the row is a plain link. */
  trailing?: ReactNode;
  /** A control at the end, with its own touch target and screen reader focus. */
  action?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function Row({
  title,
  detail,
  icon,
  iconTone,
  trailing,
  action,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing && <View style={isDisabled && styles.disabled}>{trailing}</View>}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [
            styles.body,
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.body}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: sizes.rowMinHeight,
    paddingHorizontal: spacing.m,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  action: { paddingEnd: spacing.m },
  disabled: { opacity: opacities.disabled },
});
