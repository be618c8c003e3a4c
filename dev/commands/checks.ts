import type { Command } from '../process/programs';

const jest = (...projects: string[]): Command => [
  'jest',
  '--selectProjects',
  ...projects,
  // Also ends the list of projects, so that a file's name can follow.
  '--no-watchman',
];

/** The parts of `npm test`. `server` and `journeys` need a stack. */
export const CHECKS = {
  lint: ['eslint', '--max-warnings=0'],
  formatting: ['prettier', '--check', '.'],
  types: ['tsc'],
  unused: ['knip'],
  // Reports shipped code that only tests or dev tools import.
  unusedInRelease: ['knip', '--production'],
  importCycles: ['knip', '--cycles'],
  unit: jest('unit', 'components', 'android'),
  server: [...jest('rules', 'functions'), '--runInBand'],
  journeys: ['playwright', 'test', '--project=e2e', '--retries=0'],
  release: [...jest('release'), '--runInBand'],
} satisfies Record<string, Command>;

export type CheckName = keyof typeof CHECKS;
