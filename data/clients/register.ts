import { sumBy } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { companionsOf } from '../parties/parties';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import { isCorporate } from './booking';
import { affiliationOf } from './hosts';
import type { Money } from './money';
import type { Affiliation, Approval, Grant, RegisterTerms } from './records';

export type ApprovalCause = 'public official' | 'over the limit' | 'value has risen' | 'substitute';

export type RegisterLine = {
  member: Member;
  affiliation: Affiliation;
  companions: Member[];
  /** What their package and their companions' come to, unless it is overridden. */
  value: Money;
  isOfficial: boolean;
  /** Why an approval is owed, if one is. */
  owed: ApprovalCause | undefined;
  grants: Grant[];
};

export const registerTermsOf = ({
  registerTerms,
}: Pick<TripRecords, 'registerTerms'>): RegisterTerms =>
  registerTerms.registerTerms ?? {
    kind: 'registerTerms',
    id: 'registerTerms',
    currency: 'GBP',
    limit: null,
    prices: {},
  };

/** Whose line someone is on: their own, or that of the guest whom they came with. */
export function registrantId(
  records: Pick<TripRecords, 'companion' | 'affiliation' | 'member'>,
  id: string,
): string {
  const leadId = records.companion[id]?.leadId;
  return leadId && !affiliationOf(records, leadId).isStaff ? leadId : id;
}

type Priced = Pick<TripRecords, 'registerTerms' | 'holding' | 'affiliation'>;

export const packagePrice = (records: Priced, memberId: string): Money =>
  registerTermsOf(records).prices[records.holding[memberId]?.packageId ?? ''] ?? 0;

export const companionValue = (records: Priced, memberId: string): Money =>
  records.affiliation[memberId]?.ownValue ?? packagePrice(records, memberId);

function causeOf(
  { value, isOfficial }: Pick<RegisterLine, 'value' | 'isOfficial'>,
  approval: Approval | undefined,
  { limit, currency }: RegisterTerms,
): ApprovalCause | undefined {
  const grant = approval?.grants.findLast(
    (each) => each.currency === currency && (each.coversOfficial || !isOfficial),
  );
  if (approval?.grants.length === 0) return 'substitute';
  if (!isOfficial && value <= (limit ?? Infinity)) return undefined;
  if (grant) return value > grant.value ? 'value has risen' : undefined;
  return isOfficial ? 'public official' : 'over the limit';
}

const register = byTables(
  ['affiliation', 'approval', 'registerTerms', 'booking', 'holding', 'companion', 'member'],
  (records) => {
    const terms = registerTermsOf(records);
    const isGuest = ({ id, rsvp }: Member): boolean =>
      rsvp !== 'declined' && !affiliationOf(records, id).isStaff;

    function lineFor(member: Member): RegisterLine {
      const [affiliation, approval] = [
        affiliationOf(records, member.id),
        records.approval[member.id],
      ];
      const companions = companionsOf(records, member.id).filter(isGuest);
      const theirs = companions.map(({ id }) => affiliationOf(records, id));
      const packagesValue =
        packagePrice(records, member.id) +
        sumBy(companions, ({ id }) => companionValue(records, id));
      const worth = {
        value: affiliation.ownValue ?? packagesValue,
        isOfficial: [affiliation, ...theirs].some(({ isOfficial }) => isOfficial),
      };
      const [owed, grants] = [causeOf(worth, approval, terms), approval?.grants ?? []];
      return { member, affiliation, companions, ...worth, owed, grants };
    }

    const lines = (isCorporate(records) ? getParticipants(records) : [])
      .filter((member) => isGuest(member) && registrantId(records, member.id) === member.id)
      .map(lineFor);
    const byMember = new Map(
      lines.flatMap((line) => [line.member, ...line.companions].map(({ id }) => [id, line])),
    );
    return { lines, byMember };
  },
);

/** One line for each guest who is coming, by name. None on a private trip. */
export const registerLines = (records: TripRecords): RegisterLine[] => register(records).lines;

/** A companion is on the line of the guest whom they came with. */
export const registerLineOf = (records: TripRecords, memberId: string): RegisterLine | undefined =>
  register(records).byMember.get(memberId);

export const approvalsOwed = (records: TripRecords): RegisterLine[] =>
  registerLines(records).filter(({ owed }) => owed);

/** Says why someone can have no pass yet, if they cannot. */
export function checkIsCleared(records: TripRecords, memberId: string): Refusal | undefined {
  const line = registerLineOf(records, memberId);
  return line?.owed && refuse(`${line.member.name} needs approval first: ${line.owed}`);
}
