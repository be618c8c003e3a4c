import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * Gives each test fresh `Services` for running server code in this process, with a clock that
 * stands still until moved and a record of what was sent. Each has an empty project of its own on
 * the emulators, so no trigger fires.
 */
export function setUpServer() {
  const server = {
    services: undefined,
    mails: [],
    pushes: [],
    time: 0,
    pass: (milliseconds) => (server.time += milliseconds),
  };
  let app;

  beforeEach(() => {
    if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('These tests need the emulators');
    const projectId = `demo-${randomUUID().slice(0, 13)}`;
    app = initializeApp({ projectId }, projectId);
    Object.assign(server, { mails: [], pushes: [], time: Date.UTC(2027, 2, 5, 9) });
    server.services = {
      db: getFirestore(app),
      auth: getAuth(app),
      now: () => server.time,
      advice: async () => undefined,
      signInSecret: () => 'a secret for tests',
      mail: async () => ({ send: async (mail) => void server.mails.push(mail) }),
      push: async () => ({
        filterRegisteredUsers: async (userIds) => userIds,
        send: async (userIds, title, body, urgent) =>
          void server.pushes.push({ userIds, title, body, urgent }),
      }),
    };
  });

  afterEach(async () => {
    await getFirestore(app).terminate();
    await deleteApp(app);
  });

  return server;
}
