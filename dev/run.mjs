// Runs a TypeScript file, first installing the packages if they are absent or stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

const packagesIn = (lock) => (existsSync(lock) ? JSON.parse(readFileSync(lock)).packages : {});

const installed = packagesIn('node_modules/.package-lock.json');
const stale = Object.entries(packagesIn('package-lock.json')).some(
  ([folder, { version, optional }]) =>
    folder && !optional && installed[folder]?.version !== version,
);

if (stale) {
  console.error('Installing the packages, which takes a minute or two…');
  // `npm ci` would empty node_modules under a stack that is still running.
  const install = existsSync('node_modules') ? ['install', '--no-save'] : ['ci'];
  execFileSync(
    'npm',
    [...install, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'],
    {
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
}

const [file] = process.argv.splice(2, 1);
await import('tsx');
await import(pathToFileURL(file).href);
