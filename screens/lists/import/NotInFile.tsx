import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { Callout } from '@/components/ui/Callout';
import { listedNamesOf } from '@/data/lists/importing/matching';
import { rosterOf } from '@/data/people/access';
import { membersAmong } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { countOf } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { RemoveSheet } from '../../people/leaving/RemoveSheet';

export function NotInFile({ absent }: { absent: Member[] }): ReactElement {
  const { records } = useTrip();
  const sheets = useSheets<'choose' | 'confirm'>();
  const [chosen, setChosen] = useState<Member[]>([]);

  function choose(): void {
    setChosen([]);
    sheets.open('choose');
  }

  return (
    <View style={styles.betweenRows}>
      <Callout
        title={`${countOf(absent.length, 'person is', 'people are')} ${absent.every(({ id }) => id in listedNamesOf(records)) ? 'no longer' : 'not'} in the file`}
        detail="They stay on the trip unless you remove them"
        onPress={choose}
      />
      <PeoplePickerSheet
        {...sheets.props('choose')}
        eyebrow="Not in the file"
        title="Tick anyone to remove"
        roster={rosterOf(records)}
        people={absent}
        value={[]}
        onChange={(_audience, ids) => setChosen(membersAmong(records, ids))}
        onGone={() => chosen.length > 0 && sheets.open('confirm')}
      />
      <RemoveSheet {...sheets.props('confirm')} members={chosen} staysOnScreen />
    </View>
  );
}

const styles = StyleSheet.create({ betweenRows: { paddingTop: space.md } });
