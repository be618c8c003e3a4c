import { groupBy, partition } from 'es-toolkit';

import { byTables } from '../frame/byTables';
import type { TripRecords } from '../frame/records';
import { byName, isAdmin, membersAmong } from '../people/members';
import type { Member } from '../people/records';

export type Parties = Pick<TripRecords, 'companion' | 'member'>;

export const isChild = ({ companion }: Pick<Parties, 'companion'>, id: string): boolean =>
  companion[id]?.isChild ?? false;

const companionsByLead = byTables(['companion', 'member'], (records) => {
  const everyone = byName(membersAmong(records, Object.keys(records.companion)));
  const adultsFirst = partition(everyone, ({ id }) => !isChild(records, id)).flat();
  return groupBy(adultsFirst, ({ id }) => records.companion[id]?.leadId ?? '');
});

export const companionsOf = (records: Parties, leadId: string): Member[] =>
  companionsByLead(records)[leadId] ?? [];

/** The whole party that someone is in, lead first. Nobody, for someone who travels alone. */
export function partyOf(records: Parties, id: string): Member[] {
  const leadId = records.companion[id]?.leadId ?? id;
  const companions = companionsOf(records, leadId);
  return companions.length === 0 ? [] : [...membersAmong(records, [leadId]), ...companions];
}

/** Who looks after this person. A companion who has an account looks after themself. */
export const carerIdOf = ({ companion, member }: Parties, id: string): string | undefined =>
  member[id]?.uid === null ? companion[id]?.leadId : undefined;

/** Those whom a lead looks after, and who are coming. */
export const wardsOf = (records: Parties, leadId: string): Member[] =>
  companionsOf(records, leadId).filter(({ uid, rsvp }) => uid === null && rsvp !== 'declined');

export const selfAndWards = (records: Parties, member: Member): Member[] => [
  member,
  ...wardsOf(records, member.id),
];

export const speaksFor = (records: Parties, actor: Member, id: string): boolean =>
  isAdmin(actor.role) || actor.id === id || carerIdOf(records, id) === actor.id;

/** A child's adult is the one called, as is the lead of a companion who has no number. */
export function whoToCall(records: Parties & Pick<TripRecords, 'contact'>, member: Member): Member {
  const isReachable = !isChild(records, member.id) && records.contact[member.id]?.phoneE164;
  return (!isReachable && records.member[carerIdOf(records, member.id) ?? '']) || member;
}

export function placeInParty(records: Parties, id: string): string {
  if (!records.companion[id]) return 'Lead traveller';
  return isChild(records, id) ? 'Child' : 'Adult';
}

/** "Child with Mira Holt", or nothing for someone who is in nobody's party. */
export function describeCompanion(records: Parties, id: string): string {
  const lead = records.member[records.companion[id]?.leadId ?? ''];
  return lead ? `${isChild(records, id) ? 'Child with' : 'With'} ${lead.name}` : '';
}
