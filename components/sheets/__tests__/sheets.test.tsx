import { fireEvent, render, screen } from '@testing-library/react-native';
import { keyBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { Modal, Platform } from 'react-native';

import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';
import { PeoplePickerSheet } from '../PeoplePickerSheet';

jest.useFakeTimers();

const sheet = { visible: true, title: 'Sam Taylor', onClose: jest.fn() };
const act = jest.fn();

afterEach(() => jest.clearAllMocks());

describe('a menu', () => {
  function chooseRemove(): void {
    render(<MenuSheet {...sheet} actions={[{ label: 'Remove', icon: Trash, onPress: act }]} />);
    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  }

  test('on iOS runs its action only once it has gone', () => {
    chooseRemove();
    expect(act).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
    expect(sheet.onClose).toHaveBeenCalledTimes(1);
    expect(act).toHaveBeenCalledTimes(1);
  });

  test('on Android, which reports no dismissal, runs it at once', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    chooseRemove();
    platform.restore();
    expect(act).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [false, 1],
  [true, 0],
])('Back on a confirmation with busy %s closes it %i times', (busy, times) => {
  render(
    <ConfirmSheet
      {...sheet}
      consequence="Frees room 311."
      confirmLabel="Remove"
      busy={busy}
      onConfirm={act}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(sheet.onClose).toHaveBeenCalledTimes(times);
});

describe('the people picker', () => {
  const people = Array.from({ length: 500 }, (_, n) => ({
    id: `m${n}`,
    name: `Guest ${n}`,
    detail: n < 498 ? 'Gold' : 'Platinum',
  }));

  const roster = {
    member: keyBy(people, ({ id }) => id),
    group: { a: { id: 'a', name: 'Coach A' }, b: { id: 'b', name: 'Coach B' } },
    placing: { m7: { groupIds: ['a'] }, m8: { groupIds: ['a'] } },
    package: {},
    holding: {},
  };

  beforeEach(() => {
    const value = ['member:m1', 'member:gone'];
    render(<PeoplePickerSheet {...sheet} {...{ roster, people, value }} onChange={act} />);
  });

  test('keeps a chosen group as a group', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Coach A · 2' }));
    fireEvent.press(screen.getByRole('button', { name: 'Done · 3 people' }));
    expect(act).toHaveBeenCalledWith(expect.arrayContaining(['group:a']), ['m1', 'm7', 'm8']);
  });

  test('omits a group that contains none of the listed people', () => {
    expect(screen.queryByRole('checkbox', { name: /^Coach B/ })).toBeNull();
  });

  test('draws only the first rows of a long list', () => {
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  test('adds all who match a search, and drops anyone no longer listed', () => {
    fireEvent.changeText(screen.getByLabelText('Search'), 'platinum');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Select all 2' }));
    fireEvent.press(screen.getByRole('button', { name: 'Done · 3 people' }));
    expect(act).toHaveBeenCalledWith(expect.any(Array), ['m1', 'm498', 'm499']);
  });

  test('forgets its ticks when closed without Done', () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Select all 500' }));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(act).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Done · 1 person' })).toBeOnTheScreen();
  });
});
