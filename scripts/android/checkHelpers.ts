import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

export interface SourceFile {
  filePath: string;
  /** The file name without its extension. */
  name: string;
  text: string;
}

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => {
      const filePath = path.join(directory, relativePath);
      const name = path.basename(filePath, extension);
      return { filePath, name, text: readFileSync(filePath, 'utf8') };
    });
}

/** Returns the capture groups of each match of `pattern`, which must be global. */
export function findCaptures(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

/** Prints `errors` and sets a failing exit code, or prints `summary` when there are none. */
export function reportResult(errors: string[], summary: string): void {
  if (errors.length === 0) {
    console.log(summary);
    return;
  }
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
