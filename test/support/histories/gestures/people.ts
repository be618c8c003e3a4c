import { pick, range } from 'es-toolkit';

import { affiliationOf } from '@/data/clients/hosts';
import { clientTypes, privacies } from '@/data/clients/records';
import { registerLineOf } from '@/data/clients/register';
import { admitsChoices } from '@/data/joining/records';
import { imprintOf } from '@/data/lists/sent/imprint';
import { tripLists } from '@/data/lists/tables/lists';
import { detailsOf } from '@/data/people/person';

import { NAMES } from '../dice';

const hasJoined = ({ rsvp }) => rsvp === 'joined';
const hasNotJoined = ({ rsvp }) => rsvp !== 'joined';
const pair = ({ id }) => ({ memberId: id('member'), otherId: id('member', hasNotJoined) });
const asker = ({ one }) => ({ uids: [one('joinRequest').uid] });

const detailsEdit = ({ records, changing, text }, member, more) => ({
  memberId: member.id,
  ...changing(detailsOf(records, member), { dietary: text(), emergencyName: text(), ...more }),
});

function importedRow({ of, flip, few, id, int, day }, row) {
  const cells = {
    rsvp: 'declined',
    company: 'Halden',
    groups: [`Coach ${of([...'ABC'])}`],
    package: of(['Gold', 'Silver']),
    host: id('member'),
    checkIn: day(),
    flights: [{ number: `BA${int(1, 3)}`, date: '2027-06-03', direction: 'in' }],
  };
  const room = flip() && { hotel: 'Rocher', room: `10${int(1, 4)}` };
  const to = {
    ...pick(
      cells,
      few(() => of(Object.keys(cells))),
    ),
    ...room,
  };
  return { row, memberId: flip() ? id('member') : null, listedAs: of(NAMES), to };
}

export const peopleGestures = {
  'member.add': ({ few, person }) => ({ people: few(person) }),
  'member.edit': (can) =>
    detailsEdit(can, can.one('member', hasNotJoined), pick(can.person(), ['name', 'email'])),
  'member.setRsvp': ({ id, of }) => ({
    memberId: id('member', hasNotJoined),
    rsvp: of(['invited', 'declined']),
  }),
  'member.setRole': ({ id, of }) => ({
    memberId: id('member', hasJoined),
    role: of(['coadmin', 'traveller']),
  }),
  'member.keepApart': pair,
  'member.merge': pair,
  'member.replace': ({ id, flip, person }) => ({
    memberId: id('member'),
    substitute: flip() ? id('member') : person(),
  }),
  'member.remove': ({ id }) => ({ memberIds: [id('member')] }),
  'member.leave': () => ({}),
  'invite.renew': () => ({}),
  'door.set': ({ of }) => ({ admits: of(admitsChoices) }),
  'joinRequest.approve': asker,
  'joinRequest.turnDown': asker,
  'joinRequest.withdraw': () => ({}),
  'location.share': ({ flip }) => ({ isOn: flip() }),

  'party.place': ({ id, flip, of }) => ({
    leadId: id('member'),
    memberId: flip() ? id('member') : null,
    name: of(NAMES),
    isChild: flip(),
  }),
  'party.release': ({ id }) => ({ memberId: id('companion') }),
  'party.editDetails': (can) =>
    detailsEdit(
      can,
      can.one('member', ({ id }) => can.records.companion[id]?.leadId === can.me),
    ),

  'booking.edit': ({ one, changing, of, text }) =>
    changing(one('booking'), { clientType: of(clientTypes), reference: text() }),
  'booking.setPrivacy': ({ of }) => ({ privacy: of(privacies) }),
  'affiliation.edit': ({ records, edit, id, flip }) =>
    edit(affiliationOf(records, id('member')), { isStaff: flip(), isOfficial: flip() }),
  'host.assign': ({ id, of, me }) => ({
    moves: [
      {
        memberId: id('member', ({ role }) => role === 'traveller'),
        hostId: of([me, me, id('member'), null]),
      },
    ],
  }),
  'register.setTerms': ({ id, int }) => ({ limit: 100, prices: { [id('package')]: int(50, 300) } }),
  'register.approve'({ records, id }) {
    const memberId = id('member', (member) => registerLineOf(records, member.id)?.owed);
    return {
      memberId,
      value: registerLineOf(records, memberId).value,
      approver: 'Jo',
      reason: 'Policy',
    };
  },

  'list.import': (can) => ({
    people: range(can.int(1, 3)).map((row) => importedRow(can, row)),
    hotels: [],
    sizes: can.flip()
      ? []
      : [can.of(['room', 'group', 'package'])].map((kind) => ({
          kind,
          id: can.id(kind),
          size: can.int(1, 4),
        })),
    newHosts: can.people(),
    seenIds: Object.keys(can.records.member),
  }),
  'list.markSent'({ records, of }) {
    const { id, table } = of(tripLists(records));
    return { id, ...imprintOf(table(), records) };
  },
};
