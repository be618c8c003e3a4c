import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { noop } from 'es-toolkit';
import { createContext, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

type Props<Row> = Pick<
  FlashListProps<Row>,
  'role' | 'scrollEnabled' | 'onScroll' | 'onEndReached' | 'overrideProps'
> & {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  /** Rows of one type share their views as they scroll by. */
  typeOf?: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactElement;
  /** What stands above the rows, and scrolls away with them. */
  header?: ReactNode;
  footer?: ReactElement;
  empty?: ReactElement;
  ref?: Ref<FlashListRef<Row>>;
};

// Left on, a row added at the top would arrive out of sight.
const SHOW_NEW_ROWS = { disabled: true };

// A browser would count as a drag the scroll that a shrinking list makes by itself.
const DISMISSING = Platform.OS === 'web' ? 'none' : 'on-drag';

// The default on phones, in points. A browser's default is twice this.
const DRAW_DISTANCE = 250;

/** Lets a component in `header` set the minimum height of the list's content, in points. */
export const MinContentHeightContext = createContext<(height: number) => void>(noop);

/** A page's body that draws only the rows in view, so 500 cost what 50 do. */
export function LongList<Row>({
  rows,
  keyOf,
  typeOf,
  renderRow,
  header,
  footer,
  empty,
  ...list
}: Props<Row>): ReactElement {
  const [minContentHeight, setMinContentHeight] = useState<number>();
  return (
    <FlashList
      {...list}
      focusable
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={
        <View style={styles.header}>
          <MinContentHeightContext value={setMinContentHeight}>{header}</MinContentHeightContext>
          <View />
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardDismissMode={DISMISSING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  // Its empty last child puts a gap under the header only when there is something in it.
  header: { gap: space.md, paddingTop: space.md },
});
