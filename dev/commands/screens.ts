import { takeWhile } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import { basename } from 'node:path';

import { deskClient } from '../desk/client';
import { run } from '../process/programs';
import { fromRoot } from '../process/root';
import { runCommand } from '../process/shutdown';
import { seedSamples } from '../samples';
import { stackFor, stackServices, withStack } from '../stack';

runCommand(async () => {
  const stack = stackFor('screens');
  const args = process.argv.slice(2);
  // Playwright matches the whole path, in which a folder above may have an area's name.
  const areas = takeWhile(args, (arg) => !arg.startsWith('-')).map(
    (area) => `test/screens/${basename(area)}`,
  );
  const filters = [...areas, ...args.slice(areas.length)];

  await withStack(stack, { web: true }, async () => {
    await seedSamples(stackServices(stack), deskClient(stack.url('desk')));
    if (filters.length === 0) await rm(fromRoot('out/screens'), { recursive: true, force: true });
    // One at a time, since every picture is of the same people and trips.
    await run(
      ['playwright', 'test', ...filters, '--project=light', '--project=dark', '--workers=1'],
      {
        env: { AWAYSIDE_PORT: String(stack.ports.app) },
      },
    );
  });
  console.log('The pictures are in out/screens/.');
});
