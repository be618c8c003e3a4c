import { SECOND } from '@/data/time/instant';
import { inviteOf } from '@/data/trips/trip';
import { createRunner } from '@/functions/src/runner/runner';
import { createTrip, joinTrip } from '@/store/tripRequests';

import { memoryLedger } from './memoryLedger';
import { MONACO, newId, PLANNING_TIME, profileNamed, userNamed } from './samples';
import { testPhone } from './testPhone';

/** Gives each test a server in memory, phones to run against it, and a clock that it moves. */
export function setUpWorld() {
  const phones = [];

  const world = {
    ledger: undefined,
    runner: undefined,

    /** A second is enough for all that no fault holds up. */
    pass: (milliseconds = SECOND) => jest.advanceTimersByTimeAsync(milliseconds),

    /** A signed-in phone. The same name again gives that person a second device. */
    async phoneOf(name) {
      const user = userNamed(name);
      world.ledger.profiles.set(user.uid, profileNamed(name));
      const phone = testPhone(world, user);
      phones.push(phone);
      await world.pass();
      return phone;
    },

    /** Makes a trip through the phones themselves, and gives its id. */
    async tripOf(owner, { coadmins = [], travellers = [], ...fields } = {}) {
      const tripId = await owner.dispatch(createTrip({ ...MONACO, ...fields }, newId()));
      const { code } = inviteOf(owner.shown(tripId));
      for (const phone of [...coadmins, ...travellers]) {
        await phone.dispatch(joinTrip(code, newId()));
      }
      for (const memberId of coadmins.map((phone) => phone.memberId(tripId))) {
        await owner.ask(tripId, 'member.setRole', { memberId, role: 'coadmin' });
      }
      await world.pass();
      return tripId;
    },

    /** Niamh's trip with one item, the race. Mira is a co-admin and Tom a traveller. */
    async party() {
      const niamh = await world.phoneOf('Niamh');
      const mira = await world.phoneOf('Mira');
      const tom = await world.phoneOf('Tom');
      const trip = await world.tripOf(niamh, { coadmins: [mira], travellers: [tom] });
      const race = await niamh.addItem(trip);
      await world.pass();
      return { niamh, mira, tom, trip, race };
    },

    /** Starts afresh, for a test that needs many worlds. */
    reset() {
      phones.splice(0).forEach((phone) => phone.kill());
      jest.useFakeTimers({ now: PLANNING_TIME });
      world.ledger = memoryLedger();
      world.runner = createRunner(world.ledger, () => Date.now());
    },
  };

  beforeEach(() => world.reset());

  afterEach(() => {
    phones.splice(0).forEach((phone) => phone.kill());
    jest.useRealTimers();
  });

  return world;
}
