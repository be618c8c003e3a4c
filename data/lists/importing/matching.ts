import { compact, countBy, difference, uniqBy } from 'es-toolkit';

import { affiliationOf } from '../../clients/hosts';
import type { TripRecords } from '../../frame/records';
import { byName, isAdmin } from '../../people/members';
import { detailsOf } from '../../people/person';
import { getPersonNameKey } from '../../people/personNameKey';
import type { Member } from '../../people/records';
import { normalizeText } from '../../text/search';
import type { ListReading } from '../reading/people';

export type GuestRow = ListReading['people'][number];

/** A row that may be any of these members, or someone new. */
export type Lookalike = { guest: GuestRow; shared: 'name' | 'e-mail' | 'phone'; members: Member[] };

/** Who the admin says that a row is, by its number: a member's id, or null for someone new. */
export type Identities = Record<number, string | null>;

type Matching = { matched: Map<GuestRow, Member>; lookalikes: Lookalike[]; absent: Member[] };

export const listedNamesOf = ({ listedNames }: TripRecords): Record<string, string> =>
  listedNames.listedNames?.names ?? {};

const clash = (one: string, other: string): boolean =>
  one !== '' && other !== '' && normalizeText(one) !== normalizeText(other);

/** Families share e-mails and phones, and strangers share names, so no one of these settles it alone. */
export function matchRows(
  records: TripRecords,
  { people, problems }: ListReading,
  identities: Identities,
  isUnchanged: (guest: GuestRow, member: Member) => boolean,
): Matching {
  const index = new Map<string, Set<Member>>();
  const matched = new Map<GuestRow, Member>();
  const free = new Set<Member>(Object.values(records.member));
  const open = new Set(people.filter(({ row }) => identities[row] !== null));

  const traitsOf = (member: Member): string[] => {
    const { name, email, phoneE164 } = detailsOf(records, member);
    return compact([
      getPersonNameKey(name),
      getPersonNameKey(listedNamesOf(records)[member.id] ?? ''),
      email,
      phoneE164,
    ]);
  };
  const holders = (trait: string): Member[] => [...(index.get(trait) ?? [])];
  const namesakes = ({ name }: { name: string }): Member[] => holders(getPersonNameKey(name));
  const only = (members: Member[]): Member | undefined =>
    members.length === 1 ? members[0] : undefined;
  const sharing = (field: 'email' | 'phoneE164') => (guest: GuestRow) =>
    only(
      namesakes(guest).filter(
        ({ id }) => guest[field] && records.contact[id]?.[field] === guest[field],
      ),
    );

  function pairOff(find: (guest: GuestRow) => Member | undefined): void {
    for (const guest of open) {
      const member = find(guest);
      if (!member || !free.delete(member)) continue;
      matched.set(guest, member);
      open.delete(guest);
      for (const trait of traitsOf(member)) index.get(trait)?.delete(member);
    }
  }

  for (const member of free) {
    for (const trait of traitsOf(member))
      index.set(trait, (index.get(trait) ?? new Set<Member>()).add(member));
  }
  pairOff(({ row }) => records.member[identities[row] ?? '']);
  pairOff((guest) => {
    const rivals = namesakes(guest);
    return rivals.length > 1
      ? only(rivals.filter((member) => isUnchanged(guest, member)))
      : undefined;
  });
  pairOff(sharing('email'));
  pairOff(sharing('phoneE164'));

  const unread = uniqBy(problems, ({ row }) => row);
  const rowsNamed = countBy(
    [...open, ...unread.filter(({ isDoubt }) => !isDoubt)],
    ({ name }) => `name ${getPersonNameKey(name)}`,
  );
  pairOff((guest) => {
    const member = only(namesakes(guest));
    if (!member) return undefined;
    const held = { ...detailsOf(records, member), ...affiliationOf(records, member.id) };
    const isAtOdds = (['email', 'phoneE164', 'company'] as const).some((field) =>
      clash(guest[field], held[field]),
    );
    return (rowsNamed[`name ${getPersonNameKey(guest.name)}`] === 1 && !isAtOdds) ||
      isUnchanged(guest, member)
      ? member
      : undefined;
  });

  const spokenFor = new Set(unread.flatMap(namesakes));
  const others = (trait: string): Member[] =>
    holders(trait).filter((member) => !spokenFor.has(member));
  const lookalikes = [...open].flatMap((guest) => {
    const ways: Lookalike[] = [
      { guest, shared: 'name', members: namesakes(guest) },
      { guest, shared: 'e-mail', members: others(guest.email) },
      { guest, shared: 'phone', members: others(guest.phoneE164) },
    ];
    return ways.find(({ members }) => members.length > 0) ?? [];
  });
  const absent = difference(
    [...free],
    [...spokenFor, ...lookalikes.flatMap(({ members }) => members)],
  );
  return {
    matched,
    lookalikes,
    absent: byName(absent.filter(({ role, rsvp }) => !isAdmin(role) && rsvp !== 'declined')),
  };
}
