import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { showKeyboard } from '@/test/support/keyboard';
import { space } from '@/theme';

import { LongList } from '../../ui/LongList';
import { ListSearchField } from '../ListSearchField';

/** Set by FlashList's jestSetup. */
const LIST_HEIGHT = 900;
const FIELD_TOP = 240;
const EXPECTED_OFFSET = FIELD_TOP - space.md;

const getField = () => screen.getByLabelText('Search');
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(
    <LongList
      rows={['Amara']}
      keyOf={(name) => name}
      renderRow={() => <View />}
      header={<ListSearchField value="" onChange={jest.fn()} />}
    />,
  );
  fireEvent(getField(), 'layout', { nativeEvent: { layout: { y: FIELD_TOP } } });
  fireEvent(getField(), 'focus');
});

test('scrolls the focused field to the top of the list when the keyboard opens', () => {
  showKeyboard();
  expect(getScrollView().instance.scrollTo.mock.calls).toMatchObject([[{ y: EXPECTED_OFFSET }]]);
});

test('does not scroll when the keyboard opens for another input', () => {
  fireEvent(getField(), 'blur');
  showKeyboard();
  expect(getScrollView().instance.scrollTo).not.toHaveBeenCalled();
});

test('makes the content tall enough for the field to stay at the top', () => {
  const { minHeight } = StyleSheet.flatten(getScrollView().props.contentContainerStyle);
  expect(minHeight).toBe(EXPECTED_OFFSET + LIST_HEIGHT);
});
