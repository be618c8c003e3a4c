const { transformIgnorePatterns, transform } = require('jest-expo/jest-preset');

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

module.exports = {
  // A cold transform or a function's first call can take many seconds on a busy machine.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject('unit', ['data', 'store', 'api', 'functions/src', 'dev']),
      setupFiles: ['<rootDir>/test/setup/storage.ts'],
    },
    {
      ...project(
        'components',
        ['components', 'screens', 'hooks', 'theme', 'navigation', 'device'],
        '**/*.test.{ts,tsx}',
      ),
      preset: 'jest-expo',
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ),
      setupFiles: ['<rootDir>/test/setup/storage.ts', '<rootDir>/test/setup/nativeModules.ts'],
    },
    ...['rules', 'functions'].map((name) => ({
      ...nodeProject(name, [`test/${name}`]),
      setupFiles: ['<rootDir>/test/setup/emulators.ts'],
    })),
    nodeProject('release', ['test/release']),
  ],
};
