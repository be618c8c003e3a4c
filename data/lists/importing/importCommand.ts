import { compact, difference, partition, pick } from 'es-toolkit';

import { guestCommands } from '../../clients/guestCommands';
import { affiliationOf } from '../../clients/hosts';
import { type Context, type Decision, serverCommand } from '../../frame/command';
import { decideInSteps } from '../../frame/decideInSteps';
import type { TripRecords } from '../../frame/records';
import { type Refusal, refuse } from '../../frame/refusal';
import { doorAfter } from '../../joining/door';
import { noDetails } from '../../people/details';
import { checkRosterTakes, membersAmong, NOT_ON_TRIP } from '../../people/members';
import { newPerson } from '../../people/person';
import { getPersonNameKey } from '../../people/personNameKey';
import type { Member } from '../../people/records';
import {
  applyDetails,
  applyFlights,
  applyGroups,
  applyNights,
  applyPackages,
  applyReplies,
  applyRooms,
  applyWork,
  importedDetails,
  type MemberUpdate,
} from './applying';
import { makePlaces } from './making';
import { listedNamesOf } from './matching';
import { getRemovedNameHashes } from './removedNames';
import { type ImportedRow, importSchema, type ListImport, type PersonRef } from './schema';
import { sizeOf, typeOnGrowing } from './space';

type IdOf = (person: PersonRef) => string | undefined;

/** So that two admins with the same file do not each add its people. */
function checkStillNew(
  records: TripRecords,
  newcomers: ImportedRow[],
  seenIds: string[],
): Refusal | undefined {
  const names = new Set(newcomers.map(({ listedAs }) => getPersonNameKey(listedAs)));
  const twin = membersAmong(records, difference(Object.keys(records.member), seenIds)).find(
    ({ name }) => names.has(getPersonNameKey(name)),
  );
  return twin && refuse(`${twin.name} has just come on to the trip. Check the changes again.`);
}

function applyHosts(
  records: TripRecords,
  { people, newHosts }: ListImport,
  idOf: IdOf,
  context: Context<Member, undefined>,
): Decision | Refusal {
  const moves = people.flatMap(({ row, to }) => {
    const [memberId, hostId] = [idOf(row), to.host !== undefined && idOf(to.host)];
    return memberId && hostId ? { memberId, hostId } : [];
  });
  if (moves.length === 0) return {};
  const staff = membersAmong(records, compact(newHosts.map(idOf)));
  return decideInSteps(records, [
    () => ({ put: staff.map(({ id }) => ({ ...affiliationOf(records, id), isStaff: true })) }),
    (latest) => guestCommands['host.assign'].decide(latest, { moves }, context),
  ]);
}

/** Each step takes all the rows at once, so the cost grows only in step with them. */
export const importList = serverCommand({
  input: importSchema,
  who: 'admin',
  decide(records, input, context) {
    const rows = input.people.map((row) => ({ ...row, id: row.memberId ?? context.newId() }));
    const [newcomers, known] = partition(rows, ({ memberId }) => memberId === null);
    const updatesIn = (some: typeof rows): MemberUpdate[] =>
      some.map(({ id, to }) => ({ ...to, id }));
    const updates = updatesIn(rows);
    const idsByRow = new Map(rows.map(({ row, id }) => [row, id]));
    const idOf: IdOf = (person) => (typeof person === 'number' ? idsByRow.get(person) : person);
    const names = {
      ...listedNamesOf(records),
      ...Object.fromEntries(rows.map(({ id, listedAs }) => [id, listedAs])),
    };
    const removedNameHashes = getRemovedNameHashes(records);
    const enlarged = input.sizes.flatMap(({ kind, id, size }) => {
      const place = records[kind][id];
      if (!place || size <= sizeOf(place)) return [];
      return place.kind === 'package'
        ? { ...place, bought: size }
        : {
            ...place,
            capacity: size,
            ...(place.kind === 'room' && { type: typeOnGrowing(place, size) }),
          };
    });

    if (known.some(({ id }) => !records.member[id])) return refuse(NOT_ON_TRIP);
    return (
      checkRosterTakes(records, newcomers.length) ??
      checkStillNew(records, newcomers, input.seenIds) ??
      decideInSteps(records, [
        (latest) => applyDetails(latest, updatesIn(known), context),
        (latest) => ({
          put: [
            ...newcomers.flatMap(({ id, listedAs, to }) =>
              newPerson(id, { ...noDetails, name: listedAs, ...pick(to, importedDetails) }),
            ),
            ...doorAfter(latest, { welcome: compact(updates.map(({ email }) => email)) }),
            ...enlarged,
            { kind: 'listedNames', id: 'listedNames', names, removedNameHashes },
          ],
        }),
        (latest) => makePlaces(latest, updates, input.hotels, context),
        ...[
          applyWork,
          applyReplies,
          applyGroups,
          applyPackages,
          applyRooms,
          applyNights,
          applyFlights,
        ].map((apply) => (latest: TripRecords) => apply(latest, updates, context)),
        (latest) => applyHosts(latest, input, idOf, context),
      ])
    );
  },
});
