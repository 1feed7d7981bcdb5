// Everything that the app persists in key-value storage. Each row is a JSON value.
// A change that an older release would misread requires a new FORMAT_VERSION.
import * as v from 'valibot';
import type { Track } from '@/core/model';
import {
  FONT_SIZE_RANGE,
  OFFSET_RANGE_MS,
  TRANSPARENCY_RANGE,
  type Settings,
} from '@/core/settings';
import type { StoredEntitlement } from './storageTypes';

export const FORMAT_VERSION = 1;

export const SUMMARY_KEY_PREFIX = 'summary:';

export const storageKeys = {
  // Both databases.
  formatVersion: 'format-version',

  // The cache database.
  getSummaryKey: (trackId: string) => `${SUMMARY_KEY_PREFIX}${trackId}`,
  getLyricsKey: (trackId: string) => `lyrics:${trackId}`,
  getTranslationKey: (trackId: string, language: string) => `translation:${trackId}:${language}`,

  // The preferences database.
  getSettingKey: (name: string) => `setting:${name}`,
  getOffsetKey: (trackId: string) => `offset:${trackId}`,
  entitlement: 'entitlement',
};

function createRangeSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

const MAX_DATE_MS = 8.64e15;

const timestampSchema = createRangeSchema({ min: 0, max: MAX_DATE_MS });
const sizeSchema = createRangeSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
const finiteNumberSchema = v.pipe(v.number(), v.finite());

const trackSchema: v.GenericSchema<Track> = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  album: v.nullable(v.string()),
  durationMs: v.nullable(v.number()),
  sourcePackage: v.string(),
});

export const formatVersionSchema = v.number();

/** An entry exists while this row does. It names the entry's translation rows. */
export const summaryRowSchema = v.object({
  track: trackSchema,
  lyricsId: v.string(),
  language: v.nullable(v.string()),
  synced: v.boolean(),
  manualMatch: v.boolean(),
  lastUsedAt: timestampSchema,
  lyricsSizeBytes: sizeSchema,
  translations: v.array(v.object({ targetLang: v.string(), sizeBytes: sizeSchema })),
});
export type SummaryRow = v.InferOutput<typeof summaryRowSchema>;

export const lyricsRowSchema = v.object({
  /** Pairs of `timeMs` and text. */
  lines: v.array(v.tuple([finiteNumberSchema, v.string()])),
  plainText: v.nullable(v.string()),
  fetchedAt: timestampSchema,
  origin: v.variant('kind', [
    v.object({ kind: v.literal('provider'), baseUrl: v.string(), resultId: v.string() }),
    v.object({ kind: v.literal('file'), fileName: v.string() }),
  ]),
});
export type LyricsRow = v.InferOutput<typeof lyricsRowSchema>;

export const translationRowSchema = v.object({
  /** The hash of the lines that were translated. */
  sourceHash: v.string(),
  lines: v.array(v.string()),
  createdAt: timestampSchema,
});
export type TranslationRow = v.InferOutput<typeof translationRowSchema>;

/** One row for each field, so that a write never depends on a read. */
export const settingSchemas: { [Name in keyof Settings]: v.GenericSchema<Settings[Name]> } = {
  fontSize: createRangeSchema(FONT_SIZE_RANGE),
  transparency: createRangeSchema(TRANSPARENCY_RANGE),
  theme: v.picklist(['dark', 'light', 'system']),
  mode: v.picklist(['list', 'roller']),
  targetLang: v.pipe(v.string(), v.nonEmpty()),
  globalOffsetMs: createRangeSchema(OFFSET_RANGE_MS),
  autoShow: v.boolean(),
  overlayX: v.nullable(finiteNumberSchema),
  overlayY: finiteNumberSchema,
  overlayW: sizeSchema,
  overlayH: sizeSchema,
  lyricsBaseUrl: v.string(),
  isWifiRequiredForDownload: v.boolean(),
  isTranslationEnabled: v.boolean(),
};

export const offsetRowSchema = v.object({
  track: trackSchema,
  offsetMs: createRangeSchema(OFFSET_RANGE_MS),
});
export type OffsetRow = v.InferOutput<typeof offsetRowSchema>;

/** The purchase token is in secure storage only. */
export const entitlementRowSchema: v.GenericSchema<StoredEntitlement> = v.object({
  rollerUnlocked: v.boolean(),
  verifiedAt: v.nullable(timestampSchema),
  hasOpenedPremium: v.boolean(),
});
