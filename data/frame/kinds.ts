import { adviceKinds } from '../advice/kinds';
import { clientKinds } from '../clients/kinds';
import { deskKinds } from '../desk/kinds';
import { experienceKinds } from '../experiences/kinds';
import { flightKinds } from '../flights/kinds';
import { groupKinds } from '../groups/kinds';
import { itineraryKinds } from '../itinerary/kinds';
import { joiningKinds } from '../joining/kinds';
import { listKinds } from '../lists/kinds';
import { noticeKinds } from '../notices/kinds';
import { packageKinds } from '../packages/kinds';
import { getCarersByKey, withCarers } from '../parties/care';
import { partyKinds } from '../parties/kinds';
import { passKinds } from '../passes/kinds';
import { peopleKinds } from '../people/kinds';
import { questionKinds } from '../questions/kinds';
import { roomKinds } from '../rooms/kinds';
import { tripKinds } from '../trips/kinds';
import { updateKinds } from '../updates/kinds';
import type { Key } from './keys';
import type { KindRules } from './kind';
import type { Kind, RecordOf, TripRecord, TripRecords } from './records';

const kinds: { [K in Kind]: KindRules<RecordOf<K>> } = {
  ...tripKinds,
  ...adviceKinds,
  ...peopleKinds,
  ...joiningKinds,
  ...groupKinds,
  ...roomKinds,
  ...itineraryKinds,
  ...packageKinds,
  ...passKinds,
  ...experienceKinds,
  ...flightKinds,
  ...listKinds,
  ...clientKinds,
  ...partyKinds,
  ...questionKinds,
  ...updateKinds,
  ...noticeKinds,
  ...deskKinds,
};

export const getKindRules = (kind: Kind): KindRules<TripRecord> => kinds[kind];

export const rulesFor = (record: TripRecord): KindRules<TripRecord> => getKindRules(record.kind);

export const hasRedaction = (kind: Kind): boolean => kinds[kind].redaction !== undefined;

export const readersOf = (
  record: TripRecord,
  records: TripRecords,
  carersByKey = getCarersByKey(records),
): Key[] => withCarers(rulesFor(record).readers(record, records), carersByKey);
