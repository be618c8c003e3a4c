import { xor } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useMemo } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { ListHeading } from '@/components/ui/ListHeading';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { groupInOrder } from '@/data/lists/groupInOrder';
import type { ComparedList, ComparedRow } from '@/data/lists/importing/plan';
import type { ImportReview } from '@/data/lists/importing/review';
import { dotted, listedBriefly } from '@/data/text/join';
import { opening } from '@/data/text/opening';

import { Consents } from './Consents';
import type { DraftProps } from './draft';
import { NotInFile } from './NotInFile';

type Props = DraftProps & { review: ComparedList & ImportReview; onFix: (row: number) => void };

type Entry = { key: string } & (
  | { type: 'heading'; label: string; note?: string }
  | { type: 'fix'; row: number; name: string; message: string }
  | { type: 'change'; row: number; name: string; lines: string[] }
  | { type: 'removed'; row: number; name: string }
  | { type: 'absent' }
  | { type: 'kept'; names: string[]; why: string }
);

function buildEntries({
  added,
  changed,
  unchanged,
  problems,
  lookalikes,
  absent,
  removedGuests,
}: Props['review']): Entry[] {
  const section = (label: string, entries: Entry[], note?: string): Entry[] =>
    entries.length > 0 ? [{ type: 'heading', key: label, label, note }, ...entries] : [];
  const changes = (rows: ComparedRow[]): Entry[] =>
    rows.map(({ guest: { row, name }, lines }) => ({
      type: 'change',
      key: String(row),
      row,
      name,
      lines,
    }));
  const toFix = [
    ...problems,
    ...lookalikes.map(({ guest, shared }) => ({
      ...guest,
      message: `Same ${shared} as someone here`,
    })),
  ];
  const kept = [...changed, ...added, ...unchanged].flatMap((row) =>
    row.kept.map((why) => ({ why, name: row.guest.name })),
  );
  const note = unchanged.length > 0 ? `${unchanged.length} unchanged` : 'Untick to skip';

  return [
    ...section(
      'To fix',
      toFix.map(({ row, name, message }) => ({
        type: 'fix',
        key: String(row),
        row,
        name,
        message,
      })),
    ),
    ...section('Changed', changes(changed), note),
    ...(absent.length > 0 ? [{ type: 'absent', key: 'absent' } as const] : []),
    ...section('New', changes(added), changed.length > 0 ? undefined : note),
    ...section(
      'No longer on the trip',
      removedGuests.map(({ row, name }) => ({ type: 'removed', key: String(row), row, name })),
    ),
    ...section(
      'Left as it is',
      groupInOrder(kept, ({ why }) => why).map((same) => ({
        type: 'kept',
        key: same[0].why,
        why: same[0].why,
        names: same.map(({ name }) => name),
      })),
    ),
  ];
}

export function ReviewList({ review, draft, onChange, onFix }: Props): ReactElement {
  const { added, changed, unchanged } = review;
  const entries = useMemo(() => buildEntries(review), [review]);
  const toFix = entries.filter(
    (entry) => entry.type === 'fix' && !draft.unticked.includes(entry.row),
  ).length;

  function renderRow(entry: Entry): ReactElement {
    if (entry.type === 'heading') return <ListHeading label={entry.label} note={entry.note} />;
    if (entry.type === 'absent') return <NotInFile absent={review.absent} />;
    if (entry.type === 'kept')
      return <ListRow title={listedBriefly(entry.names)} detail={entry.why} />;
    const { row, name } = entry;
    const person = { leading: <Monogram name={name} />, title: opening(name) || 'No name' };
    if (entry.type === 'removed') {
      return (
        <ListRow
          {...person}
          detail={dotted('Skipped', `row\u00a0${row}`)}
          trailing={
            <ActionButton
              variant="outline"
              compact
              label="Add again"
              spokenLabel={`Add again: ${name}`}
              onPress={() => onChange({ identities: { ...draft.identities, [row]: null } })}
            />
          }
        />
      );
    }
    const isSkipped = draft.unticked.includes(row);

    return entry.type === 'change' ? (
      <CheckRow
        {...person}
        detail={dotted(...entry.lines)}
        checked={!isSkipped}
        onChange={() => onChange({ unticked: xor(draft.unticked, [row]) })}
      />
    ) : (
      <ListRow
        {...person}
        alert={isSkipped ? undefined : entry.message}
        detail={dotted(isSkipped && 'Skipped', `row\u00a0${row}`)}
        trailing={
          <ActionButton
            variant="outline"
            compact
            label="Fix"
            spokenLabel={`Fix row ${row}`}
            onPress={() => onFix(row)}
          />
        }
      />
    );
  }

  return (
    <LongList
      rows={entries}
      keyOf={({ key }) => key}
      typeOf={({ type }) => type}
      renderRow={renderRow}
      header={
        <>
          <TallyRow>
            <TallyTile value={added.length} label="New" />
            <TallyTile value={changed.length} label="Changed" />
            <TallyTile value={toFix} label="To fix" alarm={toFix > 0} />
          </TallyRow>
          {added.length + changed.length + toFix === 0 && (
            <NothingYet
              icon={CircleCheck}
              title="Nothing to change"
              detail={`${unchanged.length} unchanged`}
            />
          )}
          <Consents review={review} draft={draft} onChange={onChange} />
        </>
      }
    />
  );
}
