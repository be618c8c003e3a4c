import { noop } from 'es-toolkit';

import { DAY, HOUR, MINUTE } from '@/data/time/instant';
import { inviteOf } from '@/data/trips/trip';
import { joinTrip } from '@/store/tripRequests';

import { newId } from '../samples';

export const GOOD_LINE = {
  offline: false,
  losesReplies: false,
  holdsReplies: false,
  holdsListeners: false,
  refusesListeners: false,
};

const fault =
  (name) =>
  ({ phone }) =>
    phone.line.set({ [name]: true });

/** All that happens in a history besides a member's commands. */
export const mishaps = {
  'goes offline': fault('offline'),
  'loses replies': fault('losesReplies'),
  'gets replies late': fault('holdsReplies'),
  'hears changes late': fault('holdsListeners'),
  'has listeners refused': fault('refusesListeners'),
  'gets a good signal': ({ phone }) => phone.line.set(GOOD_LINE),
  restarts: ({ phone }) => phone.restart(),
  async 'is killed while saving'({ phone, dice, world }) {
    phone.disk.cutOffAfter(dice.int(0, 3));
    phone.line.set(GOOD_LINE);
    await world.pass();
    phone.restart({ offline: dice.flip() });
  },
  'runs out of room': ({ phone, dice }) =>
    void (phone.disk.quota = phone.disk.used() + dice.int(0, 3000)),
  'has its saved trip damaged'({ phone, dice }) {
    const name = dice.of([undefined, ...phone.disk.namesWith(dice.of(['/records/', '/trips/']))]);
    if (name) phone.disk.rows.set(name, phone.disk.rows.get(name).slice(0, 20));
    phone.restart();
  },
  'has a wrong clock': ({ phone, dice }) =>
    void (phone.clockError = dice.of([-DAY, -MINUTE, HOUR, 30 * DAY])),
  'meets a cold server': ({ phone, restartInstance }) => restartInstance(phone),
  'waits for the tick'({ dice, world, tripId }) {
    jest.setSystemTime(Date.now() + dice.of([MINUTE, HOUR, 7 * DAY]));
    void world.runner.runTimedWork(tripId);
  },
  'types the code'({ outsider, server }) {
    outsider?.dispatch(joinTrip(inviteOf(server.records).code, newId())).catch(noop);
  },
  'answers an invitation'({ outsider, server, dice, tripId }) {
    const row = Object.values(server.records.contact).find(
      ({ email }) => email === outsider?.email,
    );
    const rsvp = dice.of(['joined', 'declined']);
    if (row) outsider.ask(tripId, 'invitation.answer', { memberId: row.id, rsvp }).catch(noop);
  },
};
