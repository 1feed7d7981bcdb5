// Checks that each generated spec has a registered Kotlin class that overrides all its methods.
import { ok } from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/cueline';
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

interface SourceFile {
  className: string;
  text: string;
}

function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => ({
      className: path.basename(relativePath, extension),
      text: readFileSync(path.join(directory, relativePath), 'utf8'),
    }));
}

/** Returns `name(KotlinType, KotlinType)` for each method that `methodPattern` matches. */
function listSignatures(text: string, methodPattern: RegExp, typePattern: RegExp): string[] {
  return [...text.matchAll(methodPattern)].map(([, name = '', parameters = '']) => {
    const types = [...parameters.matchAll(typePattern)].map(([, type = '']) => type);
    return `${name}(${types.map((type) => KOTLIN_TYPES[type] ?? type).join(', ')})`;
  });
}

const [specDirectory] = process.argv.slice(2);
ok(specDirectory, 'Usage: checkNativeModules.ts GENERATED_JAVA_DIRECTORY');

const specs = readSourceFiles(specDirectory, '.java');
ok(specs.length > 0, `${specDirectory} contains no generated spec`);
const kotlinFiles = readSourceFiles(KOTLIN_DIRECTORY, '.kt');
const packageText = readFileSync(path.join(KOTLIN_DIRECTORY, 'CuelinePackage.kt'), 'utf8');

for (const spec of specs) {
  const superclassPattern = new RegExp(`:\\s+${spec.className}\\(`);
  const moduleFile = kotlinFiles.find(({ text }) => superclassPattern.test(text));
  ok(moduleFile, `No Kotlin class extends ${spec.className}`);

  const methods = listSignatures(spec.text, /abstract \w+ (\w+)\(([^)]*)\)/g, /(\w+) \w+(?:,|$)/g);
  const overrides = listSignatures(moduleFile.text, /override fun (\w+)\(([^)]*)\)/g, /: (\w+)/g);
  for (const signature of methods) {
    ok(overrides.includes(signature), `${moduleFile.className} does not override ${signature}`);
  }

  const registration = `${spec.className}.NAME to ::${moduleFile.className},`;
  ok(packageText.includes(registration), `CuelinePackage.kt lacks the entry "${registration}"`);
}
console.log(`${specs.length} native modules implement their specs and are registered`);
