import type { TextStyle } from 'react-native';
import type { LyricRow } from '@/core/lyricRows';
import { applyAlpha, type Colors } from '@/theme/colors';

const MAX_TRANSPARENCY_WITHOUT_BACKING = 15;
const BACKING_ALPHA = 0.85;
const BORDER_ALPHA = 0.12;

// For the list and for plain lyrics.
export const LIST_TRANSLATION_SCALE = 0.78;
export const LIST_FADE_LENGTH = 32;

export interface LyricsAppearance {
  /** The font size setting, in sp. */
  fontSize: number;
  /** The result of `isBackingRequired`. */
  hasBacking: boolean;
}

/** The props that the roller and the list share. Give each song its own `key`. */
export interface SyncedLyricsProps extends LyricsAppearance {
  rows: readonly LyricRow[];
  activeLineIndex: number;
  /** Without it, the lyrics take no touches. */
  onSeek?: (lineIndex: number) => void;
}

/** True when the panel is too transparent to make text readable over an arbitrary app. */
export function isBackingRequired(transparency: number): boolean {
  return transparency > MAX_TRANSPARENCY_WITHOUT_BACKING;
}

export function getBackingColor(colors: Colors): string {
  return applyAlpha(colors.overlayBackground, BACKING_ALPHA);
}

export function getBorderColor(colors: Colors): string {
  return applyAlpha(colors.textPrimary, BORDER_ALPHA);
}

export function getTextShadow(colors: Colors): TextStyle {
  return {
    textShadowColor: colors.overlayBackground,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  };
}
