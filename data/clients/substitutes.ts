import type { Changes, TripRecords } from '../frame/records';
import { affiliationOf } from './hosts';
import { registerLineOf } from './register';

/** A cost centre and an overridden value describe the hospitality, so they pass to the substitute. */
export function transferHospitalityValue(
  records: TripRecords,
  guestId: string,
  substituteId: string,
): Changes {
  const line = registerLineOf(records, guestId);
  if (!line) return {};

  const [guest, substitute] = [
    affiliationOf(records, guestId),
    affiliationOf(records, substituteId),
  ];
  // A lead's override includes their companions, whom a substitute does not inherit.
  const includesCompanions = line.member.id === guestId && line.companions.length > 0;
  const ownValue = (includesCompanions ? null : guest.ownValue) ?? substitute.ownValue;
  const costCentre = substitute.costCentre || guest.costCentre;
  const isChanged = ownValue !== substitute.ownValue || costCentre !== substitute.costCentre;
  return isChanged ? { put: [{ ...substitute, ownValue, costCentre }] } : {};
}
