// Checks the size of the release bytecode and the origin of every module in it.
import { ok } from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { array, object, parse, string } from 'valibot';

const MAX_BYTECODE_SIZE_BYTES = 3_500_000;
const ENTRY_FILE = 'index.ts';
const METRO_PRELUDE = '__prelude__';
const RELEASE_FILES = [METRO_PRELUDE, ENTRY_FILE, 'app.json', 'package.json'];

function isReleaseModule(modulePath: string): boolean {
  if (modulePath.startsWith('src/')) return !/\.test\.tsx?$/.test(modulePath);
  return modulePath.split('/').includes('node_modules') || RELEASE_FILES.includes(modulePath);
}

const [bytecodePath, sourceMapPath] = process.argv.slice(2);
ok(bytecodePath && sourceMapPath, 'Usage: checkReleaseBundle.ts BYTECODE_FILE SOURCE_MAP_FILE');

const sourceMap = parse(
  object({ sources: array(string()) }),
  JSON.parse(readFileSync(sourceMapPath, 'utf8')),
);
const modulePaths = sourceMap.sources.map((source) => path.relative('.', source));
ok(modulePaths.includes(ENTRY_FILE), `${sourceMapPath} does not list ${ENTRY_FILE}`);
for (const modulePath of modulePaths) {
  ok(isReleaseModule(modulePath), `The bundle contains the development module ${modulePath}`);
}

const sizeBytes = statSync(bytecodePath).size;
const sizeSummary = `The bytecode has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`;
ok(sizeBytes <= MAX_BYTECODE_SIZE_BYTES, sizeSummary);
console.log(`The bundle has ${modulePaths.length} modules, none from dev/ or test/`);
console.log(sizeSummary);
