import { itemEdit, tripEdit } from '@/test/support/edits';
import { pureTrip } from '@/test/support/pureTrip';
import { inEitherOrder } from '@/test/support/rivals';
import { june } from '@/test/support/samples';

let trip, itemId;
beforeEach(() => {
  trip = pureTrip();
  itemId = trip.addItem(raceOn(6));
});

const raceOn = (date) => ({
  meetAt: june(date, '14:00'),
  startAt: june(date, '15:00'),
  endAt: june(date, '17:00'),
});
const edit = (changes) => ['item.edit', itemEdit(trip.records, itemId, changes)];
const item = () => trip.records.item[itemId];

inEitherOrder((contest, first) => {
  test.each([
    [7, { startAt: june(6, '16:00') }],
    [5, { endAt: june(6, '18:00') }],
  ])('a move to %i June loses whole to a later change of one time', (date, retimed) => {
    const told = contest(trip, edit(raceOn(date)), edit(retimed));
    expect(item()).toMatchObject({ ...raceOn(6), ...retimed });
    expect(told).toEqual([{ to: 'Mira', lost: raceOn(date) }]);
  });

  test('a change of one time loses to a later move, and the rest of that edit stands', () => {
    const retimed = { startAt: june(6, '16:00') };
    const told = contest(trip, edit({ ...retimed, notes: 'Gate B' }), edit(raceOn(7)));
    expect(item()).toMatchObject({ ...raceOn(7), notes: 'Gate B' });
    expect(told).toMatchObject([{ to: 'Mira', lost: retimed }]);
  });

  test('a new start and a new end on the same day both stand', () => {
    const [startAt, endAt] = [june(6, '16:00'), june(6, '18:00')];
    expect(contest(trip, edit({ startAt }), edit({ endAt }))).toEqual([]);
    expect(item()).toMatchObject({ startAt, endAt });
  });

  test('a conflict over a check-in leaves the check-out alone', () => {
    itemId = trip.addItem({ type: 'hotel', startAt: june(4, '15:00'), endAt: june(7, '10:00') });
    contest(trip, edit({ startAt: june(3, '15:00') }), edit({ startAt: june(4, '16:00') }));
    expect(item()).toMatchObject({ startAt: june(4, '16:00'), endAt: june(7, '10:00') });
  });

  test('a time typed after the time was called unknown is shown', () => {
    itemId = trip.addItem();
    const unknown = { timing: 'unknown', startAt: june(6, '23:59') };
    contest(trip, edit(unknown), edit({ startAt: june(6, '16:00') }));
    expect(item().startAt).toBe(june(6, '16:00'));
    expect(item().timing).not.toBe('unknown');
  });

  test('a time typed for the old dates does not undo a later move of the whole plan', () => {
    const postponed = tripEdit(trip.records, { startDate: '2027-06-04', endDate: '2027-06-08' });
    const retimed = { startAt: june(6, '16:00') };
    const told = contest(trip, edit(retimed), ['trip.edit', postponed]);
    expect(item().endAt).toBe(june(7, '17:00'));
    expect([item().startAt, told]).toEqual(
      first === 'earlier'
        ? [june(7, '16:00'), []]
        : [june(7, '15:00'), [{ to: 'Mira', lost: { ...raceOn(6), ...retimed } }]],
    );
  });
});
