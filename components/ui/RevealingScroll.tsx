import { noop } from 'es-toolkit';
import { createContext, type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

/** Asks the page to bring a view into sight. */
export const RevealContext = createContext<(view: View) => void>(noop);

/** Long enough for every field that failed together to have been measured. */
const GATHERING_MS = 50;

type Props = Pick<ScrollViewProps, 'children' | 'bounces'> & {
  onScrolled?: (isScrolled: boolean) => void;
};

/** A scrolling body. Of the views that ask together to be revealed, it shows the first. */
export function RevealingScroll({ children, bounces, onScrolled }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inSight = useRef({ top: 0, height: 0 });
  const asked = useRef<{ top: number; bottom: number }[]>([]);

  const reveal = useCallback((view: View): void => {
    function showFirst(): void {
      const [first] = asked.current.splice(0).sort((a, b) => a.top - b.top);
      const { top, height } = inSight.current;
      if (!first || (first.top >= top && first.bottom <= top + height)) return;
      scroll.current?.scrollTo({
        y: first.top < top ? first.top - space.md : first.bottom - height + space.md,
      });
    }
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      asked.current.push({ top, bottom: top + height });
      setTimeout(showFirst, GATHERING_MS);
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      // Lets a hardware keyboard scroll a page that has no controls.
      focusable
      bounces={bounces}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.grow}
      onLayout={({ nativeEvent }) => (inSight.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        inSight.current.top = nativeEvent.contentOffset.y;
        onScrolled?.(nativeEvent.contentOffset.y > 0);
      }}
    >
      <View ref={content} collapsable={false} style={styles.grow}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
