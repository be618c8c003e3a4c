import { randomUUID } from 'node:crypto';

import { queueCommand } from '@/store/outbox/queueCommand';
import { startPhone } from '@/store/startPhone';
import { createPhone } from '@/store/store';
import { askServer } from '@/store/tripRequests';
import { selectRecords } from '@/store/tripView';

import { itemEdit, tripEdit } from './edits';
import { lineTo } from './line';
import { memoryBackend } from './memoryBackend';
import { memoryDisk } from './memoryDisk';
import { newId, RACE } from './samples';

/** The real store, started on a disk and a line of its own. */
export function testPhone(server, user) {
  const line = lineTo(server.ledger);
  let stop;

  function launch() {
    const running = createPhone({
      backend: phone.backend,
      storage: phone.disk.open(),
      push: phone.push,
      setReminders: async (reminders) => void (phone.reminders = reminders),
      eraseCachedFiles: async () => void (phone.cachedFiles = []),
      now: () => Date.now() + phone.clockError,
      randomUuid: randomUUID,
      watchNetwork: line.watchNetwork,
    });
    phone.store = running.store;
    stop = startPhone(running);
  }

  const phone = {
    uid: user.uid,
    email: user.email,
    line,
    disk: memoryDisk(),
    backend: memoryBackend(server, line, user),
    /** How many milliseconds its clock is ahead of the server's. */
    clockError: 0,
    reminders: [],
    push: { address: async () => undefined, silence: async () => undefined },

    get state() {
      return phone.store.getState();
    },
    dispatch: (action) => phone.store.dispatch(action),

    /** Gives the app no time to save. */
    kill() {
      phone.disk.cutOffAfter(0);
      stop();
    },
    restart(faults = {}) {
      phone.kill();
      line.set(faults);
      launch();
    },

    shown: (tripId) => selectRecords(phone.state, tripId),
    memberId: (tripId) => phone.state.trips[tripId].access.memberId,
    ask: (tripId, name, input) => phone.dispatch(askServer(tripId, { name, input }, newId())),
    queue: (tripId, name, input) => phone.dispatch(queueCommand(tripId, { name, input })),

    /** Gives the new item's id. */
    async addItem(tripId, fields) {
      const before = phone.shown(tripId).item;
      await phone.queue(tripId, 'item.add', { ...RACE, ...fields });
      return Object.keys(phone.shown(tripId).item).findLast((id) => !before[id]);
    },
    editItem: (tripId, itemId, changes) =>
      phone.queue(tripId, 'item.edit', itemEdit(phone.shown(tripId), itemId, changes)),
    editTrip: (tripId, changes, items) =>
      phone.queue(tripId, 'trip.edit', tripEdit(phone.shown(tripId), changes, items)),
  };

  launch();
  return phone;
}
