import fc from 'fast-check';
import { CodedError } from '@/services/CodedError';
import { buildResult } from '@test/builders';
import { parseGetResponse, parseSearchResponse } from './parseResponse';

const RECORD = buildResult();
const INVALID_RESPONSE = expect.objectContaining({ code: 'provider-invalid-response' });

function createLines(count) {
  return Array.from({ length: count }, (_, timeMs) => ({ timeMs, text: 'Rope' }));
}

it('sorts lines by time', () => {
  const lines = createLines(3).reverse();
  expect(parseGetResponse({ ...RECORD, lines }).lines).toEqual(createLines(3));
});

it.each([undefined, null, 0])('reads a durationMs of %s as unknown', (durationMs) => {
  expect(parseGetResponse({ ...RECORD, durationMs }).durationMs).toBeNull();
});

it('drops unknown fields', () => {
  expect(parseGetResponse({ ...RECORD, album: 'Album', plainText: null })).toEqual(RECORD);
});

it('accepts 5,000 lines', () => {
  expect(parseGetResponse({ ...RECORD, lines: createLines(5000) }).lines).toHaveLength(5000);
});

it.each([
  ['no id', { id: undefined }],
  ['no lines', { lines: [] }],
  ['a negative time', { lines: [{ timeMs: -1, text: 'Rope' }] }],
  ['a time as text', { lines: [{ timeMs: '1', text: 'Rope' }] }],
  ['5,001 lines', { lines: createLines(5001) }],
  ['blank plain text', { synced: false, plainText: ' \n' }],
  ['5,001 plain lines', { synced: false, plainText: 'Rope\n'.repeat(5001) }],
  ['more than 512 KB of UTF-8', { synced: false, plainText: '雨'.repeat(175_000) }],
])('skips a record with %s', (_, fields) => {
  expect(parseSearchResponse([{ ...RECORD, ...fields }, RECORD])).toEqual([RECORD]);
});

it('reads an empty array as no results', () => {
  expect(parseSearchResponse([])).toEqual([]);
});

it.each([['<html>'], [{ results: [] }], [[{ trackName: 'Song' }]]])(
  'rejects the search body %j',
  (body) => {
    expect(() => parseSearchResponse(body)).toThrow(INVALID_RESPONSE);
  },
);

it('throws nothing but a coded error for any JSON', () => {
  const json = fc.jsonValue({ maxDepth: 2 });
  const line = fc.record({
    timeMs: fc.oneof(fc.double(), json),
    text: fc.oneof(fc.string(), json),
  });
  const fieldName = fc.constantFrom(...Object.keys(RECORD), 'plainText');
  const changes = fc.dictionary(fieldName, fc.oneof(json, fc.boolean(), fc.array(line)), {
    maxKeys: 2,
  });
  const record = fc.oneof(
    json,
    changes.map((fields) => ({ ...RECORD, ...fields })),
  );
  const parser = fc.constantFrom(parseGetResponse, parseSearchResponse);
  fc.assert(
    fc.property(fc.oneof(record, fc.array(record)), parser, (body, parse) => {
      try {
        return [parse(body)].flat().every((result) => typeof result.id === 'string');
      } catch (error) {
        return error instanceof CodedError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
