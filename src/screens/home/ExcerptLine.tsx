import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { computeLineHeight, isRightToLeft } from '@/core/textScript';

const FONT_SIZE = 17;
const ACTIVE_FONT_SIZE = 24;
const NO_BREAK_SPACE = '\u00A0';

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
  const fontSize = isActive ? ACTIVE_FONT_SIZE : FONT_SIZE;
  return (
    <AppText
      variant="title"
      color={isActive ? 'accentText' : 'textPrimary'}
      numberOfLines={isActive ? 2 : 1}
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
