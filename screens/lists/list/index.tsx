import { compact } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { type Segment, SegmentBar } from '@/components/ui/SegmentBar';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import { changesSinceSent, tripLists } from '@/data/lists/tables/lists';
import type { TripList } from '@/data/lists/tables/table';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { formatMomentFrom } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../../shared/DeadEnd';
import { PlainPage } from '../../shared/PlainPage';
import { ChangeList } from './ChangeList';
import { SendSheet } from './SendSheet';
import { TableGrid } from './TableGrid';

type Tab = 'changes' | 'list' | 'totals';

export function ListScreen({ route }: ScreenProps<'List'>): ReactElement {
  const list = tripLists(useTrip().records).find(({ id }) => id === route.params.listId);
  return list ? (
    <ListPage list={list} />
  ) : (
    <DeadEnd title="Nobody is on this list" detail="It will be ready to send once someone is." />
  );
}

function ListPage({ list }: { list: TripList }): ReactElement {
  const [{ trip, records }, now] = [useTrip(), useNow()];
  const [table, changes, sent] = [
    list.table(),
    changesSinceSent(records, list),
    records.sentList[list.id],
  ];
  const sheets = useSheets<'whole' | 'changes'>();
  const [chosen, setChosen] = useState<Tab>('changes');
  const isStale = changes.length > 0;
  const tab = chosen === 'changes' && !isStale ? 'list' : chosen;
  const segments = compact<Segment<Tab> | false>([
    isStale && { value: 'changes', label: 'Changes' },
    { value: 'list', label: 'Whole list' },
    table.totals.length > 0 && { value: 'totals', label: 'Totals' },
  ]);

  return (
    <PlainPage
      eyebrow={dotted(`For ${list.reader}`, list.subject?.name)}
      title={list.title}
      detail={dotted(
        countOf(list.size, 'row'),
        sent ? `Sent ${formatMomentFrom(now, sent.sentAt, trip.timeZone)}` : 'Not sent yet',
        sent && !isStale && 'No changes since',
      )}
      scroll={false}
      pinned={
        segments.length > 1 && <SegmentBar segments={segments} value={tab} onChange={setChosen} />
      }
      footer={
        <>
          {list.gap ? (
            <Words variant="label" tone="alarm" centred>
              {list.gap}
            </Words>
          ) : null}
          <SideBySide>
            {isStale && (
              <ActionButton
                variant="outline"
                label="Send whole list"
                onPress={() => sheets.open('whole')}
              />
            )}
            <ActionButton
              icon={Share}
              label={isStale ? 'Send changes' : 'Send list'}
              onPress={() => sheets.open(isStale ? 'changes' : 'whole')}
            />
          </SideBySide>
        </>
      }
    >
      {tab === 'changes' && <ChangeList table={table} changes={changes} />}
      {tab === 'list' && <TableGrid table={table} />}
      {tab === 'totals' && (
        <LongList
          rows={table.totals}
          keyOf={({ label }) => label}
          renderRow={({ label, value }) => (
            <ListRow title={label} status={<Words variant="strong">{value}</Words>} />
          )}
        />
      )}
      <SendSheet {...sheets.props('whole')} list={list} />
      <SendSheet {...sheets.props('changes')} list={list} changes={changes} />
    </PlainPage>
  );
}
