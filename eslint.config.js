const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'i18n',
  'constants',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    target: `src/${layer}`,
    from: `src/${upperLayer}`,
    except: layer === 'screens' ? ['./routeTypes.ts'] : [],
  })),
);

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const PUSH_TOKEN_FUNCTIONS = [
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'addPushTokenListener',
  'setAutoServerRegistrationEnabledAsync',
];
const OFFLINE_MESSAGE = 'The app makes no network request.';

const restrictedImports = [
  { name: 'expo/fetch', message: OFFLINE_MESSAGE },
  { name: 'zod', message: 'Import zod/v3, which is 600 KB smaller in the bundle.' },
  { name: 'date-fns', message: 'Import date-fns by subpath: the root is 300 KB.' },
  { name: '@expo/vector-icons', message: 'Import /Ionicons: the root bundles 4 MB of fonts.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked.slice(1)],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript already checks these, and they parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: OFFLINE_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=/^(${PUSH_TOKEN_FUNCTIONS.join('|')})$/]`,
          message: 'Notifications are local: the app requests no push token.',
        },
      ],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    ignores: ['src/components/common/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...restrictedImports,
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert'],
              message: 'Use the equivalent in components/common.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [{ group: ['react*', 'expo*'], message: 'domain is platform-free.' }],
        },
      ],
    },
  },
  {
    files: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
