import { sumBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { LongList } from '@/components/ui/LongList';
import { Words } from '@/components/ui/Words';
import type { ListTable } from '@/data/lists/tables/table';
import { space, themedStyles } from '@/theme';

const LETTER = 7.6;
const CAPITAL = 8.4;
const WIDEST = 190;

/** The table just as it is sent. It scrolls sideways, and its headings stay in view. */
export function TableGrid({ table: { columns, lines } }: { table: ListTable }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const widths = useMemo(
    () =>
      columns.map(({ heading }, index) => {
        const longest = Math.max(
          heading.length * CAPITAL,
          ...lines.map(({ cells }) => String(cells[index]).length * LETTER),
        );
        return {
          width: Math.min(longest + space.sm, index === 0 ? WIDEST * 0.7 : WIDEST) * fontScale,
        };
      }),
    [columns, lines, fontScale],
  );
  const whole = { width: sumBy(widths, ({ width }) => width + space.md) + 2 * space.gutter };

  return (
    <ScrollView horizontal contentContainerStyle={styles.grow}>
      <View role="table" style={[styles.grow, whole]}>
        <View role="row" style={[styles.row, styles.head]}>
          {columns.map(({ heading }, index) => (
            <Words
              key={heading}
              role="columnheader"
              variant="tag"
              tone="quiet"
              style={widths[index]}
            >
              {heading}
            </Words>
          ))}
        </View>
        <LongList
          role="rowgroup"
          rows={[...lines.entries()]}
          keyOf={([index]) => String(index)}
          renderRow={([, { cells }]) => (
            <View
              // VoiceOver and TalkBack have no table roles, so the label pairs each cell with its heading.
              accessible
              role="row"
              aria-label={columns
                .map(({ heading }, index) => `${heading}: ${cells[index]}`)
                .join(', ')}
              style={[styles.row, styles.line]}
            >
              {columns.map(({ heading }, index) => (
                <Words
                  key={heading}
                  role="cell"
                  variant={index === 0 ? 'label' : 'quiet'}
                  tone="text"
                  style={widths[index]}
                >
                  {cells[index]}
                </Words>
              ))}
            </View>
          )}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 10 },
  // It lies over the gap that a long list leaves above its first row.
  head: {
    zIndex: 1,
    marginTop: space.md,
    marginBottom: -space.md,
    paddingHorizontal: space.gutter,
    backgroundColor: palette.well,
  },
  line: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
}));
