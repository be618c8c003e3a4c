import { uniq, without } from 'es-toolkit';
import { z } from 'zod';

import { ADMINS, EVERYONE, type Key, keySchema, memberKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Table } from '../frame/records';
import { listedBriefly } from '../text/join';
import { countOfPeople } from '../text/plural';
import { keysOf } from './access';
import { byName, MAX_MEMBERS } from './members';
import type { Member } from './records';

// An audience is a list of keys and not of people, so it stays true as people come and go.

export const audienceSchema = z.array(keySchema).max(MAX_MEMBERS);

export const isForEveryone = (audience: Key[]): boolean => audience.includes(EVERYONE);

export function peopleIn(audience: Key[], members: Table<Member>): Member[] {
  const wanted = new Set(audience);
  return Object.values(members).filter(
    (member) => member.rsvp !== 'declined' && keysOf(member).some((key) => wanted.has(key)),
  );
}

export const describeAudience = (audience: Key[], members: Table<Member>): string =>
  isForEveryone(audience) ? 'Everyone' : countOfPeople(peopleIn(audience, members).length);

export const namesIn = (audience: Key[], members: Table<Member>): string =>
  listedBriefly(byName(peopleIn(audience, members)).map(({ name }) => name));

/** Leaves out whoever has gone since the audience was chosen. */
export function currentAudience(audience: Key[], members: Table<Member>): Key[] {
  if (isForEveryone(audience)) return [EVERYONE];
  const held = new Set(Object.values(members).flatMap(keysOf));
  return uniq(audience).filter((key) => held.has(key));
}

/** The rules for a kind of record that reaches its audience and the admins. */
export const audienceRules = <R extends { audience: Key[] }>(): Required<KindRules<R>> => ({
  readers: ({ audience }) => (isForEveryone(audience) ? [EVERYONE] : uniq([ADMINS, ...audience])),
  without: (record, memberId) =>
    record.audience.includes(memberKey(memberId))
      ? { ...record, audience: without(record.audience, memberKey(memberId)) }
      : record,
});
