import { compact, groupBy, sumBy, uniq } from 'es-toolkit';

import { checkIsCleared } from '../clients/register';
import type { TripRecords } from '../frame/records';
import type { Item } from '../itinerary/records';
import { packagesInOrder } from '../packages/packages';
import { describePackage, inclusionsOf } from '../packages/words';
import { dotted, listedBriefly } from '../text/join';
import { checkMayHoldPass } from './assigning';
import { allotmentsOf, passesIn, seatCount } from './passes';
import type { Allotment, Pass } from './records';
import { areaName } from './words';

/** All that is held at a fixture for one package, or for anyone. */
type Tier = {
  packageId: string | null;
  name: string;
  detail: string;
  allotments: Allotment[];
  held: number;
  given: number;
};

export function tiersOf(records: TripRecords, itemId: string): Tier[] {
  const byPackage = groupBy(allotmentsOf(records, itemId), ({ packageId }) => packageId ?? '');
  return [...packagesInOrder(records), undefined].flatMap((bundle) => {
    const allotments = byPackage[bundle?.id ?? ''];
    if (!allotments) return [];
    const areas = allotments.map((held) => areaName(held) || (held.block && `Block ${held.block}`));
    return {
      packageId: bundle?.id ?? null,
      name: bundle?.name ?? 'Open to all',
      detail: dotted(listedBriefly(uniq(compact(areas))), bundle && inclusionsOf(bundle)[0]),
      allotments,
      held: sumBy(allotments, seatCount),
      given: sumBy(allotments, (held) => passesIn(records, held).length),
    };
  });
}

/** What has changed about a holder since they were seated, such as an upgrade. */
export function doubtAbout(
  records: TripRecords,
  item: Item,
  { memberId, allotmentId }: Pass,
): string | undefined {
  if (checkIsCleared(records, memberId)) return 'Held until approved';
  if (checkMayHoldPass(records, item, memberId)) return 'No longer going';
  const meantFor = records.allotment[allotmentId]?.packageId;
  return meantFor && meantFor !== records.holding[memberId]?.packageId
    ? describePackage(records, memberId) || 'No package'
    : undefined;
}
