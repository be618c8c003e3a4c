import { readFileSync } from 'node:fs';

import { SECOND } from '@/data/time/instant';

import { requireChromium, requireJava } from '../process/prerequisites';
import { Problem } from '../process/problem';
import { run } from '../process/programs';
import { runCommand, throwIfQuitting } from '../process/shutdown';
import { stackFor, withStack } from '../stack';
import { buildWebApp } from '../stack/releaseApp';
import { type CheckName, CHECKS } from './checks';

const STATIC_CHECKS: CheckName[] = [
  'types',
  'lint',
  'formatting',
  'unused',
  'unusedInRelease',
  'importCycles',
];

/** The JVM's optimizing compiler would use half of the Firestore emulator's CPU time. */
const JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const stack = stackFor('test');
const failedChecks: CheckName[] = [];

/** Prints the output only when the check exits, so that concurrent checks do not interleave. */
async function runCheck(name: CheckName): Promise<void> {
  const logPath = stack.file('checks', `${name}.log`);
  const startTime = Date.now();
  console.log(`▶ ${name}, logging to ${logPath}`);
  await run(CHECKS[name], { log: logPath }).catch(() => failedChecks.push(name));
  throwIfQuitting();

  const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND);
  const statusIcon = failedChecks.includes(name) ? '✗' : '✓';
  console.log(`${readFileSync(logPath, 'utf8')}${statusIcon} ${name} (${elapsedSeconds} s)`);
}

/** Continues after a failed check, so that one run reports every failure. */
async function runChecks(names: CheckName[]): Promise<void> {
  for (const name of names) await runCheck(name);
}

runCommand(async () => {
  requireJava();
  requireChromium();

  const unitRun = runCheck('unit');
  await withStack(stack, { web: false, javaOptions: JAVA_OPTIONS }, async () => {
    const webBuild = buildWebApp(stack);
    // `release` reuses the modules that the web build leaves in Metro's cache.
    const backgroundRun = webBuild.then(() => runChecks(['release', ...STATIC_CHECKS]));
    // The Firestore SDK logs an error after 10 s with no response, so at most one other check
    // shares the CPU with the journeys.
    const journeysRun = Promise.all([webBuild, unitRun, runCheck('server')]).then(() =>
      runChecks(['largeJourneys', 'journeys']),
    );
    // `withStack` stops every child process when it returns, so it must await both sequences.
    await Promise.all([backgroundRun, journeysRun]);
  });

  if (failedChecks.length > 0) throw new Problem(`\nFailed: ${failedChecks.join(', ')}.`);
  console.log('\nEvery check passed.');
});
