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
  const { transformIgnorePatterns, transform } = require(`${preset}/jest-preset`);
  return {
    ...project(displayName, directories, '**/*.test.{ts,tsx}'),
    preset,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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
