import { editBetween } from '@/data/frame/edit';
import { MINUTE } from '@/data/time/instant';
import { pureTrip } from '@/test/support/pureTrip';
import { RACE } from '@/test/support/samples';

import { describeNotice } from '../../notices/describe';

let trip, niamh, mira, itemId;
beforeEach(() => {
  trip = pureTrip();
  [niamh, mira, itemId] = [trip.owner, trip.join('Mira', 'coadmin'), trip.addItem()];
});

/** An edit made at that minute, by someone who was looking at `seen`. */
function edit(editor, minute, changes, seen = RACE) {
  const input = { itemId, ...editBetween(seen, { ...seen, ...changes }) };
  return trip.run(editor, 'item.edit', input, { madeAt: trip.now + minute * MINUTE });
}

const item = () => trip.records.item[itemId];
const losses = () => Object.values(trip.records.notice).filter(({ lost }) => lost);

test('edits to different fields both land, and nobody is told', () => {
  edit(niamh, 2, { notes: 'Gate B' });
  edit(mira, 1, { dressCode: 'Jackets' });
  expect(item()).toMatchObject({ notes: 'Gate B', dressCode: 'Jackets' });
  expect(losses()).toEqual([]);
});

test.each(['first', 'second'])('on one field the latest wins, if it arrives %s', (place) => {
  const edits = [
    () => edit(niamh, 2, { notes: 'Gate D' }),
    () => edit(mira, 1, { notes: 'Gate B', dressCode: 'Jackets' }),
  ];
  for (const arrive of place === 'first' ? edits : edits.reverse()) arrive();

  expect(item()).toMatchObject({ notes: 'Gate D', dressCode: 'Jackets' });
  expect(losses()).toMatchObject([{ readers: [mira.key] }]);
  expect(describeNotice(losses()[0], trip.records)).toEqual({
    title: 'Updated by someone else',
    detail: 'Niamh edited Race after you did, so their version stands.',
    typed: [{ label: 'Notes', text: 'Gate B' }],
  });
});

test('an edit on top of one that its editor had seen is no conflict, whatever its time', () => {
  edit(niamh, 2, { notes: 'Gate B' });
  edit(mira, 1, { notes: 'Gate D' }, { notes: 'Gate B' });
  expect([item().notes, losses()]).toEqual(['Gate D', []]);
});

test.each([
  [1, 'Gate D'],
  [0, 'Gate B'],
])('one’s own edit at minute %i does not conflict with that at minute 1', (minute, notes) => {
  edit(mira, 1, { notes: 'Gate B' });
  edit(mira, minute, { notes: 'Gate D' });
  expect([item().notes, losses()]).toEqual([notes, []]);
});

test('two who agree do not conflict, and the later of them beats an edit made between', () => {
  edit(mira, 1, { notes: 'Gate B' });
  edit(niamh, 3, { notes: 'Gate B' });
  expect(losses()).toEqual([]);
  edit(trip.join('Ola', 'coadmin'), 2, { notes: 'Gate D' });
  expect(item().notes).toBe('Gate B');
});

test('additions to a set and removals from it all stand', () => {
  const [tom, ola, zoe] = ['Tom', 'Ola', 'Zoe'].map((name) => trip.join(name).key);
  const seen = { audience: [tom, ola] };
  edit(niamh, 0, seen);
  edit(niamh, 2, { audience: [ola, mira.key] }, seen);
  edit(mira, 1, { audience: [tom, ola, zoe] }, seen);
  expect([item().audience, losses()]).toEqual([[ola, mira.key, zoe], []]);
});

test('two sound edits cannot together make an item end before it starts', () => {
  edit(niamh, 1, { endAt: RACE.startAt + 30 * MINUTE });
  expect(edit(mira, 2, { startAt: RACE.startAt + 60 * MINUTE }).field).toBe('endAt');
});

test('no notice is left for a loser who has been removed', () => {
  edit(mira, 1, { notes: 'Gate B' });
  trip.run(niamh, 'member.remove', { memberIds: [mira.id] });
  edit(niamh, 2, { notes: 'Gate D' });
  expect([item().notes, losses()]).toEqual(['Gate D', []]);
});
