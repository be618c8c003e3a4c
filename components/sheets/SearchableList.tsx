import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { searchBy } from '@/data/text/search';
import { space } from '@/theme';

import { SearchField } from '../fields/SearchField';
import { NothingYet } from '../ui/NothingYet';

type Props<T> = {
  entries: readonly T[];
  keyOf: (entry: T) => string;
  textOf: (entry: T) => string;
  renderRow: (entry: T) => ReactElement;
  /** A line between the search box and the rows. */
  renderSummary?: (matches: T[], query: string) => ReactNode;
};

/** The body of a full-height sheet: a search box over a virtualised list. */
export function SearchableList<T>({
  entries,
  keyOf,
  textOf,
  renderRow,
  renderSummary,
}: Props<T>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchBy([...entries], query, textOf), [entries, query, textOf]);
  return (
    <>
      <View style={[styles.gutters, styles.head]}>
        <SearchField value={query} onChange={setQuery} />
        {renderSummary?.(matches, query)}
      </View>
      <FlatList
        data={matches}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutters}
        ListEmptyComponent={
          query ? (
            <NothingYet
              icon={SearchX}
              title="No matches"
              detail="Check the spelling, or try fewer words."
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  head: { gap: space.md },
});
