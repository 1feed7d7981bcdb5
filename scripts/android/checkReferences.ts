// Checks the names that cross a file format: resources, manifest classes and error codes.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  readSourceFiles,
  reportResult,
  type SourceFile,
} from './checkHelpers';

const PACKAGE_DIRECTORY = path.join(ANDROID_SOURCE_DIRECTORY, 'java/app/cueline');
const CODED_ERROR_PATH = 'src/services/CodedError.ts';

/** A resource name has the form `type/name`. */
function listDefinedResources({ filePath, name, text }: SourceFile): string[] {
  const [resourceType = ''] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') return [`${resourceType}/${name}`];
  return findCaptures(text, /<(\w+) name="(\w+)"/g).map((captures) => captures.join('/'));
}

function findResourceErrors(): string[] {
  const xmlFiles = readSourceFiles(ANDROID_SOURCE_DIRECTORY, '.xml');
  const definedResources = new Set(xmlFiles.flatMap(listDefinedResources));
  const findUndefinedResources = ({ filePath, text }: SourceFile, pattern: RegExp): string[] =>
    findCaptures(text, pattern)
      .map((captures) => captures.join('/'))
      .filter((resource) => !definedResources.has(resource))
      .map((resource) => `${filePath} refers to the undefined resource ${resource}`);
  return [
    ...xmlFiles.flatMap((file) => findUndefinedResources(file, /@(\w+)\/(\w+)/g)),
    ...readSourceFiles(PACKAGE_DIRECTORY, '.kt').flatMap((file) =>
      findUndefinedResources(file, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ),
  ];
}

function findManifestErrors(): string[] {
  const manifest = readFileSync(path.join(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml'), 'utf8');
  return findCaptures(manifest, /android:name="\.([\w.]+)"/g)
    .flat()
    .map((className) => path.join(PACKAGE_DIRECTORY, `${className.replaceAll('.', '/')}.kt`))
    .filter((filePath) => !existsSync(filePath))
    .map((filePath) => `AndroidManifest.xml names a class that needs the file ${filePath}`);
}

function findErrorCodeErrors(): string[] {
  const kotlinText = readFileSync(path.join(PACKAGE_DIRECTORY, 'bridge/ErrorCode.kt'), 'utf8');
  const typeScriptText = readFileSync(CODED_ERROR_PATH, 'utf8');
  return findCaptures(kotlinText, /= "(.+)"/g)
    .flat()
    .filter((code) => !typeScriptText.includes(`'${code}'`))
    .map((code) => `${CODED_ERROR_PATH} lacks the native error code ${code}`);
}

reportResult(
  [...findResourceErrors(), ...findManifestErrors(), ...findErrorCodeErrors()],
  'Resources, manifest classes and error codes resolve',
);
