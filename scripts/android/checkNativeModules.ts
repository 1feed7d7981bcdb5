// Checks that each generated spec has a registered Kotlin class that overrides all its methods.
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  readSourceFiles,
  reportResult,
  type SourceFile,
} from './checkHelpers';

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

/** A signature has the form `name(KotlinType, KotlinType)`. */
function listAbstractSignatures(javaText: string): string[] {
  return findCaptures(javaText, /public abstract \w+ (\w+)\(([^)]*)\)/g).map(
    ([name = '', parameters = '']) => {
      const types = findCaptures(parameters, /(\w+) \w+(?:,|$)/g).flat();
      return `${name}(${types.map((type) => KOTLIN_TYPES[type] ?? type).join(', ')})`;
    },
  );
}

function listOverrideSignatures(kotlinText: string): string[] {
  return findCaptures(kotlinText, /override fun (\w+)\(([^)]*)\)/g).map(
    ([name = '', parameters = '']) =>
      `${name}(${findCaptures(parameters, /: (\w+)/g).join(', ')})`,
  );
}

function findModuleErrors(spec: SourceFile, kotlinFiles: SourceFile[]): string[] {
  const moduleFile = kotlinFiles.find(({ text }) =>
    new RegExp(`:\\s+${spec.name}\\(`).test(text),
  );
  if (!moduleFile) return [`No Kotlin class extends ${spec.name}`];

  const overrides = listOverrideSignatures(moduleFile.text);
  const errors = listAbstractSignatures(spec.text)
    .filter((signature) => !overrides.includes(signature))
    .map((signature) => `${moduleFile.filePath} does not override ${signature}`);

  const registration = `${spec.name}.NAME to ::${moduleFile.name},`;
  const packageFile = kotlinFiles.find(({ name }) => name === 'CuelinePackage');
  if (!packageFile?.text.includes(registration)) {
    errors.push(`CuelinePackage.kt lacks the entry "${registration}"`);
  }
  return errors;
}

const [specDirectory] = process.argv.slice(2);
if (!specDirectory) throw new Error('Usage: checkNativeModules.ts GENERATED_JAVA_DIRECTORY');

const specs = readSourceFiles(specDirectory, '.java');
if (specs.length === 0) throw new Error(`${specDirectory} contains no generated spec`);
const kotlinFiles = readSourceFiles(ANDROID_SOURCE_DIRECTORY, '.kt');
reportResult(
  specs.flatMap((spec) => findModuleErrors(spec, kotlinFiles)),
  `${specs.length} native modules implement their specs and are registered`,
);
