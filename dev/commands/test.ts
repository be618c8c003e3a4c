import { SECOND } from '@/data/time/instant';

import { requireChromium, requireJava } from '../process/prerequisites';
import { Problem } from '../process/problem';
import { run } from '../process/programs';
import { runCommand, throwIfQuitting } from '../process/shutdown';
import { stackFor, withStack } from '../stack';
import { type CheckName, CHECKS } from './checks';

const failed: CheckName[] = [];

/** A failure does not stop the run, so that one run shows all that is wrong. */
async function check(...names: CheckName[]): Promise<void> {
  for (const name of names) {
    throwIfQuitting();
    console.log(`\n▶ ${name}`);
    const started = Date.now();
    await run(CHECKS[name]).catch(() => failed.push(name));
    const seconds = Math.round((Date.now() - started) / SECOND);
    console.log(`${failed.includes(name) ? '✗' : '✓'} ${name} (${seconds} s)`);
  }
}

runCommand(async () => {
  requireJava();
  requireChromium();

  await check('lint', 'formatting', 'types', 'unused', 'unusedInRelease', 'unit');
  await withStack(stackFor('test'), { web: true }, () => check('server', 'journeys'));
  await check('release');

  if (failed.length > 0) throw new Problem(`\nFailed: ${failed.join(', ')}.`);
  console.log('\nEvery check passed.');
});
