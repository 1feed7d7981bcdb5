import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { computeLineHeight } from '@/core/textScript';
import type { ColorName } from '@/theme/colors';
import { getLargeTextStyle } from '@/theme/largeTextStyle';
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
  const font = typography[variant];
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const lineHeight = Math.max(font.lineHeight, computeLineHeight(text, font.fontSize));
  return (
    <Text
      {...textProps}
      style={[font, { lineHeight, color: colors[color] }, style, getLargeTextStyle()]}
    />
  );
}
