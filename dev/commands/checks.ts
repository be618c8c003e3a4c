import type { Command } from '../process/programs';

const jest = (...projects: string[]): Command => [
  'jest',
  '--selectProjects',
  ...projects,
  // Also ends the list of projects, so that a file's name can follow.
  '--no-watchman',
];

export const ALL_JOURNEYS: Command = ['playwright', 'test', '--project=e2e', '--retries=0'];

/** The parts of `npm test`. `server` and the journeys need a stack. */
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
  journeys: [...ALL_JOURNEYS, '--grep-invert=@large'],
  // A commit on a large trip blocks the emulator for seconds, so these run one at a time.
  largeJourneys: [...ALL_JOURNEYS, '--grep=@large', '--workers=1', '--output=out/large-journeys'],
  release: [...jest('release'), '--runInBand'],
} satisfies Record<string, Command>;

export type CheckName = keyof typeof CHECKS;
