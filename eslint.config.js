const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only the layers after it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'lib', 'constants'];

// Native modules that need a stand-in. The app reaches them through Services.
const DEVICE_MODULES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-intent-launcher',
  'expo-secure-store',
  'expo-sharing',
  'expo-video-thumbnails',
  'react-native-webview',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'lib/api/generated', 'server', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: {} },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'index.ts', from: 'dev' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Import from 'date-fns/<function>'. Metro bundles the whole index.",
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['{app,components,constants,hooks,lib}/**'],
    ignores: ['lib/device/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_MODULES] },
  },
  {
    files: ['{app,components,constants,hooks,lib}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'location',
        'window',
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
