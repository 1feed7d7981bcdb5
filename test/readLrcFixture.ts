import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Decodes a file in fixtures/lrc as UTF-8, keeping a byte order mark. */
export function readLrcFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', 'lrc', fileName), 'utf8');
}
