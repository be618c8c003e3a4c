import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { DayField } from '../../fields/DayField';
import { Sheet } from '../../sheets/Sheet';
import { ActionButton } from '../ActionButton';
import { SideBySide } from '../SideBySide';

jest.useFakeTimers();

const Icon = () => <View testID="icon" />;

test.each([
  [320, 0],
  [390, 1],
])('a button in a column of a %i-point window renders %i icons', (width, expectedCount) => {
  Dimensions.set({ window: { width, height: 700, scale: 2, fontScale: 1 } });
  render(
    <SideBySide>
      <ActionButton label="Trip report" onPress={jest.fn()} />
      <ActionButton icon={Icon} label="Send register" onPress={jest.fn()} />
    </SideBySide>,
  );
  expect(screen.queryAllByTestId('icon', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

test.each([
  { width: 390, bounds: {}, expected: 'Wed 20 Jan 2027' },
  { width: 375, bounds: {}, expected: '20 Jan 2027' },
  { width: 375, bounds: { earliest: '2027-01-19', latest: '2027-01-22' }, expected: 'Wed 20 Jan' },
] as const)(
  'a day field in a column of a $width-point window shows $expected',
  ({ width, bounds, expected }) => {
    Dimensions.set({ window: { width, height: 700, scale: 2, fontScale: 1 } });
    render(
      <SideBySide>
        <DayField label="Start date" value="2027-01-20" onChange={jest.fn()} {...bounds} />
        <DayField label="End date" value="" onChange={jest.fn()} />
      </SideBySide>,
    );
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a button in a sheet does not inherit the layout of the column that renders the sheet', () => {
  Dimensions.set({ window: { width: 390, height: 700, scale: 2, fontScale: 1 } });
  render(
    <SideBySide>
      <Sheet visible title="Chase the missing" onClose={jest.fn()}>
        <ActionButton label="Try again" onPress={jest.fn()} />
      </Sheet>
    </SideBySide>,
  );
  expect(screen.getByRole('button', { name: 'Try again' })).not.toHaveStyle({ flexGrow: 1 });
});
