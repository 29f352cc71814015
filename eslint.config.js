import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';

const DEV_IMPORT_PATTERN = {
  group: ['**/dev/**', '@showlane/dev'],
  message: 'Production code must not import from dev/.',
};

// Metro does not tree-shake, so a barrel import adds the whole library to the app.
const BARREL_IMPORTS = [
  'lucide-react-native',
  'lodash',
  'date-fns',
  '@expo-google-fonts/inter',
].map((name) => ({ name, message: `Import one module of ${name}, not its index.` }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // This resolver reads "exports" in package.json, which the default one does not.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 300],
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  {
    files: ['app/index.js', 'app/src/**/*.js', 'domain/src/**/*.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEV_IMPORT_PATTERN] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      // Hermes lacks these, and the browser preview would hide that.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
      ],
    },
  },
  { files: ['app/test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
