const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the ones after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'core',
  'constants',
  'types',
];
const folder = (name) => `./src/${name}`;

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, index) => ({
              target: folder(layer),
              from: [...LAYERS.slice(0, index), 'services'].map(folder),
            })),
            { target: './src', from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['src/constants/palette.ts', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]',
          message: 'Colours live in src/constants/palette.ts.',
        },
      ],
    },
  },
]);
