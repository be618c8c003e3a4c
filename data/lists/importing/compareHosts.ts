import { uniqBy } from 'es-toolkit';

import { isCorporate } from '../../clients/booking';
import { affiliationOf, hostOf } from '../../clients/hosts';
import type { TripRecords } from '../../frame/records';
import { isChild } from '../../parties/parties';
import { getParticipants } from '../../people/participants';
import { getPersonNameKey } from '../../people/personNameKey';
import { groupInOrder } from '../groupInOrder';
import { type Compare, type Difference, fromTo } from './difference';
import type { GuestRow } from './matching';
import type { PersonRef } from './schema';

/** Someone whom the file names as a host. */
export type NamedHost = { ref: PersonRef; name: string; isStaff: boolean };

/** Hosts see their guests' details, so a column can name only staff, unless the admin agrees to more. */
export function hostsIn(
  records: TripRecords,
  rows: { id: string; guest: GuestRow }[],
  makesHosts: boolean,
): { compareHost: Compare; notStaff: NamedHost[] } {
  const declining = new Set(
    rows.filter(({ guest }) => guest.rsvp === 'declined').map(({ id, guest }) => id || guest.row),
  );
  const people = [
    ...getParticipants(records).map(({ id, name }) => ({ ref: id, id, name })),
    ...rows.map(({ id, guest }) => ({ ref: id || guest.row, id, name: guest.name })),
  ]
    .filter(
      ({ ref, id }) =>
        !declining.has(ref) && records.member[id]?.rsvp !== 'declined' && !isChild(records, id),
    )
    .map(({ ref, id, name }): NamedHost => ({
      ref,
      name,
      isStaff: affiliationOf(records, id).isStaff,
    }));
  const called = new Map(
    groupInOrder(people, ({ name }) => getPersonNameKey(name)).map((same) => [
      getPersonNameKey(same[0].name),
      uniqBy(same, ({ ref }) => ref),
    ]),
  );
  const candidatesFor = ({ host }: GuestRow): NamedHost[] =>
    (host && isCorporate(records) && called.get(getPersonNameKey(host))) || [];

  const named = rows
    .map(({ guest }) => candidatesFor(guest))
    .filter(({ length }) => length === 1)
    .flat();
  const notStaff = uniqBy(
    named.filter(({ isStaff }) => !isStaff),
    ({ ref }) => ref,
  );
  const hosting = new Set(named.map(({ ref }) => ref));

  const compareHost: Compare = ({ id, guest }) => {
    if (!guest.host) return [];
    const [[host, namesake], held] = [candidatesFor(guest), hostOf(records, id)];
    const noHost = (why: string): Partial<Difference>[] => [{ kept: [`No host given: ${why}.`] }];

    if (!isCorporate(records)) return noHost('only a corporate trip has hosts');
    if (candidatesFor(guest).some(({ ref }) => ref === held?.id)) return [];
    if (!host) return noHost(`${guest.host} is not on the trip`);
    if (namesake) return noHost(`two people are called ${guest.host}`);
    if (
      affiliationOf(records, id).isStaff ||
      isChild(records, id) ||
      hosting.has(id || guest.row)
    ) {
      return noHost('staff and children have none');
    }
    if (!host.isStaff && !makesHosts) return noHost(`${host.name} is not staff`);
    return [
      {
        to: { host: host.ref },
        lines: [id ? fromTo('Host', held?.name ?? '', host.name) : `Host ${host.name}`],
      },
    ];
  };
  return { compareHost, notStaff };
}
