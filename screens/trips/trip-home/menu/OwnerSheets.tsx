import { type ReactElement, useState } from 'react';

import { DeferredOptionSheet } from '@/components/sheets/DeferredOptionSheet';
import { roleNames } from '@/data/people/members';
import { listOwnerCandidates } from '@/data/people/participants';
import { countOf, countOfPeople } from '@/data/text/plural';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../../../shared/ConfirmCommand';
import type { TripSheets } from './sheets';

export function OwnerSheets({ sheets }: { sheets: TripSheets }): ReactElement {
  const { trip, records } = useTrip();
  const [heirId, setHeirId] = useState('');
  const candidates = listOwnerCandidates(records).map(({ id, name, role }) => ({
    value: id,
    label: name,
    detail: roleNames[role],
  }));
  const heirName = records.member[heirId]?.name ?? 'them';
  const people = countOfPeople(Object.keys(records.member).length);
  const items = countOf(Object.keys(records.item).length, 'item');

  function chooseHeir(memberId: string): void {
    setHeirId(memberId);
    sheets.open('handOver');
  }

  return (
    <>
      <DeferredOptionSheet
        {...sheets.props('chooseHeir')}
        title="Choose the new owner"
        options={candidates}
        onChoose={chooseHeir}
      />
      <ConfirmCommand
        {...sheets.props('handOver')}
        title={`Make ${heirName} the owner?`}
        consequence="You become a co-admin. Only the owner can archive the trip, delete it or give it back to you."
        confirmLabel="Transfer ownership"
        order={{ name: 'trip.handOver', input: { memberId: heirId } }}
      />
      <ConfirmCommand
        {...sheets.props('archive')}
        variant="lime"
        title="Archive this trip?"
        consequence="Everyone can still read it, but nobody can change it or join. Open headcounts close. You can restore it at any time."
        confirmLabel="Archive"
        order={{ name: 'trip.archive', input: {} }}
      />
      <ConfirmCommand
        {...sheets.props('restore')}
        variant="lime"
        title="Restore this trip?"
        consequence="Organisers can change it again, and people can join."
        confirmLabel="Restore"
        order={{ name: 'trip.restore', input: {} }}
      />
      <ConfirmCommand
        {...sheets.props('delete')}
        title={`Delete ${trip.name}?`}
        consequence={`Erases it for ${people}, with its ${items} and everything else in it. This cannot be undone.`}
        confirmLabel="Delete for everyone"
        order={{ name: 'trip.delete', input: {} }}
      />
    </>
  );
}
