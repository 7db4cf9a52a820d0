const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const FEATURES = readdirSync(path.join(__dirname, 'src/screens'));

// Imports run one way: routes, start-up, screens, components, services, storage and API, domain.
const IMPORT_ZONES = [
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
  { target: './packages', from: ['./app', './src', './dev', './server'] },
  { target: './src', from: './app' },
  { target: './src/!(startup)/**', from: './src/startup' },
  { target: './src/!(startup|screens)/**', from: './src/screens' },
  { target: './src/!(startup|screens|components)/**', from: './src/components' },
  { target: './src/storage', from: ['./src/services', './src/theme', './src/i18n'] },
  ...FEATURES.map((feature) => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
  })),
];

const HERMES_MESSAGE = 'Hermes lacks this, so it passes in Jest and throws on a phone.';

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/generated', 'expo-env.d.ts', 'test-results'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{app,src,dev,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  { files: ['src/content/**/*.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
