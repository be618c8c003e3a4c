import { catchUp, emptyCopy } from '@/data/frame/copy';
import { bringIn, signUp, stageTrip } from '@/dev/samples/stage';
import { firestoreLedger } from '@/functions/src/runner/firestoreLedger';
import { tripEndpoints } from '@/functions/src/trips/endpoints';
import { MONACO, newId, userNamed } from '@/test/support/samples';

import { callAs } from './call';

export const newcomer = ({ services }, displayName) =>
  signUp(services, { email: userNamed(displayName).email, displayName });

export const documentsIn = async ({ services }, path) =>
  (await services.db.collection(path).get()).docs.map((document) => document.data());

/** The endpoints of a server instance of its own, which has no trip in memory yet. */
export const newInstance = ({ services }) => tripEndpoints({ ...services });

/** Niamh's trip, on the emulator. */
export async function storedTrip(server, fields = {}) {
  const { services } = server;
  const niamh = await newcomer(server, 'Niamh');
  const { tripId, owner } = await stageTrip(services, niamh, { ...MONACO, ...fields });

  return {
    tripId,
    owner,

    /** Calls `runCommands` with one operation, and gives its id and outcome. */
    async send(name, input, { as = owner, id = newId(), to = tripEndpoints(services) } = {}) {
      const operations = [{ id, name, input, madeAt: server.time }];
      const call = { tripId, sentAt: server.time, operations };
      const [outcome] = await callAs(as, to.runCommands, call);
      return { id, ...outcome };
    },

    bringIn: async (...names) =>
      bringIn(services, tripId, await Promise.all(names.map((name) => newcomer(server, name)))),

    /** The stored records of one kind. */
    async all(kind) {
      const documents = await firestoreLedger(services).documentsAfter(tripId, 0);
      return Object.values(catchUp(emptyCopy, documents).records[kind]);
    },

    log: () => documentsIn(server, `trips/${tripId}/log`),
  };
}
