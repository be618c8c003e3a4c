import type { ReactElement, ReactNode } from 'react';

import { VenueMap } from '@/components/venue-map';
import type { Item } from '@/data/itinerary/records';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

import { ItemFacts } from './ItemFacts';
import { ItemNotes } from './ItemNotes';
import { SupplierPanel } from './SupplierPanel';

/** When, where and who, with `children` among the facts, then the map, the notes and the supplier. */
export function ItemAbout({ item, children }: { item: Item; children: ReactNode }): ReactElement {
  const { trip, records, me } = useTrip();
  const reach = useReach();
  const supplier = records.supplier[item.id];
  const venue = { name: item.venueName || item.title, place: item.place };

  return (
    <>
      <ItemFacts item={item} trip={trip} roster={records} viewer={me}>
        {children}
      </ItemFacts>
      {item.place && <VenueMap form="small" destination={trip} venues={[venue]} chosen={venue} />}
      <ItemNotes item={item} />
      {supplier && <SupplierPanel supplier={supplier} onCall={reach.call} />}
    </>
  );
}
