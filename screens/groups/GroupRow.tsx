import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Words } from '@/components/ui/Words';
import { listed } from '@/data/text/join';
import { space, themedStyles } from '@/theme';

type Props = {
  name: string;
  capacity: number | null;
  people: string[];
  namesAll?: boolean;
  onPress: () => void;
};

export function GroupRow({ name, capacity, people, namesAll, onPress }: Props): ReactElement {
  const styles = useStyles();
  const shown =
    namesAll || people.length <= 3 ? people : [...people.slice(0, 2), `${people.length - 2} more`];
  return (
    <View style={[styles.row, capacity !== null && styles.withLine]}>
      <ListRow
        title={name}
        detail={listed(shown) || 'Nobody yet'}
        aria-expanded={namesAll}
        status={
          <Words variant="strong">
            {capacity === null ? people.length : `${people.length} / ${capacity}`}
          </Words>
        }
        hairline={false}
        onPress={onPress}
      />
      {capacity !== null && (
        <ProgressLine label={`Places taken in ${name}`} value={people.length} total={capacity} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  withLine: { paddingBottom: space.md },
}));
