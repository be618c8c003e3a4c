import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '@/theme';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ProgressLine } from '../ui/ProgressLine';
import { Words } from '../ui/Words';

type Props = Pick<ListRowProps, 'title' | 'detail' | 'aria-expanded' | 'onPress'> & {
  taken: number;
  /** Null when there is no limit. */
  total: number | null;
};

/** A row that shows how much of something has been given out. */
export function QuotaRow({ taken, total, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, total !== null && styles.withLine]}>
      <ListRow
        {...row}
        status={<Words variant="strong">{total === null ? taken : `${taken} / ${total}`}</Words>}
        hairline={false}
      />
      {total !== null && (
        <ProgressLine label={`${row.title}: ${taken} of ${total}`} value={taken} total={total} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  withLine: { paddingBottom: space.md },
}));
