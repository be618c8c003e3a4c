import { act } from '@testing-library/react-native';

import { renderTripScreen } from '@/test/support/renderTripScreen';
import { june, RACE } from '@/test/support/samples';
import { setUpWorld } from '@/test/support/world';

import { useItemForm } from '../item-editor/useItemForm';

jest.mock('../../shared/useGoBack', () => ({ useGoBack: () => jest.fn() }));

const world = setUpWorld();
const navigation = { popTo: jest.fn() };
const ONE_DAY_LATER = { startDate: '2027-06-04', endDate: '2027-06-08' };

let organiser, coadmin, tripId, raceId, editor;

beforeEach(async () => {
  ({ niamh: organiser, mira: coadmin, trip: tripId, race: raceId } = await world.party());
});

function openEditor(params) {
  function Editor({ route }) {
    editor = useItemForm({ navigation, route });
    return null;
  }
  renderTripScreen(organiser, tripId, Editor, params);
}

const runAndSync = (action) =>
  act(async () => {
    await action();
    await world.pass();
  });

const setField = (name, value) => runAndSync(() => editor.form.field(name).onChange(value));
const setStartTime = (time) => setField('startAt', { ...editor.form.values.startAt, time });
const editTripAsCoadmin = (changes, itemFate) =>
  runAndSync(() => coadmin.editTrip(tripId, changes, itemFate));
const saveItem = () => runAndSync(() => editor.form.submit());
const findItem = (title) =>
  Object.values(coadmin.shown(tripId).item).find((item) => item.title === title);

describe('when the trip moves while the editor is open', () => {
  test('an edited time moves with it', async () => {
    openEditor({ itemId: raceId });
    await setStartTime('16:00');
    await editTripAsCoadmin(ONE_DAY_LATER);
    await saveItem();
    expect(findItem('Race').startAt).toBe(june(7, '16:00'));
  });

  test('the preview of a fixture’s change uses the new date', async () => {
    const lunch = { title: 'Lunch', type: 'meal', startAt: june(6, '12:00'), fixtureId: raceId };
    await organiser.addItem(tripId, lunch);
    openEditor({ itemId: raceId });
    await setStartTime('16:00');
    await editTripAsCoadmin(ONE_DAY_LATER);
    expect(editor.knockOn.edit.to).toEqual({ startAt: june(7, '16:00') });
  });

  describe('a new item', () => {
    beforeEach(async () => {
      openEditor({ day: '2027-06-05' });
      await setField('title', 'Dinner');
      await setStartTime('20:00');
      await editTripAsCoadmin(ONE_DAY_LATER);
    });

    test('is checked for clashes on the new date', () => {
      expect(editor.foreseen.startAt).toBe(june(6, '20:00'));
    });

    test('is saved on the new date', async () => {
      await saveItem();
      expect(findItem('Dinner').startAt).toBe(june(6, '20:00'));
    });

    test('opens the itinerary on the new date', async () => {
      await saveItem();
      expect(navigation.popTo).toHaveBeenLastCalledWith(
        'TripHome',
        expect.objectContaining({ day: '2027-06-06' }),
      );
    });
  });
});

test('a time zone change while the editor is open leaves an unedited time as it is', async () => {
  openEditor({ itemId: raceId });
  await setField('notes', 'Gate B');
  await editTripAsCoadmin({ timeZone: 'Europe/London' }, 'keep');
  await saveItem();
  expect(findItem('Race')).toMatchObject({ notes: 'Gate B', startAt: RACE.startAt });
});
