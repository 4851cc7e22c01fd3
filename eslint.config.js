const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SHARED_DIRECTORIES = ['assets', 'constants', 'i18n', 'utils'];
const SERVICE_INTERFACES = 'services/interfaces.ts';
const UNSHIPPED_FILES = ['dev/**', 'scripts/**', 'test/**'];

/** What each layer may import besides itself, packages and SHARED_DIRECTORIES. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  'index.ts': ['App.tsx', 'services', 'content'],
  'App.tsx': ['navigation', 'screens', 'components', 'hooks', 'stores', 'study', SERVICE_INTERFACES],
  navigation: ['screens', 'components', 'hooks'],
  screens: ['components', 'hooks', 'study', 'navigation/routes.ts'],
  components: ['study', 'hooks/usePalette.ts'],
  hooks: ['stores', 'study', SERVICE_INTERFACES],
  stores: ['study', SERVICE_INTERFACES],
  services: [],
  content: ['study'],
  study: [],
  ...Object.fromEntries(SHARED_DIRECTORIES.map((directory) => [directory, []])),
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: `./${layer}`,
  from: '.',
  except: [...new Set([layer, 'node_modules', ...SHARED_DIRECTORIES, ...allowedPaths])].map((path) => `./${path}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  { ignores: UNSHIPPED_FILES, rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNSHIPPED_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Alert', property: 'alert', message: 'It is a no-op on the web. Use components/Dialog.' },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import by deep path to limit bundle size.',
        })),
        ...['react-native-reanimated', 'react-native-gesture-handler'].map((name) => ({
          name,
          message: 'Only the native drawer needs it, and importing it adds 950 kB to the web bundle.',
        })),
      ],
    },
  },
  {
    files: ['components/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/study/*'], allowTypeImports: true, message: 'Components import only types from study/.' },
          ],
        },
      ],
    },
  },
  { files: ['*.config.js', 'dev/*.config.js', 'scripts/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/unit/**', 'test/native/**'], languageOptions: { globals: globals.jest } },
]);
