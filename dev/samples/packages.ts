import { difference } from 'es-toolkit';

import { packageKey } from '@/data/frame/keys';
import { HOUR } from '@/data/time/instant';
import type { Services } from '@/functions/src/services';

import { hospitalityOn } from './hospitality';
import type { StagedTrip } from './stage';

/** The first four are the two organisers, and the sample guest with her room-mate. */
export async function stageRugbyPackages(
  services: Services,
  staged: StagedTrip,
  memberIds: string[],
): Promise<void> {
  const { sell, reserve, seat, limit } = hospitalityOn(services, staged);
  const inSuite = [...memberIds.slice(0, 2), ...memberIds.slice(4, 26)];
  const inLounge = [
    ...memberIds.slice(26, 34),
    ...memberIds.slice(2, 4),
    ...memberIds.slice(34, 84),
  ];
  const hotel = 'Three nights at Hotel Villa Flaminia';

  const platinum = await sell(
    'Platinum',
    24,
    ['Lunch and open bar', 'A place in Suite 4', 'A signed match shirt', hotel],
    inSuite,
  );
  const gold = await sell(
    'Gold',
    60,
    ['Lounge access', 'A seat on the halfway line', hotel],
    inLounge,
  );
  const supporter = await sell(
    'Supporter',
    48,
    ['With the travelling fans', hotel],
    memberIds.slice(84),
  );

  await reserve('Lunch in the suite', platinum);
  await seat(
    'Italy v Scotland',
    [
      { admission: 'suite', area: 'Suite 4', places: '24', gate: '9', packageId: platinum },
      {
        area: 'Monte Mario stand',
        seats: 'Block 7B, rows 22-23, seats 1-30',
        gate: '14',
        packageId: gold,
      },
      {
        area: 'Tevere stand',
        seats: 'Block 31, rows 40-41, seats 1-24',
        gate: '32',
        packageId: supporter,
      },
    ],
    difference(memberIds, inLounge.slice(-2)),
  );
  await limit(
    'Pitchside with the captain',
    { places: 12, audience: [platinum, gold].map(packageKey), closesBefore: 2 * HOUR },
    [...inSuite.slice(1, 9), ...inLounge.slice(0, 5), ...inLounge.slice(8, 10)],
  );
  await limit('Colosseum before the crowds', { places: 40 }, memberIds.slice(20, 51));
  await limit('Nightcap with a Lions legend', {
    places: 20,
    isDraft: true,
    revealsBefore: 3 * HOUR,
  });
}

export async function stageMonacoPasses(
  services: Services,
  staged: StagedTrip,
  memberIds: string[],
): Promise<void> {
  const { seat, limit } = hospitalityOn(services, staged);
  await seat(
    'Practice',
    [{ area: 'Grandstand K', seats: 'Block K2, row 14, seats 21-28', gate: '3' }],
    memberIds,
  );
  await seat(
    'Monaco Grand Prix',
    [{ admission: 'standing', area: 'Upper deck', places: '8' }],
    memberIds,
  );
  await limit('Pit lane walk', { places: 4, isClaimable: false }, memberIds.slice(1, 4));
}
