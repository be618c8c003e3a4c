import { difference, partition, uniq } from 'es-toolkit';
import { z } from 'zod';

import { byTables } from '../frame/byTables';
import {
  ADMINS,
  EVERYONE,
  groupKey,
  isMemberKey,
  type Key,
  keySchema,
  memberKey,
  packageKey,
} from '../frame/keys';
import { memoizeByIdentity } from '../frame/memoizeByIdentity';
import { type Refusal, refuse } from '../frame/refusal';
import { packagesInOrder } from '../packages/packages';
import { listed, listedBriefly } from '../text/join';
import { countOf, countOfPeople } from '../text/plural';
import { keysOf, type Roster, rosterTables } from './access';
import { byName, MAX_MEMBERS } from './members';
import type { Member } from './records';

// An audience is a list of keys and not of people, so it stays true as people come and go.

export const audienceSchema = z.array(keySchema).max(MAX_MEMBERS);

export const isForEveryone = (audience: Key[]): boolean => audience.includes(EVERYONE);

/** The members who have not declined, and for each key the indexes of those who hold it. */
const getAudienceIndex = byTables(rosterTables, (roster) => {
  const members = Object.values(roster.member).filter(({ rsvp }) => rsvp !== 'declined');
  const indexesByKey: Partial<Record<Key, number[]>> = {};
  for (const [index, member] of members.entries()) {
    for (const key of keysOf(member, roster)) (indexesByKey[key] ??= []).push(index);
  }
  return { members, indexesByKey };
});

/** Returns the members of `audience` in roster order. The array may be shared, so do not mutate it. */
export function listAudienceMembers(audience: readonly Key[], roster: Roster): Member[] {
  const { members, indexesByKey } = getAudienceIndex(roster);
  if (audience.includes(EVERYONE)) return members;
  return uniq(audience.flatMap((key) => indexesByKey[key] ?? []))
    .sort((a, b) => a - b)
    .flatMap((index) => members[index] ?? []);
}

/** People who can be chosen by one name: a group or a package. */
export type NamedSet = { key: Key; name: string };

export const namedSets = byTables(rosterTables, (roster): NamedSet[] => [
  ...byName(Object.values(roster.group)).map(({ id, name }) => ({ key: groupKey(id), name })),
  ...packagesInOrder(roster).map(({ id, name }) => ({ key: packageKey(id), name })),
]);

/** The names of an audience's sets, and the people who are in none of them. */
function partsOf(audience: Key[], roster: Roster): [setNames: string[], others: Member[]] {
  const sets = namedSets(roster).filter(({ key }) => audience.includes(key));
  const inSets = listAudienceMembers(
    sets.map(({ key }) => key),
    roster,
  );
  return [sets.map(({ name }) => name), difference(listAudienceMembers(audience, roster), inSets)];
}

/** "Everyone", "12 people" or "Coach A and 2 others". */
export function describeAudience(audience: Key[], roster: Roster): string {
  if (isForEveryone(audience)) return 'Everyone';
  const [setNames, { length: others }] = partsOf(audience, roster);
  if (setNames.length === 0) return countOfPeople(others);
  return listed(others === 0 ? setNames : [...setNames, countOf(others, 'other')]);
}

export function namesIn(audience: Key[], roster: Roster): string {
  const [setNames, others] = partsOf(audience, roster);
  return listedBriefly([...setNames, ...byName(others).map(({ name }) => name)]);
}

const keysInUse = byTables(
  rosterTables,
  (roster) =>
    new Set([
      ...listAudienceMembers([EVERYONE], roster).flatMap((member) => keysOf(member, roster)),
      ...namedSets(roster).map(({ key }) => key),
    ]),
);

/** A traveller's phone does not know who has the other packages, so it can neither count nor list them. */
export const knowsAllIn = (audience: Key[], roster: Roster): boolean =>
  audience.every((key) => keysInUse(roster).has(key));

/** Leaves out whoever has gone since the audience was chosen. A set stays while it is empty. */
export const currentAudience = (audience: Key[], roster: Roster): Key[] =>
  isForEveryone(audience) ? [EVERYONE] : uniq(audience).filter((key) => keysInUse(roster).has(key));

export function withPeople(audience: Key[], memberIds: string[], roster: Roster): Key[] {
  const already = listAudienceMembers(audience, roster).map(({ id }) => id);
  return [...audience, ...difference(memberIds, already).map(memberKey)];
}

/** A set that holds any of them gives way to the rest of its people. */
export function withoutPeople(audience: Key[], memberIds: string[], roster: Roster): Key[] {
  const [going, staying] = partition(listAudienceMembers(audience, roster), ({ id }) =>
    memberIds.includes(id),
  );
  const kept = difference(
    audience,
    going.flatMap((member) => keysOf(member, roster)),
  );
  return withPeople(
    kept,
    staying.map(({ id }) => id),
    roster,
  );
}

/** The readers of a record that reaches its audience and the admins. */
export const audienceAndAdmins = ({ audience }: { audience: Key[] }): Key[] =>
  isForEveryone(audience) ? [EVERYONE] : uniq([ADMINS, ...audience]);

type SplitAudience = { memberKeys: Set<Key>; otherKeys: Key[] };

// One audience is redacted once for each of its members.
const splitAudience = memoizeByIdentity((audience: Key[]): SplitAudience => {
  const [memberKeys, otherKeys] = partition(audience, isMemberKey);
  return { memberKeys: new Set(memberKeys), otherKeys };
});

/** Removes from `record.audience` the key of each member who is not in `visibleIds`. */
export function redactAudience<R extends { audience: Key[] }>(record: R, visibleIds: string[]): R {
  const { memberKeys, otherKeys } = splitAudience(record.audience);
  const visibleKeys = visibleIds.map(memberKey).filter((key) => memberKeys.has(key));
  return { ...record, audience: [...otherKeys, ...visibleKeys] };
}

/** A set can go while something for it waits offline, which would then reach none of its people. */
export const checkSetsStand = (roster: Roster, audience: Key[]): Refusal | undefined =>
  difference(
    audience,
    namedSets(roster).map(({ key }) => key),
  ).some((key) => /^(group|package):/.test(key))
    ? refuse(
        'A group or package that you chose has been deleted. Choose its people again.',
        'audience',
      )
    : undefined;
