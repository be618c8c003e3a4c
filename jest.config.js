/** Packages that reach React Native as ES modules, besides those that jest-expo knows. */
const ES_MODULES = [
  '@?firebase',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'supercluster',
];

/** Library code that contains no Flow types, so it does not need the preset's Babel. */
const PRECOMPILED_PATHS = [
  '@react-navigation',
  'react-native-(gesture-handler|paper|paper-dates|reanimated|screens|svg|worklets)/lib',
];

const AUTOMATIC_JSX = { react: { runtime: 'automatic' } };

const SWC_WITH_JSX = ['@swc/jest', { jsc: { transform: AUTOMATIC_JSX } }];

const SWC_WITH_FLOW = [
  '@swc/jest',
  {
    jsc: {
      parser: { syntax: 'flow', jsx: true, enums: true, components: true },
      // In Flow, a class field with no initializer only declares a type.
      transform: { ...AUTOMATIC_JSX, useDefineForClassFields: false },
    },
  },
];

/** Each test file reloads every module, so a module is loaded only when it is first used. */
const SWC_WITH_LAZY_IMPORTS = ['@swc/jest', { module: { lazy: true } }];

const project = (displayName, folders, testMatch) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/${folder}/${testMatch}`),
  modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // A global variable lookup is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
});

const nodeProject = (displayName, folders) => ({
  ...project(displayName, folders, '**/*.test.ts'),
  testEnvironment: 'node',
  transform: { '\\.ts$': SWC_WITH_LAZY_IMPORTS },
  setupFilesAfterEnv: ['<rootDir>/test/setup/stackTraces.ts'],
});

function createNativeProject(displayName, directories, preset) {
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    ...project(displayName, directories, '**/*.test.{ts,tsx}'),
    preset,
    // The preset's Babel is several times slower, so it gets only the packages that need it.
    transform: {
      '^(?!.*/node_modules/).*\\.tsx?$': SWC_WITH_JSX,
      [`/node_modules/(${[...ES_MODULES, ...PRECOMPILED_PATHS].join('|')})[^/]*/.*\\.[cm]?js$`]:
        SWC_WITH_JSX,
      '/node_modules/(react-native|@react-native/[^/]+)/.*\\.js$': SWC_WITH_FLOW,
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    setupFiles: ['<rootDir>/test/setup/storage.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/stackTraces.ts',
      '<rootDir>/test/setup/hermesGlobals.ts',
    ],
  };
}

module.exports = {
  // A cold transform or a function's first call can take many seconds on a busy machine.
  testTimeout: 60_000,
  // Jest retains each test file's modules, and garbage collection slows as the heap grows.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...nodeProject('unit', ['data', 'store', 'api', 'functions/src', 'dev']),
      setupFiles: ['<rootDir>/test/setup/storage.ts'],
    },
    createNativeProject(
      'components',
      ['components', 'screens', 'hooks', 'theme', 'navigation', 'device', 'test/native'],
      'jest-expo/ios',
    ),
    createNativeProject('android', ['test/native'], 'jest-expo/android'),
    ...['rules', 'functions'].map((name) => ({
      ...nodeProject(name, [`test/${name}`]),
      setupFiles: ['<rootDir>/test/setup/emulators.ts'],
    })),
    nodeProject('release', ['test/release']),
  ],
};
