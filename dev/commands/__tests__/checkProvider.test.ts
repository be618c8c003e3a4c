import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { STAY_LOCAL } from '../../process/programs';

const tempDirectory = mkdtempSync(path.join(tmpdir(), 'check-provider-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function runCheck(providerType, moduleSource, ...args) {
  const modulePath = path.join(tempDirectory, 'provider.mjs');
  writeFileSync(modulePath, moduleSource);
  return runCheckOnPath(providerType, modulePath, ...args);
}

function runCheckOnPath(providerType, modulePath, ...args) {
  return spawnSync(
    'npm',
    ['run', '-s', 'check-provider', '--', providerType, modulePath, ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, ...STAY_LOCAL },
    },
  );
}

const createSourceModule = (response) =>
  `export const source = { lookUp: async () => (${JSON.stringify(response)}) };`;

const createPushModule = (overrides = '') => `
  const userIdsByToken = new Map();
  export const sender = {
    async register({ token }, userId) { userIdsByToken.set(token, userId); },
    async unregister({ token }, userId) {
      if (userIdsByToken.get(token) === userId) userIdsByToken.delete(token);
    },
    async forget(userId) {
      for (const token of userIdsByToken.keys()) await this.unregister({ token }, userId);
    },
    async filterRegisteredUsers(userIds) {
      return userIds.filter((userId) => [...userIdsByToken.values()].includes(userId));
    },
    async send() {},
    ${overrides}
  };`;

const ADVICE = { summary: 'Take care.', source: 'Ministry', updatedAt: '2027-03-01T09:00:00Z' };
const FLIGHT = { flightIata: 'BA548', date: '2027-03-05', status: 'scheduled', depIata: 'LHR' };
const FLIGHT_ARGS = [FLIGHT.flightIata, FLIGHT.date];

test.each([
  ['push', createPushModule(), []],
  ['flights', createSourceModule([FLIGHT]), FLIGHT_ARGS],
  ['advice', createSourceModule(ADVICE), ['IT']],
  ['mail', 'export const sender = { async send() {} };', ['ops@example.com']],
])('accepts a valid %s provider', (providerType, moduleSource, args) => {
  expect(runCheck(providerType, moduleSource, ...args)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(`passed the ${providerType} check`),
  });
});

function expectFailure(result, expectedMessage) {
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
}

test('reports a mistyped path', () => {
  expectFailure(runCheckOnPath('advice', 'functions/providers/typo.mjs', 'IT'), 'No such file');
});

test('reports a missing export', () => {
  expectFailure(runCheck('advice', createPushModule(), 'IT'), 'has no export named "source"');
});

test('reports a missing method', () => {
  expectFailure(runCheck('push', createPushModule('send: null')), 'missing these methods: send');
});

test('reports a push provider that keeps the devices of a deleted user', () => {
  expectFailure(runCheck('push', createPushModule('async forget() {}')), 'forget must remove');
});

test('reports the invalid field of a response', () => {
  const moduleSource = createSourceModule([{ ...FLIGHT, schedDep: '2027-03-05 08:00' }]);

  expectFailure(runCheck('flights', moduleSource, ...FLIGHT_ARGS), 'at [0].schedDep');
});

test('prints the usage for an unknown provider type', () => {
  expectFailure(runCheck('weather', ''), 'Usage');
});
