const expo = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const { defineConfig, globalIgnores } = require('eslint/config');

const BELOW_HOOKS = ['store', 'api', 'device', 'theme', 'data'];

/** Each top-level folder, with the other folders that it may import. */
const MAY_IMPORT = {
  navigation: ['screens', 'hooks', 'components', ...BELOW_HOOKS],
  // Of navigation, screens get only the types of the routes: see ROUTE_TYPES_ONLY.
  screens: ['navigation', 'hooks', 'components', ...BELOW_HOOKS],
  hooks: BELOW_HOOKS,
  components: ['theme', 'data'],
  store: ['api', 'device', 'data'],
  api: ['data'],
  device: ['data'],
  theme: ['data'],
  data: [],
  functions: ['data'],
};
const NEVER_SHIPPED = ['dev', 'test'];
const FOLDERS = [...Object.keys(MAY_IMPORT), ...NEVER_SHIPPED];
const ENTRIES = ['App.tsx', 'index.ts'];
const APP = [...ENTRIES, ...['navigation', ...MAY_IMPORT.navigation].map((name) => `${name}/**`)];
const TESTS = ['test/**', '**/__tests__/**'];

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: folder,
    from: [...ENTRIES, ...FOLDERS.filter((other) => other !== folder && !allowed.includes(other))],
    message: `${folder}/ may import ${allowed.join(', ') || 'no other folder'}.`,
  })),
  { target: ENTRIES, from: ['functions', ...NEVER_SHIPPED] },
];

const NO_FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only api/ talks to Firebase.' };
const NO_SERVER_SDK = {
  regex: '^firebase-(admin|functions)(/|$)',
  message: 'The server SDKs belong in functions/.',
};
const NO_ICON_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import icons singly, as lucide-react-native/icons/plane: the barrel adds 2.3 MB.',
};
const NO_REACT = {
  regex: '^@?(react|expo)([-/]|$)',
  message: 'This code runs on the server, so it can use nothing from React or Expo.',
};
const ROUTE_TYPES_ONLY = [
  { regex: '^[@.]+/(.*/)?navigation/routes$', allowTypeImports: true },
  { regex: '^[@.]+/(.*/)?navigation($|/(?!routes$))' },
].map((rule) => ({ ...rule, message: 'Screens import only types from navigation/routes.' }));
const APP_BANS = [NO_SERVER_SDK, NO_ICON_BARREL];

/** TypeScript and browsers accept these built-ins, but they are undefined on a device. */
const UNSUPPORTED_BY_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const banImports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(['out', 'dist', '.expo', 'ios', 'android', 'functions/lib']),
  expo,
  {
    // These rules parse every imported module a second time, to check what TypeScript checks.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'react-native/no-inline-styles': 'error',
    },
  },
  { files: APP, ignores: TESTS, rules: { 'import/no-nodejs-modules': 'error' } },
  {
    files: APP,
    ignores: [...TESTS, 'api/settings.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only api/settings.ts reads settings.' },
        ...UNSUPPORTED_BY_HERMES,
      ],
    },
  },
  banImports(APP, [...APP_BANS, NO_FIREBASE]),
  banImports(['api/**'], APP_BANS),
  banImports(['screens/**'], [...APP_BANS, NO_FIREBASE, ...ROUTE_TYPES_ONLY]),
  banImports(['data/**'], [...APP_BANS, NO_FIREBASE, NO_REACT]),
  banImports(['functions/**'], [NO_FIREBASE, NO_REACT]),
  {
    files: TESTS,
    rules: {
      // Factories of jest.mock must use require, and Playwright's fixtures call a `use` of its own.
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
