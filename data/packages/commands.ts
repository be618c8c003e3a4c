import { groupBy, omit, partition } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { packageKey } from '../frame/keys';
import { mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { keptForItsPeople } from '../groups/dissolving';
import { formatNameOrCount } from '../people/memberNames';
import { MAX_MEMBERS, nameOf } from '../people/members';
import { listed } from '../text/join';
import { countOfPeople } from '../text/plural';
import { findNamed } from '../text/sameName';
import { givePackages, packageGone } from './giving';
import { packageLists, packagesInOrder } from './packages';
import type { Package } from './records';
import { MAX_PACKAGES, packageFieldsSchema } from './schema';
import { describePackageFields, packageName } from './words';

function checkPackage(records: TripRecords, { id, name, bought }: Package): Refusal | undefined {
  const [[own], others] = partition(packageLists(records), (each) => each.id === id);
  const twin = findNamed(others, name);
  if (twin) return refuse(`There is already a package called ${twin.name}`, 'name');
  return own && own.people.length > bought
    ? refuse(`${countOfPeople(own.people.length)} have it. Take it from someone first.`, 'bought')
    : undefined;
}

const add = offlineCommand({
  input: packageFieldsSchema,
  who: 'admin',
  decide(records, fields, { newId }) {
    const others = packagesInOrder(records);
    if (others.length >= MAX_PACKAGES)
      return refuse(`A trip holds at most ${MAX_PACKAGES} packages`);
    const rank = (others.at(-1)?.rank ?? 0) + 1;
    const added: Package = { ...fields, kind: 'package', id: newId(), rank, edits: {} };
    return checkPackage(records, added) ?? { put: [added] };
  },
  describe: (_records, { name, ...rest }) => ({
    title: `Add ${name}`,
    typed: describePackageFields(rest),
  }),
});

const edit = offlineCommand({
  input: editSchema(packageFieldsSchema),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    const stored = records.package[id];
    if (!stored) return packageGone;
    const { edited, notices } = decideEdit(records, stored, asked, context);
    return checkPackage(records, edited) ?? mergeChanges({ put: [edited] }, notices);
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${packageName(records, id)}`,
    typed: describePackageFields(to),
  }),
});

const give = offlineCommand({
  input: z.object({
    moves: z
      .array(z.object({ memberId: recordIdSchema, packageId: recordIdSchema.nullable() }))
      .max(MAX_MEMBERS),
  }),
  who: 'admin',
  decide: (records, { moves }) => givePackages(records, moves),
  describe: (records, { moves }) => ({
    title: `Change the package of ${formatNameOrCount(
      records,
      moves.map(({ memberId }) => memberId),
    )}`,
    typed: Object.entries(groupBy(moves, ({ packageId }) => packageId ?? '')).map(
      ([id, theirs]) => ({
        label: id ? packageName(records, id) : 'No package',
        text: listed(theirs.map(({ memberId }) => nameOf(records, memberId))),
      }),
    ),
  }),
});

const remove = offlineCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'admin',
  decide: (records, { id }) => ({
    put: [
      ...keptForItsPeople(records, packageKey(id)),
      ...Object.values(records.registerTerms).map((terms) => ({
        ...terms,
        prices: omit(terms.prices, [id]),
      })),
      ...Object.values(records.allotment)
        .filter(({ packageId }) => packageId === id)
        .map((allotment) => ({ ...allotment, packageId: null })),
    ],
    remove: [
      { kind: 'package', id },
      ...Object.values(records.holding).filter(({ packageId }) => packageId === id),
    ],
  }),
  describe: (records, { id }) => ({ title: `Delete ${packageName(records, id)}`, typed: [] }),
});

export const packageCommands = {
  'package.add': add,
  'package.edit': edit,
  'package.give': give,
  'package.delete': remove,
};
