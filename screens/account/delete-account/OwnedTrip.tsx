import { type ReactElement, useEffect } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { SideBySide } from '@/components/ui/SideBySide';
import { listOwnerCandidates } from '@/data/people/participants';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import type { TripSummary } from '@/data/trips/summary';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import { OpenTripContext } from '@/hooks/useTrip';
import { tripOpened } from '@/store/sync/syncSlice';

import { OwnerSheets } from '../../trips/trip-home/menu/OwnerSheets';
import type { TripSheet } from '../../trips/trip-home/menu/sheets';

/** A trip that stands in the way of deleting the account, with the two ways to let go of it. */
export function OwnedTrip({ summary }: { summary: TripSummary }): ReactElement {
  const { tripId, trip, dates } = summary;
  const dispatch = useAppDispatch();
  const open = useOpenTrip(tripId);
  const sheets = useSheets<TripSheet>();
  const members = Object.values(open?.records.member ?? {});

  useEffect(() => void dispatch(tripOpened(tripId)), [dispatch, tripId]);

  return (
    <Panel>
      <Headline
        variant="rowTitle"
        title={trip.name}
        detail={dotted(dates, open ? countOfPeople(members.length) : 'Loading')}
      />
      {open && (
        <OpenTripContext value={open}>
          <SideBySide>
            <ActionButton
              compact
              variant="outline"
              label="Delete trip"
              spokenLabel={`Delete ${trip.name}`}
              onPress={() => sheets.open('delete')}
            />
            {listOwnerCandidates(open.records).length > 0 && (
              <ActionButton
                compact
                label="Transfer"
                spokenLabel={`Transfer ${trip.name}`}
                onPress={() => sheets.open('chooseHeir')}
              />
            )}
          </SideBySide>
          <OwnerSheets sheets={sheets} />
        </OpenTripContext>
      )}
    </Panel>
  );
}
