import { admit } from '@/data/frame/admit';
import { catchUp, emptyCopy } from '@/data/frame/copy';
import { opens } from '@/data/frame/keys';
import { getDocumentName } from '@/data/frame/paths';
import { applyChanges } from '@/data/frame/records';
import { isRefusal } from '@/data/frame/refusal';
import { accessBetween, diffRecords } from '@/data/frame/settle';
import { keysOf } from '@/data/people/access';
import { noDetails } from '@/data/people/details';
import { inviteOf } from '@/data/trips/trip';

import { itemEdit, tripEdit } from './edits';
import { MONACO, newId, PLANNING_TIME, profileNamed, RACE, userNamed } from './samples';

export const personNamed = (name) => ({ ...userNamed(name), ...profileNamed(name) });

const asMember = (person, id) => ({ ...person, id, key: `member:${id}` });

/** A trip owned by Niamh, on which each command is one commit, with no server and no waiting. */
export function pureTrip(fields = {}) {
  let copy = emptyCopy;
  const stored = new Map();

  /** Gives the refusal, or else the operation's id with what its commit would write. */
  function decide(sender, name, input, { facts, madeAt = trip.now } = {}) {
    const [id, seq] = [newId(), copy.cursor + 1];
    const admitted = admit(copy.records, { id, name, input, madeAt }, sender);
    if (isRefusal(admitted)) return admitted;
    const decision = admitted.decide({ now: trip.now, seq, facts });
    if (isRefusal(decision)) return decision;

    const decided = applyChanges(copy.records, decision);
    const { documents, deleted } = diffRecords(copy.records, decided, {
      seq,
      operationId: id,
    });
    const access = accessBetween(copy.records, decided);
    copy = catchUp(copy, documents);
    for (const document of documents) stored.set(getDocumentName(document), document);
    for (const ref of deleted) stored.delete(getDocumentName(ref));
    return {
      id,
      documents,
      access,
      alerts: decision.alerts ?? [],
      deliveries: decision.deliveries,
    };
  }

  const trip = {
    now: PLANNING_TIME,
    get records() {
      return copy.records;
    },
    /** The records collection: records, redacted copies and drops. */
    get documents() {
      return [...stored.values()];
    },
    /** As sent by that person's phone. */
    run: ({ uid }, ...order) => decide({ uid, isServer: false }, ...order),
    /** On the server's authority, for a person if one is given. */
    issue: (person, ...order) => decide({ uid: person?.uid, isServer: true }, ...order),

    tryCode: (person, code = inviteOf(copy.records).code) =>
      trip.issue(person, 'member.join', { code }, { facts: person }),

    join(name, role = 'traveller') {
      const { id } = trip.tryCode(personNamed(name));
      trip.run(trip.owner, 'member.setRole', { memberId: id, role });
      return asMember(personNamed(name), id);
    },

    /** Someone who has no account. */
    add(name, details) {
      const { id } = trip.run(trip.owner, 'member.add', {
        people: [{ ...noDetails, name, ...details }],
      });
      return asMember({ name, ...details }, id);
    },
    /** For someone who was added and has not joined. */
    decline: ({ id }) => trip.run(trip.owner, 'member.setRsvp', { memberId: id, rsvp: 'declined' }),
    remove: (...people) =>
      trip.run(trip.owner, 'member.remove', { memberIds: people.map(({ id }) => id) }),

    addItem: (item) => trip.run(trip.owner, 'item.add', { ...RACE, ...item }).id,
    editItem: (itemId, changes) =>
      trip.run(trip.owner, 'item.edit', itemEdit(copy.records, itemId, changes)),
    editTrip: (changes, items) =>
      trip.run(trip.owner, 'trip.edit', tripEdit(copy.records, changes, items)),

    /** Those of the records or documents that the rules would let a member read. */
    readableBy: ({ id }, stamped) =>
      Object.values(stamped).filter(({ readers }) =>
        opens(keysOf(copy.records.member[id], copy.records), readers),
      ),
    /** The records that `member` has after a full sync. */
    getSyncedRecords: (member) =>
      catchUp(emptyCopy, trip.readableBy(member, trip.documents)).records,
  };

  const owner = personNamed('Niamh');
  const facts = [owner, 'ABC234'];
  const { id } = trip.run(owner, 'trip.create', { ...MONACO, ...fields }, { facts });
  return Object.assign(trip, { owner: asMember(owner, id) });
}
