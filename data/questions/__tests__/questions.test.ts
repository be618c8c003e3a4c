import { clientsTrip } from '@/test/support/clientsTrip';

import { groupKey } from '../../frame/keys';
import { answersOwedBy, answerTotals, askingsOf, overdueAnswers, storedAnswer } from '../questions';

let trip, mira, tom, leo, id;

beforeEach(() => {
  trip = clientsTrip();
  [mira, tom] = [trip.join('Mira'), trip.join('Tom')];
  leo = trip.addToParty(mira, 'Leo', true);
  ({ id } = trip.ask({ audience: [mira.key, tom.key, leo.key] }));
});

const owedBy = (person) =>
  answersOwedBy(trip.records, trip.records.member[person.id]).map(({ member }) => member.name);

test('a lead owes the party’s answers, which reach only them and the admins', () => {
  expect(owedBy(mira)).toEqual(['Mira', 'Leo']);
  trip.answer(mira, id, leo, 'S');
  expect([owedBy(mira), owedBy(trip.owner)]).toEqual([['Mira'], []]);
  expect(storedAnswer(trip.records, id, leo.id).readers).toEqual(['admins', leo.key, mira.key]);
});

test('an admin can answer for anyone who is asked, and a traveller for nobody else', () => {
  expect(trip.answer(tom, id, leo, 'S').refusal).toBe('You cannot answer for them');
  expect(trip.answer(tom, id, tom, 'XXS').field).toBe('value');
  expect(trip.answer(trip.owner, id, trip.owner, 'S').refusal).toBe(
    'Niamh is no longer asked that',
  );
  trip.answer(trip.owner, id, tom, 'L');
  trip.answer(mira, id, mira, 'L');

  const question = trip.records.question[id];
  expect(
    answerTotals(question, askingsOf(trip.records, question)).map(({ total }) => total),
  ).toEqual([0, 0, 2]);
});

test('the later of two answers stands, and the other’s author is told', () => {
  trip.answer(tom, id, tom, 'L');
  trip.answer(trip.owner, id, tom, 'M', { madeAt: trip.now - 1 });
  expect(Object.values(trip.records.questionAnswer)).toMatchObject([{ value: 'L' }]);
  expect(Object.values(trip.records.notice)).toMatchObject([
    { memberId: trip.owner.id, lost: { value: 'M' } },
  ]);
});

test('someone whose choice is taken away is asked again', () => {
  trip.answer(tom, id, tom, 'L');
  trip.send('question.edit', { id, from: {}, to: { choices: 'S\nM' } });
  expect(owedBy(tom)).toEqual(['Tom']);
  expect(trip.ask({ choices: 'S\n S \n' }).field).toBe('choices');
});

test('a reminder goes to those who owe, and to a child’s adult', () => {
  [mira, tom].forEach((person) => trip.answer(person, id, person, 'M'));
  expect(trip.send('question.remind', { id }, { facts: [mira.uid, tom.uid] }).alerts).toMatchObject(
    [{ memberIds: [mira.id] }],
  );
});

test('answers are overdue from midnight in the trip’s zone', () => {
  expect(overdueAnswers(trip.records, Date.parse('2027-05-20T21:59Z'))).toHaveLength(0);
  expect(overdueAnswers(trip.records, Date.parse('2027-05-20T22:00Z'))).toHaveLength(3);
});

test('a merge leaves one answer, and deleting the question leaves none', () => {
  const [row, everyone] = [trip.add('Thomas'), trip.ask().id];
  trip.answer(tom, everyone, tom, 'L');
  trip.answer(trip.owner, everyone, row, 'S');
  trip.send('member.merge', { memberId: row.id, otherId: tom.id });
  expect(Object.values(trip.records.questionAnswer)).toMatchObject([
    { memberId: tom.id, value: 'L' },
  ]);
  trip.send('question.delete', { id: everyone });
  expect(trip.records.questionAnswer).toEqual({});
});

test('an edit that adds a deleted group to the audience is refused', () => {
  const { id: groupId } = trip.addGroup('Coach A', [tom]);
  trip.send('group.delete', { id: groupId });
  const { audience } = trip.records.question[id];
  const result = trip.send('question.edit', {
    id,
    from: { audience },
    to: { audience: [groupKey(groupId)] },
  });
  expect(result).toEqual({
    refusal: 'A group or package that you chose has been deleted. Choose its people again.',
    field: 'audience',
  });
});
