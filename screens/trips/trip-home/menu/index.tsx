import { type ReactElement, useMemo } from 'react';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { byName } from '@/data/people/members';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { viewedAs } from '@/store/viewAsSlice';

import { ConfirmCommand } from '../../../shared/ConfirmCommand';
import { OwnerSheets } from './OwnerSheets';
import type { TripSheets } from './sheets';
import { useMenuActions } from './useMenuActions';

export function TripMenu({ sheets }: { sheets: TripSheets }): ReactElement {
  const dispatch = useAppDispatch();
  const { tripId, trip, records, me } = useTrip();
  const travellerOptions = useMemo(
    () =>
      byName(Object.values(records.member))
        .filter(({ role }) => role === 'traveller')
        .map(({ id, name }) => ({ value: id, label: name })),
    [records.member],
  );

  return (
    <>
      <MenuSheet {...sheets.props('menu')} title={trip.name} actions={useMenuActions(sheets)} />
      <OptionSheet
        {...sheets.props('viewAs')}
        title="View as"
        options={travellerOptions}
        onChoose={(memberId) => dispatch(viewedAs({ tripId, memberId }))}
      />
      <ConfirmCommand
        {...sheets.props('leave')}
        title={`Leave ${trip.name}?`}
        consequence="You come off its roster and its items, and it is erased from this phone. You would need an invite code to come back."
        confirmLabel="Leave trip"
        order={{ name: 'member.leave', input: {} }}
      />
      {me.role === 'owner' && <OwnerSheets sheets={sheets} />}
    </>
  );
}
