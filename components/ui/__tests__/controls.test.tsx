import { fireEvent, render, screen, within } from '@testing-library/react-native';
import Phone from 'lucide-react-native/icons/phone';
import { AccessibilityInfo } from 'react-native';

import { brand } from '@/theme';

import { ActionButton } from '../ActionButton';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Monogram } from '../Monogram';
import { Panel } from '../Panel';
import { SegmentBar } from '../SegmentBar';
import { Toast } from '../Toast';
import { Words } from '../Words';

test('words take their colour from the nearest surface', () => {
  render(
    <Panel variant="navy">
      <Words>Rome</Words>
      <ActionButton label="Join" onPress={jest.fn()} />
    </Panel>,
  );
  expect(screen.getByText('Rome')).toHaveStyle({ color: brand.white });
  expect(screen.getByText('Join')).toHaveStyle({ color: brand.navy });
});

test('a busy button keeps its name and ignores presses', () => {
  const onPress = jest.fn();
  render(<ActionButton label="Save" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a trailing button sits outside the row's own", () => {
  const call = <IconButton icon={Phone} label="Call" onPress={jest.fn()} />;
  render(
    <ListRow title="Felix" alert="No room" detail="Coach B" trailing={call} onPress={jest.fn()} />,
  );
  const row = within(screen.getByRole('button', { name: /Felix/ }));
  expect(row.getByText('No room · Coach B')).toBeOnTheScreen();
  expect(row.queryByLabelText('Call')).toBeNull();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('a segment says its count and gives its value', () => {
  const onChange = jest.fn();
  const segments = [
    { value: 'people', label: 'People', count: 0 },
    { value: 'updates', label: 'Updates', count: 3 },
  ];
  render(<SegmentBar segments={segments} value="people" onChange={onChange} />);
  expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Updates, 3 new' }));
  expect(onChange).toHaveBeenCalledWith('updates');
});

test.each([
  ['Chiara Russo', 'CR'],
  [' émile de la Ørsted ', 'ÉØ'],
  ['Pelé 🏆', 'P'],
])('the monogram of "%s" is %s', (name, initials) => {
  render(<Monogram name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a toast is announced and offers its action', () => {
  const undo = jest.fn();
  render(<Toast message="Item deleted" action={{ label: 'Undo', onPress: undo }} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Item deleted');
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledWith();
});
