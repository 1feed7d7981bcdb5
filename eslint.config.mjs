import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

// A module in src/ imports from its own layer or a later one.
const LAYERS = [
  ['native'],
  ['App', 'navigation', 'screens', 'overlay'],
  ['components'],
  ['hooks', 'theme'],
  ['createApp', 'controllers'],
  ['stores'],
  ['services'],
  ['core'],
];

const SOURCE_IMPORT_RESTRICTIONS = [
  { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
  { regex: '^@(dev|test)/', message: 'Inject a fake through createApp.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME: Metro does not tree-shake.',
  },
];

function createLayerConfig(names, layerIndex) {
  const earlierLayerRestrictions = LAYERS.slice(0, layerIndex)
    .flat()
    .map((name) => ({
      regex: `^@/${name}(/|$)`,
      message: `src/${name} is in an earlier layer; see docs/architecture.md.`,
    }));
  return {
    files: names.flatMap((name) => [`src/${name}/**/*.{ts,tsx}`, `src/${name}.{ts,tsx}`]),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...SOURCE_IMPORT_RESTRICTIONS, ...earlierLayerRestrictions] },
      ],
    },
  };
}

// Node and Chromium provide these APIs, so no test detects their use.
const HERMES_MESSAGE = 'Hermes does not provide this API.';
const HERMES_ABSENT_MEMBERS = {
  Intl: ['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  AbortSignal: ['timeout', 'any'],
};

const deviceRuntimeConfig = {
  files: ['index.ts', 'src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      { name: 'TextDecoder', message: HERMES_MESSAGE },
      { name: 'structuredClone', message: HERMES_MESSAGE },
      { name: 'fetch', message: 'fetch never settles while the React host is paused; use axios.' },
      { name: 'URL', message: "React Native's URL accepts invalid input." },
      { name: 'URLSearchParams', message: "React Native's URLSearchParams truncates values." },
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(HERMES_ABSENT_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
      ),
      { property: 'toSorted', message: HERMES_MESSAGE },
      { object: 'Platform', message: 'src/ targets Android only.' },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    ],
  },
};

export default defineConfig(
  { ignores: ['android/', 'build/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json'] } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
  LAYERS.map(createLayerConfig),
  deviceRuntimeConfig,
);
