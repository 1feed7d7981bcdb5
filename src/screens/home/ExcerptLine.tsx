import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { computeLineHeight, isRightToLeft } from '@/core/textScript';

const LONG_TEXT_LENGTH = 42;
const NO_BREAK_SPACE = '\u00A0';

function getTextMetrics(text: string, isActive: boolean): { fontSize: number; lineCount: number } {
  if (!isActive) return { fontSize: 17, lineCount: 1 };
  return text.length > LONG_TEXT_LENGTH
    ? { fontSize: 19, lineCount: 3 }
    : { fontSize: 24, lineCount: 2 };
}

interface ExcerptLineProps {
  /** A line without text keeps its height. */
  text: string | undefined;
  opacity?: number;
  isActive?: boolean;
}

export function ExcerptLine({
  text = '',
  opacity = 1,
  isActive = false,
}: ExcerptLineProps): ReactElement {
  const { fontSize, lineCount } = getTextMetrics(text, isActive);
  return (
    <AppText
      variant="title"
      color={isActive ? 'accentText' : 'textPrimary'}
      numberOfLines={lineCount}
      style={{
        fontSize,
        lineHeight: computeLineHeight(text, fontSize),
        textAlign: isRightToLeft(text) ? 'right' : 'left',
        opacity,
      }}
    >
      {text || NO_BREAK_SPACE}
    </AppText>
  );
}
