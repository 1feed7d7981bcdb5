import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { computeLineHeight, isRightToLeft } from '@/core/textScript';
import { useTheme } from '@/theme/useTheme';
import { getTextShadow } from './lyricsAppearance';

const TRANSLATION_GAP = 2;

interface LyricTextProps {
  text: string;
  translation: string | null;
  fontSize: number;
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
  const startEdge = isRightToLeft(text) ? 'right' : 'left';
  const sharedStyle: TextStyle = {
    textAlign: props.alignment === 'center' ? 'center' : startEdge,
    includeFontPadding: false,
    ...(props.hasShadow ? getTextShadow(colors) : null),
  };

  return (
    <>
      <Text
        style={{
          ...sharedStyle,
          color: props.isActive ? colors.accentText : colors.textPrimary,
          fontSize,
          fontWeight,
          lineHeight: computeLineHeight(text, fontSize),
        }}
      >
        {text}
      </Text>
      {translation !== null && (
        <Text
          style={{
            ...sharedStyle,
            color: colors.textPrimary,
            opacity: 0.84,
            fontSize: translationFontSize,
            fontWeight: fontWeight === '700' ? '500' : '400',
            lineHeight: computeLineHeight(translation, translationFontSize),
            marginTop: TRANSLATION_GAP,
          }}
        >
          {translation}
        </Text>
      )}
    </>
  );
}
