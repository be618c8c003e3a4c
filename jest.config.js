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

const SWC_WITH_JSX = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

const project = (displayName, folders, testMatch) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/${folder}/${testMatch}`),
  modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

const nodeProject = (displayName, folders) => ({
  ...project(displayName, folders, '**/*.test.ts'),
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
});

function createNativeProject(displayName, directories, preset) {
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    ...project(displayName, directories, '**/*.test.{ts,tsx}'),
    preset,
    // The preset's Babel is several times slower, so it gets only the packages that need it.
    transform: {
      '^(?!.*/node_modules/).*\\.tsx?$': SWC_WITH_JSX,
      [`/node_modules/(${ES_MODULES.join('|')})[^/]*/.*\\.[cm]?js$`]: SWC_WITH_JSX,
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    setupFiles: ['<rootDir>/test/setup/storage.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/hermesGlobals.ts'],
  };
}

module.exports = {
  // A cold transform or a function's first call can take many seconds on a busy machine.
  testTimeout: 60_000,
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
