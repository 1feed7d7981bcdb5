import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { computeLineHeight, isRightToLeft } from '@/core/textScript';
import { getLargeTextStyle } from '@/theme/largeTextStyle';
import { useTheme } from '@/theme/useTheme';
import { getTextShadow } from './lyricsAppearance';

const SECONDARY_FONT_WEIGHTS = { 500: '400', 700: '500' } as const;

interface LyricTextProps {
  /** In a bilingual file, the second language follows a line break. */
  text: string;
  translation: string | null;
  fontSize: number;
  /** Also the size of the second language in `text`. */
  translationFontSize: number;
  fontWeight: '500' | '700';
  /** `start` follows the direction of `text`. */
  alignment: 'center' | 'start';
  isActive: boolean;
  hasShadow: boolean;
}

/** A line of lyrics with its translation underneath. */
export function LyricText(props: LyricTextProps): ReactElement {
  const { text, translation, fontSize, translationFontSize, fontWeight } = props;
  const { colors } = useTheme();
  const [primaryText = '', ...secondaryTexts] = text.trim().split('\n');
  const isCentered = props.alignment === 'center';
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
          ...getLargeTextStyle(),
          ...style,
        }}
      >
        {content}
      </Text>
    );
  }

  const secondaryStyle = { fontWeight: SECONDARY_FONT_WEIGHTS[fontWeight], marginTop: 2 };
  const translationStyle = { ...secondaryStyle, color: colors.textPrimary, opacity: 0.84 };

  return (
    <>
      {renderText(primaryText, fontSize, { fontWeight })}
      {secondaryTexts.length > 0 &&
        renderText(secondaryTexts.join('\n'), translationFontSize, secondaryStyle)}
      {translation !== null && renderText(translation, translationFontSize, translationStyle)}
    </>
  );
}
