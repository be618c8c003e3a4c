import { useFlashListContext } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, useContext, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, View } from 'react-native';

import { space } from '@/theme';

import { MinContentHeightContext } from '../ui/LongList';
import { SearchField } from './SearchField';

type Props = Omit<ComponentProps<typeof SearchField>, 'onFocus' | 'onBlur'>;

/**
 * Scrolls to the top of its LongList when the keyboard opens, which would otherwise cover the
 * results. It must be a direct child of the list's `header`.
 */
export function ListSearchField(props: Props): ReactElement {
  const list = useFlashListContext();
  const setMinContentHeight = useContext(MinContentHeightContext);
  const scrollOffset = useRef(0);
  const isFocused = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!isFocused.current) return;
      list?.getRef()?.scrollToOffset({ offset: scrollOffset.current, animated: true });
    });
    return () => subscription.remove();
  }, [list]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    scrollOffset.current = nativeEvent.layout.y - space.md;
  }

  function handleFocus(): void {
    isFocused.current = true;
    // Keeps `scrollOffset` within the scrollable range when few rows match.
    const listHeight = list?.getRef()?.getWindowSize().height ?? 0;
    setMinContentHeight(scrollOffset.current + listHeight);
  }

  function handleBlur(): void {
    isFocused.current = false;
  }

  return (
    <View onLayout={handleLayout}>
      <SearchField {...props} onFocus={handleFocus} onBlur={handleBlur} />
    </View>
  );
}
