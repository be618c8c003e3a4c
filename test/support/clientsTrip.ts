import { uniq } from 'es-toolkit';

import { registerLineOf } from '@/data/clients/register';
import { listRecords } from '@/data/frame/records';

import { hospitalityTrip } from './hospitalityTrip';

/** A `hospitalityTrip` with the gestures of the guests, parties and questions screens. */
export function clientsTrip() {
  const trip = hospitalityTrip();
  const { send } = trip;
  const lineOf = ({ id }) => registerLineOf(trip.records, id);
  const place = (lead, person, isChild = false) =>
    send('party.place', { leadId: lead.id, memberId: person.id, name: '', isChild });

  return Object.assign(trip, {
    lineOf,
    place,
    makeCorporate: () =>
      send('booking.edit', {
        from: {},
        to: { clientType: 'corporate', organisation: 'Northgate' },
      }),
    setPrivacy: (privacy) => send('booking.setPrivacy', { privacy }),
    affiliate: ({ id }, to) => send('affiliation.edit', { id, from: {}, to }),
    host: (host, ...people) =>
      send('host.assign', { moves: people.map(({ id }) => ({ memberId: id, hostId: host.id })) }),
    setTerms: (terms) => send('register.setTerms', { prices: {}, ...terms }),
    approve: (guest, value = lineOf(guest).value) =>
      send('register.approve', {
        memberId: guest.id,
        value,
        approver: 'Compliance',
        reason: 'Renewal talks',
      }),
    addToParty(lead, name, isChild, details) {
      const person = trip.add(name, details);
      place(lead, person, isChild);
      return person;
    },
    ask: (question) =>
      send('question.ask', {
        text: 'Shirt size?',
        form: 'choice',
        choices: 'S\nM\nL',
        audience: ['all'],
        dueOn: '2027-05-20',
        ...question,
      }),
    answer: (sender, questionId, { id }, value, options) =>
      trip.run(
        sender,
        'question.answer',
        { id: questionId, memberId: id, was: '', value },
        options,
      ),
    /** The kinds of record about one person that reach another's phone. */
    heldOf: ({ id }, reader) =>
      uniq(
        listRecords(trip.getSyncedRecords(reader))
          .filter((record) => record.id === id || record.memberId === id)
          .map(({ kind }) => kind),
      ).sort(),
  });
}
