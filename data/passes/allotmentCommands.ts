import { groupBy, inRange, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import {
  applyChanges,
  type Changes,
  mergeChanges,
  type TripRecord,
  type TripRecords,
} from '../frame/records';
import { isRefusal, type Refusal, refuse } from '../frame/refusal';
import { itemGone, titleOf } from '../itinerary/saving';
import { packageGone } from '../packages/giving';
import { MAX_MEMBERS, nameOf } from '../people/members';
import { nameKey } from '../text/sameName';
import { seatsGone } from './assigning';
import { allotmentsOf, hasSeat, passesIn, passFor, seatCount } from './passes';
import { admissions, type Allotment } from './records';
import { allotmentFieldsSchema, MAX_ALLOTMENTS, MAX_SEATS, TOO_MANY_SEATS } from './schema';
import { allotmentName, describeAllotment, describeAllotmentFields, describeSeat } from './words';

const labelKey = (label: string): string => nameKey(label).replace(/^0+/, '');

/** A range with no stand could be in any of them. */
const shareASeat = (one: Allotment, other: Allotment): boolean =>
  one.first <= other.last &&
  other.first <= one.last &&
  (!one.area || !other.area || nameKey(one.area) === nameKey(other.area));

function checkHeld(all: Allotment[]): string | undefined {
  if (all.some((held) => !inRange(seatCount(held), 1, MAX_MEMBERS + 1))) {
    return `A range holds from 1 to ${MAX_MEMBERS} seats`;
  }
  if (all.length > MAX_ALLOTMENTS || sumBy(all, seatCount) > MAX_SEATS) return TOO_MANY_SEATS;
  const rows = groupBy(
    all.filter(({ admission }) => admission === 'seats'),
    ({ block, row }) => `${labelKey(block)} ${labelKey(row)}`,
  );
  for (const row of Object.values(rows)) {
    for (const [index, held] of row.entries()) {
      const twin = row.slice(0, index).find((other) => shareASeat(held, other));
      if (twin)
        return `${describeSeat({ ...twin, number: Math.max(held.first, twin.first) })} would be held twice`;
    }
  }
  return undefined;
}

/** Stores allotments of one fixture, and brings the passes for their seats up to date. */
export function saveAllotments(
  records: TripRecords,
  itemId: string,
  saved: Allotment[],
): Changes | Refusal {
  const field = saved[0]?.admission === 'seats' ? 'seats' : 'places';
  const fault = checkHeld(allotmentsOf(applyChanges(records, { put: saved }), itemId));
  if (fault) return refuse(fault, field);

  const put: TripRecord[] = [...saved];
  for (const held of saved) {
    for (const pass of passesIn(records, held)) {
      if (!hasSeat(held, pass.number)) {
        return refuse(
          `Move ${nameOf(records, pass.memberId)}, or take back their pass, first`,
          field,
        );
      }
      put.push(passFor(held, pass));
    }
  }
  return { put };
}

const add = offlineCommand({
  input: z.object({
    itemId: recordIdSchema,
    admission: z.enum(admissions),
    allotments: z.array(allotmentFieldsSchema).min(1).max(MAX_ALLOTMENTS, TOO_MANY_SEATS),
  }),
  who: 'admin',
  decide(records, { allotments, ...shared }, { newId }) {
    if (!records.item[shared.itemId]) return itemGone;
    if (allotments.some(({ packageId }) => packageId && !records.package[packageId]))
      return packageGone;
    const added = allotments.map((fields): Allotment => ({
      ...fields,
      ...shared,
      kind: 'allotment',
      id: newId(),
      references: {},
      edits: {},
    }));
    return saveAllotments(records, shared.itemId, added);
  },
  describe: (records, { itemId, admission, allotments }) => ({
    title: `Add seats for ${titleOf(records, itemId)}`,
    typed: [
      {
        label: 'Held',
        text: allotments.map((each) => describeAllotment({ ...each, admission })).join('\n'),
      },
    ],
  }),
});

const edit = offlineCommand({
  input: editSchema(allotmentFieldsSchema),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    const held = records.allotment[id];
    if (!held) return seatsGone;
    const { edited, notices } = decideEdit(records, held, asked, context, ['first', 'last']);
    if (edited.packageId && !records.package[edited.packageId]) return packageGone;
    const saved = saveAllotments(records, held.itemId, [edited]);
    return isRefusal(saved) ? saved : mergeChanges(saved, notices);
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${allotmentName(records, id)}`,
    typed: describeAllotmentFields(to, records),
  }),
});

const remove = offlineCommand({
  input: z.object({ id: recordIdSchema }),
  who: 'admin',
  decide(records, { id }) {
    const held = records.allotment[id];
    return held ? { remove: [held, ...passesIn(records, held)] } : {};
  },
  describe: (records, { id }) => ({ title: `Delete ${allotmentName(records, id)}`, typed: [] }),
});

export const allotmentCommands = {
  'allotment.add': add,
  'allotment.edit': edit,
  'allotment.delete': remove,
};
