import { deepStrictEqual, ok } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { Device } from '@/data/account/device';
import { flightNumberSchema } from '@/data/flights/number';
import { daySchema } from '@/data/time/day';
import { isCountryCode } from '@/data/trips/countries';
import { fetchGuidance } from '@/functions/src/advice/fetchGuidance';
import { fetchSectors } from '@/functions/src/flights/askSource';
import type { AdviceSource } from '@/functions/src/providers/advice';
import type { FlightSource } from '@/functions/src/providers/flights';
import { loadProvider } from '@/functions/src/providers/loadProvider';
import type { MailSender } from '@/functions/src/providers/mail';
import type { PushSender } from '@/functions/src/providers/push';

/** Resolves to a summary of what was verified, and rejects at the first violation. */
type ContractCheck = (moduleSpecifier: string, args: string[]) => Promise<string>;

async function loadWithMethods<Provider>(
  moduleSpecifier: string,
  exportName: 'sender' | 'source',
  methodNames: (keyof Provider & string)[],
): Promise<Provider> {
  const provider = await loadProvider<Provider>(moduleSpecifier, exportName);
  const missingMethods = methodNames.filter((name) => typeof provider?.[name] !== 'function');
  ok(
    provider && missingMethods.length === 0,
    `"${exportName}" is missing these methods: ${missingMethods.join(', ')}`,
  );
  return provider;
}

const checkAdviceSource: ContractCheck = async (moduleSpecifier, [countryCode = '']) => {
  ok(isCountryCode(countryCode), 'COUNTRY_CODE must be an ISO 3166 code, such as IT');
  const source = await loadWithMethods<AdviceSource>(moduleSpecifier, 'source', ['lookUp']);

  const guidance = await fetchGuidance(source, countryCode);
  return `lookUp returned valid advice:\n${JSON.stringify(guidance, null, 2)}`;
};

const checkFlightSource: ContractCheck = async (moduleSpecifier, [flightArg = '', dateArg]) => {
  const number = flightNumberSchema.parse(flightArg);
  const date = daySchema('DATE must have the format YYYY-MM-DD').parse(dateArg);
  const source = await loadWithMethods<FlightSource>(moduleSpecifier, 'source', ['lookUp']);

  const sectors = await fetchSectors(source, { number, date });
  ok(sectors.length > 0, `lookUp returned no sector with flightIata ${number} and date ${date}`);
  return `lookUp returned valid sectors:\n${JSON.stringify(sectors, null, 2)}`;
};

const checkMailSender: ContractCheck = async (moduleSpecifier, [recipientArg]) => {
  const to = z.email('RECIPIENT must be an e-mail address').parse(recipientArg);
  const sender = await loadWithMethods<MailSender>(moduleSpecifier, 'sender', ['send']);

  await sender.send({ to, subject: 'Awayside provider check', text: 'The mail provider works.' });
  return `send accepted a test message for ${to}.`;
};

/** Uses random user ids and a fake token, so no real device receives a notification. */
const checkPushSender: ContractCheck = async (moduleSpecifier) => {
  const sender = await loadWithMethods<PushSender>(moduleSpecifier, 'sender', [
    'register',
    'unregister',
    'forget',
    'filterRegisteredUsers',
    'send',
  ]);
  const device: Device = { platform: 'android', token: `provider-check-${randomUUID()}` };
  const firstUserId = randomUUID();
  const secondUserId = randomUUID();

  async function assertRegisteredUsers(expectedIds: string[], message: string): Promise<void> {
    const actualIds = await sender.filterRegisteredUsers([firstUserId, secondUserId]);
    deepStrictEqual(actualIds, expectedIds, message);
  }

  await assertRegisteredUsers([], 'filterRegisteredUsers must omit users with no device');

  await sender.register(device, firstUserId);
  await assertRegisteredUsers([firstUserId], 'register must store the device for userId');

  await sender.register(device, secondUserId);
  await assertRegisteredUsers([secondUserId], 'register must move the device to the latest userId');

  await sender.unregister(device, firstUserId);
  await assertRegisteredUsers([secondUserId], "unregister must keep another user's device");

  await sender.unregister(device, secondUserId);
  await assertRegisteredUsers([], 'unregister must remove the device of userId');

  await sender.register(device, firstUserId);
  await sender.forget(firstUserId);
  await assertRegisteredUsers([], 'forget must remove every device of userId');

  await sender.send([firstUserId], 'Awayside', 'Provider check', false, 'settings');
  return 'Device registration works, and send accepts a user with no device.';
};

export const contractChecks = new Map<string, ContractCheck>([
  ['advice', checkAdviceSource],
  ['flights', checkFlightSource],
  ['mail', checkMailSender],
  ['push', checkPushSender],
]);
