import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MINUTE } from '@/data/time/instant';
import { STAY_LOCAL } from '@/dev/process/programs';
import { fromRoot } from '@/dev/process/root';
import { serverBundle, SHIPPED_ENTRY } from '@/functions/build';
import * as sourceExports from '@/functions/src';

import { readBundle } from './builds';
import { devTracesIn, NO_TRACES } from './devTraces';

// Outside the checkout, so Node cannot resolve an undeclared dependency from its node_modules.
const packageDirectory = mkdtempSync(path.join(tmpdir(), 'awayside-functions-'));
const outputDirectory = path.join(packageDirectory, 'lib');

/** Loads the package as `firebase deploy` does, and returns its deployment manifest. */
function discoverFunctions() {
  const manifestPath = path.join(packageDirectory, 'manifest.json');
  execFileSync(path.join(packageDirectory, 'node_modules/.bin/firebase-functions'), {
    cwd: packageDirectory,
    env: { ...STAY_LOCAL, PATH: process.env.PATH, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath },
  });
  return JSON.parse(readFileSync(manifestPath, 'utf8'));
}

describe('the functions package, installed outside the checkout', () => {
  let manifest;

  beforeAll(async () => {
    copyFileSync(fromRoot('functions/package.json'), path.join(packageDirectory, 'package.json'));
    await build(serverBundle({ index: SHIPPED_ENTRY }, outputDirectory));
    execFileSync('npm', ['install', '--prefer-offline', '--no-audit', '--loglevel=error'], {
      cwd: packageDirectory,
    });
    manifest = discoverFunctions();
  }, 10 * MINUTE);

  afterAll(() => rmSync(packageDirectory, { recursive: true }));

  it('exposes every function that the source exports', () => {
    expect(Object.keys(manifest.endpoints).sort()).toEqual(Object.keys(sourceExports).sort());
  });

  it('allocates 1 GiB to every function', () => {
    const memorySizes = Object.values(manifest.endpoints).map(
      (endpoint) => endpoint.availableMemoryMb,
    );

    expect(new Set(memorySizes)).toEqual(new Set([1024]));
  });

  it('declares only settings that functions/.env.example documents', () => {
    const envExample = readFileSync(fromRoot('functions/.env.example'), 'utf8');
    const documentedNames = envExample.match(/^[A-Z_]+(?==)|(?<=secrets:set )[A-Z_]+/gm);

    expect(manifest.params.map(({ name }) => name).sort()).toEqual(documentedNames.sort());
  });

  it('contains nothing from dev/', () => {
    expect(devTracesIn(readBundle(outputDirectory))).toEqual(NO_TRACES);
  });
});
