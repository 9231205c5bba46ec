const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

function forbidProperties(names, message) {
  return names.map((property) => ({ property, message }));
}

module.exports = defineConfig(
  globalIgnores(['dist', '.artifacts', '.expo', 'android', 'ios', 'src/uniwind-types.d.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      eqeqeq: 'error',
      complexity: ['error', 15],
      'max-lines': ['error', 300],
      'import/no-default-export': 'error',
      // tsc checks imports, and these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...forbidProperties(
          ['takePicture', 'takePictureAsync', 'record', 'recordAsync'],
          'Mirror mode never captures a camera frame.',
        ),
        ...forbidProperties(
          ['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'Segmenter', 'PluralRules'],
          'Node and Chromium have this built-in, but Hermes may not.',
        ),
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Generated, with three imports for each clip.
    files: ['src/assets/exerciseMedia.ts'],
    rules: { 'max-lines': 'off' },
  },
  {
    // Expo loads a config plugin's default export.
    files: ['plugins/*.ts'],
    rules: { 'import/no-default-export': 'off' },
  },
  {
    // Module augmentation needs `interface`, and asset modules have default exports.
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      'import/no-default-export': 'off',
    },
  },
);
