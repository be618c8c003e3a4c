import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_ROWS_WITHOUT_SEARCH, SearchField } from '@/components/fields/SearchField';
import { ActionButton } from '@/components/ui/ActionButton';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { searchBy } from '@/data/text/search';
import type { Headcount, Tally } from '@/data/updates/records';
import { missingIn } from '@/data/updates/roll';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { space, useShortWindow } from '@/theme';

import { type PersonSheet, PersonSheets } from './PersonSheets';
import { RollRow } from './RollRow';
import { TallyBoard } from './TallyBoard';
import { useClues } from './useClues';
import type { HeldRows, RollView } from './useHeldRows';
import { useMarking } from './useMarking';

/** In a shorter window the tally scrolls away with the rows. */
const HEIGHT_TO_PIN_TALLY = 700;

const emptyWords: Record<RollView, ComponentProps<typeof NothingYet>> = {
  missing: { icon: CircleCheck, title: 'Nobody is missing', detail: 'Everyone is accounted for.' },
  here: {
    icon: Hourglass,
    title: 'Nobody here',
    detail: 'People are listed once they answer or are ticked off.',
  },
  everyone: {
    icon: Users,
    title: 'Nobody to count',
    detail: 'Its people have left the trip or the group.',
  },
};

type Props = { headcount: Headcount; held: HeldRows; tally: Tally };

export function RollList({ headcount, held, tally }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = useShortWindow();
  const { view, rows, leftOver, show } = held;
  const [query, setQuery] = useState('');
  const [chosenId, choose] = useState<string>();
  const sheets = useSheets<PersonSheet>();
  const [cluesTo, marking] = [useClues(headcount), useMarking(headcount.id)];
  const isOpen = headcount.closedAt === null;
  const isPinned = height / fontScale >= HEIGHT_TO_PIN_TALLY;
  // A roll call has no answers to tally, so in a short window the segments' counts are enough.
  const showsTally = !(headcount.isRollCall && isShortWindow);
  const chosen = rows.find(({ member }) => member.id === chosenId);

  function openPerson(memberId: string): void {
    if (!isOpen) return navigate('Traveller', { tripId, memberId });
    choose(memberId);
    sheets.open('menu');
  }

  const controls = (
    <>
      {showsTally && <TallyBoard tally={tally} />}
      <SegmentBar
        segments={[
          { value: 'missing', label: `Missing ${missingIn(tally)}` },
          { value: 'here', label: `Here ${tally.here}` },
          { value: 'everyone', label: 'Everyone' },
        ]}
        value={view}
        onChange={show}
      />
      {(rows.length > MAX_ROWS_WITHOUT_SEARCH || query !== '') && (
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField label="Find a name" value={query} onChange={setQuery} />
          </View>
          {view === 'missing' && leftOver > 0 && (
            <ActionButton
              variant="outline"
              compact
              label={`Hide ${leftOver} found`}
              onPress={() => show(view)}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      {isPinned && <View style={styles.pinned}>{controls}</View>}
      <LongList
        key={view}
        rows={searchBy(rows, query, ({ member }) => member.name)}
        keyOf={({ member }) => member.id}
        renderRow={(entry) => (
          <RollRow
            {...entry}
            clues={cluesTo(entry.member)}
            marking={isOpen ? marking : undefined}
            onPress={() => openPerson(entry.member.id)}
          />
        )}
        header={!isPinned && controls}
        empty={
          rows.length > 0 ? (
            <NothingYet title="No such name here" detail="They may be under Everyone." />
          ) : (
            <NothingYet {...emptyWords[view]} />
          )
        }
      />
      {chosen && <PersonSheets {...chosen} headcountId={headcount.id} sheets={sheets} />}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
