import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { type Option, OptionSheet } from '@/components/sheets/OptionSheet';
import { NO_HOST, listAttendingStaff } from '@/data/clients/guestLists';
import { guestsHostedBy, hostOf } from '@/data/clients/hosts';
import type { TripRecords } from '@/data/frame/records';
import { nameOf } from '@/data/people/members';
import { countOf } from '@/data/text/plural';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useHostMoves } from './useHostMoves';

export const hostOptions = (records: TripRecords): Option[] =>
  listAttendingStaff(records).map(({ id, name }) => ({
    value: id,
    label: name,
    detail: countOf(guestsHostedBy(records, id).length, 'guest'),
  }));

export function HostSheet({ guestId, ...sheet }: SheetState & { guestId: string }): ReactElement {
  const { records } = useTrip();
  const assign = useHostMoves();
  const host = hostOf(records, guestId);
  return (
    <OptionSheet
      {...sheet}
      eyebrow="Staff"
      title={`Who hosts ${nameOf(records, guestId)}?`}
      options={compact([...hostOptions(records), host && { value: '', label: NO_HOST }])}
      value={host?.id}
      onChoose={(hostId) => assign([{ memberId: guestId, hostId: hostId || null }])}
    />
  );
}
