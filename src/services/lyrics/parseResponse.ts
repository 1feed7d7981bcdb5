import * as v from 'valibot';
import { MAX_LYRICS_LINE_COUNT, MAX_LYRICS_SIZE_BYTES } from '@/core/lyricsEntry';
import { measureSizeBytes } from '@/core/measureSizeBytes';
import type { LyricsResult } from '@/core/model';
import { LINE_BREAK_PATTERN } from '@/core/parseLrc';
import { CodedError } from '@/services/CodedError';

const millisecondsSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(Number.MAX_SAFE_INTEGER),
  v.transform(Math.round),
);

const commonEntries = {
  id: v.pipe(v.string(), v.nonEmpty()),
  title: v.string(),
  artist: v.string(),
  durationMs: v.pipe(
    v.nullish(millisecondsSchema, 0),
    v.transform((durationMs) => (durationMs === 0 ? null : durationMs)),
  ),
};

const linesSchema = v.pipe(
  v.array(v.object({ timeMs: millisecondsSchema, text: v.string() })),
  v.maxLength(MAX_LYRICS_LINE_COUNT),
  v.someItem((line) => line.text.trim() !== ''),
  v.sortItems((first, second) => first.timeMs - second.timeMs),
);

const plainTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.check((text) => text.split(LINE_BREAK_PATTERN).length <= MAX_LYRICS_LINE_COUNT),
);

const resultSchema = v.pipe(
  v.variant('synced', [
    v.object({ ...commonEntries, synced: v.literal(true), lines: linesSchema }),
    v.object({ ...commonEntries, synced: v.literal(false), plainText: plainTextSchema }),
  ]),
  v.check((result) => measureSizeBytes(JSON.stringify(result)) <= MAX_LYRICS_SIZE_BYTES),
);

function parseRecord(record: unknown): LyricsResult | null {
  const parsed = v.safeParse(resultSchema, record, { abortEarly: true });
  return parsed.success ? parsed.output : null;
}

export function parseGetResponse(body: unknown): LyricsResult {
  const result = parseRecord(body);
  if (result === null) {
    throw new CodedError('provider-invalid-response', 'The response body is not a valid record.');
  }
  return result;
}

/** Skips invalid records. A body with nothing else is invalid, so it never reads as "not found". */
export function parseSearchResponse(body: unknown): LyricsResult[] {
  if (!Array.isArray(body)) {
    throw new CodedError('provider-invalid-response', 'The response body is not a JSON array.');
  }
  const results = body.map(parseRecord).filter((result) => result !== null);
  if (body.length > 0 && results.length === 0) {
    throw new CodedError('provider-invalid-response', `All ${body.length} records are invalid.`);
  }
  return results;
}
