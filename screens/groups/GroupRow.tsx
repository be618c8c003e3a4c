import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Words } from '@/components/ui/Words';
import { listed, listedBriefly } from '@/data/text/join';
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
  return (
    <View style={[styles.row, capacity !== null && styles.withLine]}>
      <ListRow
        title={name}
        detail={(namesAll ? listed : listedBriefly)(people) || 'Nobody yet'}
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
