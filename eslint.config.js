const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const layer = (target, ...from) => ({ target, from, message: 'Imports run ui → data → i18n → domain.' });

// A barrel puts the whole library into the Hermes bundle.
const barrels = ['date-fns', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each piece by its own path.',
}));

const noLibraries = (group, message) => ['error', { paths: barrels, patterns: [{ group, message }] }];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'functions/lib', 'ios', 'android', 'test-results', 'screens'] },
  expo,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: barrels }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            layer('./src/domain', './src/i18n', './src/data', './src/ui'),
            layer('./src/i18n', './src/data', './src/ui'),
            layer('./src/data', './src/ui'),
            {
              target: ['./src', './index.ts', './modules', './functions'],
              from: ['./dev', './test'],
              message: 'The release must build with dev/ and test/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'functions/src/**/*.ts', 'modules/**/*.ts', 'index.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Logs can leave the phone, and almost every value here is health data.
      'no-console': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': noLibraries(
        ['react*', 'expo', 'expo-*', 'firebase/*', 'drizzle-orm', 'i18next'],
        'The domain is pure TypeScript.',
      ),
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take "now".' }],
    },
  },
  {
    files: ['src/data/**', 'src/i18n/**'],
    rules: { 'no-restricted-imports': noLibraries(['react'], 'React belongs in src/ui.') },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
