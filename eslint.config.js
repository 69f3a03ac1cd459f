const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the ones after it.
const LAYERS = [
  'shell',
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'storage',
  'core',
  'constants',
  'types',
];
const folder = (name) => `./src/${name}`;

const layerZones = LAYERS.flatMap((layer, index) =>
  [...LAYERS.slice(0, index), 'services'].map((above) => ({
    target: folder(layer),
    from: folder(above),
    // Stored settings name their colours, so the rules may know which there are.
    except: above === 'theme' ? ['./palette.ts'] : [],
  })),
);

// tsconfig.json rules out what is newer than ES2023, such as groupBy and the iterator helpers.
const MISSING_IN_HERMES = [
  'toSorted',
  'groupBy',
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
];
const MISSING_ON_PHONES = [
  'structuredClone',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'Atomics',
  'crypto',
  'document',
  'localStorage',
];

const refuseImports = (files, regex, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((name) => ({ property: name, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_ON_PHONES.map((name) => ({ name, message: 'A phone lacks it.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
    },
  },
  refuseImports(
    ['src/{core,constants,storage}/**'],
    '^(?!\\.|date-fns/)',
    'The rules and storage know no React, zustand or device library.',
  ),
  refuseImports(
    ['src/components/**'],
    '/(store|storage)/|useAppStore|zustand|@react-navigation',
    'A component takes props. Parts that need the store or the navigator go in screens/shared.',
  ),
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['src/theme/palette.ts', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]',
          message: 'Colours live in src/theme/palette.ts.',
        },
      ],
    },
  },
]);
