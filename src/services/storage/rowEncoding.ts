import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseRow<Row>(
  schema: v.GenericSchema<Row>,
  json: string | null | undefined,
): Row | undefined {
  if (typeof json !== 'string') return undefined;
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}

export async function readRow<Row>(
  rows: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<Row>,
): Promise<Row | undefined> {
  const values = await rows.getMany([key]);
  return parseRow(schema, values[key]);
}
