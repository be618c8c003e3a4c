import { run } from '../process/programs';
import { runCommand } from '../process/shutdown';
import { stackFor } from '../stack/layout';
import { withAnyStack } from '../stack/testStack';
import { CHECKS } from './checks';

runCommand(async () => {
  await withAnyStack(stackFor('test'), { web: false }, () =>
    run([...CHECKS.server, ...process.argv.slice(2)]),
  );
});
