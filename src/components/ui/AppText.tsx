import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}
