import type { ColorName } from './colors';

/** Pairs of a container colour and the text or icon colour that is readable on it. */
export const tones = {
  neutral: { container: 'surfaceVariant', content: 'textSecondary' },
  accent: { container: 'accentContainer', content: 'accentText' },
  success: { container: 'successContainer', content: 'success' },
  error: { container: 'errorContainer', content: 'error' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
