import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { StateTag } from '@/components/ui/StateTag';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import type { LineChange } from '@/data/lists/sent/changes';
import type { ListCell, ListTable } from '@/data/lists/tables/table';
import { dotted } from '@/data/text/join';

type Props = { table: ListTable; changes: LineChange[] };

const KINDS = ['Added', 'Changed', 'Dropped'] as const;

export function ChangeList({ table: { columns }, changes }: Props): ReactElement {
  const counts = countBy(changes, ({ change }) => change);
  const gistOf = (cells: ListCell[]): string[] =>
    columns
      .flatMap(({ heading }, index) =>
        index > 0 && cells[index] !== '' ? `${heading}: ${cells[index]}` : [],
      )
      .slice(0, 2);

  return (
    <LongList
      rows={[...changes.entries()]}
      keyOf={([index]) => String(index)}
      header={
        <TallyRow>
          {KINDS.map((kind) => (
            <TallyTile key={kind} value={counts[kind] ?? 0} label={kind} />
          ))}
        </TallyRow>
      }
      renderRow={([, { change, cells, notes }]) => (
        <ListRow
          leading={<Monogram name={String(cells[0])} />}
          title={String(cells[0])}
          detail={notes.join('\n') || dotted(...gistOf(cells))}
          status={<StateTag label={change} />}
        />
      )}
    />
  );
}
