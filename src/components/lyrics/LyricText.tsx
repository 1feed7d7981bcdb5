import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { computeLineHeight, isRightToLeft } from '@/core/textScript';
import { useTheme } from '@/theme/useTheme';
import { getTextShadow } from './lyricsAppearance';

/** `secondaryScale` sizes the text under the first line. */
const VARIANTS = {
  roller: { primaryWeight: '700', secondaryWeight: '500', secondaryScale: 0.62 },
  list: { primaryWeight: '700', secondaryWeight: '500', secondaryScale: 0.78 },
  plain: { primaryWeight: '500', secondaryWeight: '400', secondaryScale: 0.78 },
} as const;

interface LyricTextProps {
  variant: keyof typeof VARIANTS;
  /** In a bilingual file, the second language follows a line break. */
  text: string;
  translation: string | null;
  fontSize: number;
  isActive: boolean;
  hasShadow: boolean;
}

/** A line of lyrics with its translation underneath. */
export function LyricText(props: LyricTextProps): ReactElement {
  const { variant, text, translation, fontSize } = props;
  const { colors } = useTheme();
  const { primaryWeight, secondaryWeight, secondaryScale } = VARIANTS[variant];
  const [primaryText = '', ...secondaryTexts] = text.trim().split('\n');
  const isCentered = variant === 'roller';
  const startEdge = isRightToLeft(primaryText) ? 'right' : 'left';

  function renderText(content: string, size: number, style: TextStyle): ReactElement {
    return (
      <Text
        textBreakStrategy={isCentered ? 'balanced' : 'highQuality'}
        style={{
          color: props.isActive ? colors.accentText : colors.textPrimary,
          fontSize: size,
          lineHeight: computeLineHeight(content, size),
          includeFontPadding: false,
          textAlign: isCentered ? 'center' : startEdge,
          ...(props.hasShadow && getTextShadow(colors)),
          ...style,
        }}
      >
        {content}
      </Text>
    );
  }

  const secondarySize = fontSize * secondaryScale;
  const secondaryStyle = { fontWeight: secondaryWeight, marginTop: 2 };
  const translationStyle = { ...secondaryStyle, color: colors.textPrimary, opacity: 0.84 };

  return (
    <>
      {renderText(primaryText, fontSize, { fontWeight: primaryWeight })}
      {secondaryTexts.length > 0 &&
        renderText(secondaryTexts.join('\n'), secondarySize, secondaryStyle)}
      {translation !== null && renderText(translation, secondarySize, translationStyle)}
    </>
  );
}
