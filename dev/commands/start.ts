import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { toString as drawQrCode } from 'qrcode';

import { Problem } from '../process/problem';
import { runCommand, untilStopped } from '../process/shutdown';
import { sampleLogins } from '../samples';
import { startDevStack } from '../stack/devStack';
import { stackFor } from '../stack/layout';

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  const address = process.env.AWAYSIDE_HOST || found?.address;
  if (!address) throw new Problem('Join the same network as the phone, or set AWAYSIDE_HOST.');
  return address;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { fresh: { type: 'boolean' }, phone: { type: 'boolean' } },
  });
  const stack = stackFor('start');
  const lanHost = values.phone ? addressOnLocalNetwork() : undefined;
  await startDevStack(stack, { fresh: values.fresh, lanHost });

  console.log(`
Awayside is running.

  App       ${stack.url('app')}
  Dev desk  ${stack.url('desk')}

Sign in with any address, or as one of these. The code arrives on the dev desk.

${sampleLogins.map(({ name, email, about }) => `  ${email}\n    ${name}: ${about}`).join('\n')}

The first page can take a minute to build. Ctrl-C stops everything and keeps the data.`);

  if (lanHost) {
    const link = `exp://${lanHost}:${stack.ports.metro}`;
    console.log(`\n${await drawQrCode(link, { type: 'terminal', small: true })}`);
    console.log(`Scan this, or open ${link} in Expo Go.`);
    console.log('Anyone on this network can read and change the local data meanwhile.');
  }
  await untilStopped();
});
