import { runCommand, untilStopped } from '../process/shutdown';
import { stackFor, withStack } from '../stack';

runCommand(async () => {
  const stack = stackFor('test');
  await withStack(stack, { web: false }, () => {
    console.log(`The test stack is up, with its desk at ${stack.url('desk')}.`);
    console.log('`npm run test:e2e` and `npm run test:server` use it until Ctrl-C stops it.');
    return untilStopped();
  });
});
