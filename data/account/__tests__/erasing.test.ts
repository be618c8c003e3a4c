import { announcing } from '@/dev/samples/plan';
import { pureTrip } from '@/test/support/pureTrip';

const MIRA = { name: 'Mira Holt', email: 'mira@example.com', phoneE164: '+442079460777' };
const NOTES = 'Mira Holt has the key: (020) 7946-0777. Desk: 020 7946 0778';

function erasedAs(role, profile = MIRA) {
  const trip = pureTrip();
  const mira = trip.join('Mira', role);
  trip.addItem({ notes: NOTES });
  trip.run(trip.owner, 'announcement.post', announcing(NOTES, false).input);
  trip.issue(mira, 'account.erase', { uid: mira.uid, ...profile });
  const { item, announcement, member } = trip.records;
  expect(member[mira.id]).toBeUndefined();
  return [Object.values(item)[0].notes, Object.values(announcement)[0].body];
}

test('an organiser’s details leave the plan however they were spelt, but not another’s announcement', () => {
  expect(erasedAs('coadmin')).toEqual([
    '[removed] has the key: [removed]. Desk: 020 7946 0778',
    NOTES,
  ]);
});

test('a traveller’s profile erases nothing that they could not have written', () => {
  expect(erasedAs('traveller')).toEqual([NOTES, NOTES]);
});

test('a name of one word is left wherever it is part of a text', () => {
  expect(erasedAs('coadmin', { ...MIRA, name: 'Desk', phoneE164: '' })).toEqual([NOTES, NOTES]);
});

test('a lead’s phone number is redacted from the answer that they gave for a companion', () => {
  const trip = pureTrip();
  const mira = trip.join('Mira');
  const companion = { leadId: mira.id, memberId: null, name: 'Ewa', isChild: false };
  const { id: memberId } = trip.run(trip.owner, 'party.place', companion);
  const { id } = trip.run(trip.owner, 'question.ask', {
    text: 'Who do we call?',
    form: 'text',
    choices: '',
    audience: ['all'],
    dueOn: '2027-05-20',
  });
  trip.run(mira, 'question.answer', { id, memberId, was: '', value: 'Call 020 7946 0777' });

  trip.issue(mira, 'account.erase', { uid: mira.uid, ...MIRA });
  expect(Object.values(trip.records.questionAnswer)).toMatchObject([{ value: 'Call [removed]' }]);
});
