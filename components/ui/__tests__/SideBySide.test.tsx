import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { ActionButton } from '../ActionButton';
import { SideBySide } from '../SideBySide';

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
