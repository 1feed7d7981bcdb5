// Checks the size of the release bytecode and the origin of every module in it.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { array, object, parse, string } from 'valibot';
import { reportResult } from './checkHelpers';

const MAX_BYTECODE_SIZE_BYTES = 3_500_000;
const ENTRY_FILE = 'index.ts';
const METRO_PRELUDE = '__prelude__';
const RELEASE_FILES = [METRO_PRELUDE, ENTRY_FILE, 'app.json', 'package.json'];

function isReleaseModule(modulePath: string): boolean {
  if (modulePath.startsWith('src/')) return !/\.test\.tsx?$/.test(modulePath);
  return modulePath.split('/').includes('node_modules') || RELEASE_FILES.includes(modulePath);
}

const [bytecodePath, sourceMapPath] = process.argv.slice(2);
if (!bytecodePath || !sourceMapPath) {
  throw new Error('Usage: checkReleaseBundle.ts BYTECODE_FILE SOURCE_MAP_FILE');
}

const sourceMap = parse(
  object({ sources: array(string()) }),
  JSON.parse(readFileSync(sourceMapPath, 'utf8')),
);
const modulePaths = sourceMap.sources.map((source) => path.relative('.', source));
const sizeBytes = statSync(bytecodePath).size;

const errors = modulePaths
  .filter((modulePath) => !isReleaseModule(modulePath))
  .map((modulePath) => `The release bundle contains the development module ${modulePath}`);
if (!modulePaths.includes(ENTRY_FILE)) errors.push(`${sourceMapPath} does not list ${ENTRY_FILE}`);
if (sizeBytes > MAX_BYTECODE_SIZE_BYTES) {
  errors.push(`The bytecode has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`);
}
reportResult(
  errors,
  `The release bundle has ${modulePaths.length} modules, none from dev/ or test/, ` +
    `and ${sizeBytes} of at most ${MAX_BYTECODE_SIZE_BYTES} bytes of bytecode`,
);
