export type ThemeSetting = 'dark' | 'light' | 'system';
export type DisplayMode = 'list' | 'roller';

export interface Settings {
  /** In sp. */
  fontSize: number;
  /** In percent; applies to the overlay's background only. */
  transparency: number;
  theme: ThemeSetting;
  mode: DisplayMode;
  targetLang: string;
  globalOffsetMs: number;
  autoShow: boolean;
  /** Overlay bounds, in dp. A null `overlayX` centres the window. */
  overlayX: number | null;
  overlayY: number;
  overlayW: number;
  overlayH: number;
  /** Empty when no lyrics source is set. */
  lyricsBaseUrl: string;
  isWifiRequiredForDownload: boolean;
  isTranslationEnabled: boolean;
}

export const FONT_SIZE_RANGE = { min: 12, max: 32 };
export const TRANSPARENCY_RANGE = { min: 0, max: 90 };
/** Applies to the global offset and to each track's offset. */
export const OFFSET_RANGE_MS = { min: -5000, max: 5000 };

export function createDefaultSettings(
  deviceDefaults: Pick<Settings, 'targetLang' | 'lyricsBaseUrl'>,
): Settings {
  return {
    fontSize: 18,
    transparency: 10,
    theme: 'system',
    mode: 'list',
    globalOffsetMs: 0,
    autoShow: false,
    overlayX: null,
    // Level with Home's card, whose status row then stays visible below the window.
    overlayY: 66,
    overlayW: 360,
    overlayH: 360,
    isWifiRequiredForDownload: false,
    isTranslationEnabled: false,
    ...deviceDefaults,
  };
}
