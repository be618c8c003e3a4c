import { admit } from '../frame/admit';
import type { Order } from '../frame/commands';
import { applyChanges, type TripRecords } from '../frame/records';
import { isRefusal } from '../frame/refusal';
import { isForEveryone } from '../people/audience';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import { describeLapses } from './words';

const canAnyLapse = ({ claim, item }: TripRecords): boolean =>
  Object.values(claim).some(({ itemId }) => item[itemId] && !isForEveryone(item[itemId].audience));

/** Whose place or turn a command would cost, by changing their groups or their package. */
export function foreseeLapses(
  records: TripRecords,
  order: Order,
  { uid }: Member,
  now: Instant,
): string | undefined {
  if (uid === null || !canAnyLapse(records)) return undefined;
  const admitted = admit(
    records,
    { ...order, id: 'preview', madeAt: now },
    { uid, isServer: false },
  );
  // Without the follow-ups, which would clear those claims away.
  const decision = isRefusal(admitted)
    ? admitted
    : admitted.decide({ now, seq: 0, isPartial: true });
  return isRefusal(decision) ? undefined : describeLapses(applyChanges(records, decision), now);
}
