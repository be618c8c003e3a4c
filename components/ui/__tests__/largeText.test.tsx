import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ActionButton } from '../ActionButton';
import { ListRow } from '../ListRow';
import { SegmentBar } from '../SegmentBar';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } }));

test('a row reserves most of its width for its words', () => {
  const trailing = <ActionButton label="Give package" onPress={jest.fn()} />;
  render(<ListRow title="Sanjay Urquhart" trailing={trailing} onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Sanjay Urquhart' })).toHaveStyle({ minWidth: '66%' });
});

test('segments wrap instead of scrolling out of view', () => {
  const segments = [{ value: 'map', label: 'Map' }];
  render(<SegmentBar segments={segments} value="map" onChange={jest.fn()} />);
  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' });
});
