import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK } from '../../stack/layout';
import { createFirestoreProxy } from '..';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const COMMIT_PATH = '/v1/projects/demo/databases/(default)/documents:commit';
const READ_PATH = '/v1/projects/demo/databases/(default)/documents:batchGet';
const TARGET_ID = 1002;
const ADD_TARGET_BODY = new URLSearchParams({
  req0___data__: JSON.stringify({ addTarget: { targetId: TARGET_ID } }),
});

let emulator;
let proxy;
let receivedPaths;

const getUrl = (server) => `http://${LOOPBACK}:${server.address().port}`;

const sendRequest = (path, body) =>
  fetch(`${getUrl(proxy)}${path}`, { method: 'POST', body }).catch(() => undefined);

/** Returns the emulator's response to the request, which is still open. */
async function openRequest(path, body) {
  void sendRequest(path, body);
  const [, response] = await once(emulator, 'request');
  return response;
}

/** Sends a commit and then completes a read, which is never queued, so the proxy has seen both. */
async function sendCommitAndRead() {
  void sendRequest(COMMIT_PATH);
  await sendRequest(READ_PATH);
}

function writeTargetChanges(response, targetChangeTypes) {
  for (const targetChangeType of targetChangeTypes) {
    response.write(JSON.stringify({ targetChange: { targetChangeType, targetIds: [TARGET_ID] } }));
  }
}

beforeEach(async () => {
  receivedPaths = [];
  emulator = createServer((request, response) => {
    receivedPaths.push(request.url);
    if (request.url === READ_PATH) response.end();
  });
  await once(emulator.listen(0, LOOPBACK), 'listening');
  proxy = createFirestoreProxy(getUrl(emulator));
  // An idle connection in fetch's pool would keep Jest from exiting.
  proxy.on('connection', (socket) => socket.unref());
  await once(proxy.listen(0, LOOPBACK), 'listening');
  // Disables the target timeout, so that only the emulator's response can release the queue.
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(new AbortController().signal);
});

afterEach(() => {
  jest.restoreAllMocks();
  proxy.close();
  emulator.close().closeAllConnections();
});

test('holds a commit until the previous commit has finished', async () => {
  const firstResponse = await openRequest(COMMIT_PATH);
  await sendCommitAndRead();
  expect(receivedPaths).toEqual([COMMIT_PATH, READ_PATH]);

  firstResponse.end();
  await once(emulator, 'request');

  expect(receivedPaths).toEqual([COMMIT_PATH, READ_PATH, COMMIT_PATH]);
});

test.each([
  ['current', ['ADD', 'CURRENT']],
  ['refused', ['REMOVE']],
])('holds a commit until a new target is %s', async (_state, targetChangeTypes) => {
  const listenResponse = await openRequest(LISTEN_PATH, ADD_TARGET_BODY);
  await sendCommitAndRead();
  expect(receivedPaths).toEqual([LISTEN_PATH, READ_PATH]);

  writeTargetChanges(listenResponse, targetChangeTypes);
  await once(emulator, 'request');

  expect(receivedPaths).toEqual([LISTEN_PATH, READ_PATH, COMMIT_PATH]);
});
