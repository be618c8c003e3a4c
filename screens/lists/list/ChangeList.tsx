import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { StateTag } from '@/components/ui/StateTag';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { describeLineChange, type LineChange } from '@/data/lists/sent/changes';
import type { ListTable } from '@/data/lists/tables/table';

type Props = { table: ListTable; changes: LineChange[] };

const KINDS = ['Added', 'Changed', 'Dropped'] as const;

export function ChangeList({ table, changes }: Props): ReactElement {
  const counts = countBy(changes, ({ change }) => change);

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
      renderRow={([, line]) => (
        <ListRow
          leading={<Monogram name={String(line.cells[0])} />}
          title={String(line.cells[0])}
          detail={describeLineChange(table, line)}
          status={<StateTag label={line.change} />}
        />
      )}
    />
  );
}
