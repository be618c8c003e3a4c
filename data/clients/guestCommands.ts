import { compact, partition, pick, uniq } from 'es-toolkit';
import { z } from 'zod';

import { offlineCommand, serverCommand } from '../frame/command';
import { decideEdit, editSchema } from '../frame/decideEdit';
import { recordIdSchema } from '../frame/ids';
import { mergeChanges, type TripRecords } from '../frame/records';
import { type Refusal, refuse } from '../frame/refusal';
import { isChild } from '../parties/parties';
import { MAX_MEMBERS, nameOf, NOT_ON_TRIP } from '../people/members';
import { checkIsParticipant } from '../people/participants';
import { countOf } from '../text/plural';
import { isCorporate } from './booking';
import { affiliationOf, guestsHostedBy } from './hosts';
import { currencies, formatMoney, moneySchema } from './money';
import type { Hosting } from './records';
import { registerLineOf, registerTermsOf } from './register';
import { affiliationSchema, grantSchema } from './schema';
import { describeAffiliationFields } from './words';

export function checkHosting(records: TripRecords, { id, hostId }: Hosting): Refusal | undefined {
  if (affiliationOf(records, id).isStaff || isChild(records, id)) {
    return refuse(`Only an adult guest has a host, which ${nameOf(records, id)} is not`);
  }
  return affiliationOf(records, hostId).isStaff
    ? checkIsParticipant(records, hostId)
    : refuse(`${nameOf(records, hostId)} is a guest, and only staff can host`);
}

/** The hosting of `guestId` for `substituteId`, unless they have a host or cannot have one. */
export function inheritHosting(
  records: TripRecords,
  guestId: string,
  substituteId: string,
): Hosting[] {
  const hosting = records.hosting[guestId];
  if (!hosting || records.hosting[substituteId]) return [];
  const inherited = { ...hosting, id: substituteId };
  const refusal = checkHosting(records, inherited);
  return refusal ? [] : [inherited];
}

const editAffiliation = offlineCommand({
  input: editSchema(affiliationSchema),
  who: 'admin',
  decide(records, { id, ...asked }, context) {
    if (!records.member[id]) return refuse(NOT_ON_TRIP);
    const { edited, notices } = decideEdit(records, affiliationOf(records, id), asked, context);
    const hosted = guestsHostedBy(records, id).length;
    return !edited.isStaff && hosted > 0
      ? refuse(`They host ${countOf(hosted, 'guest')}. Choose another host first.`, 'isStaff')
      : mergeChanges({ put: [edited] }, notices);
  },
  describe: (records, { id, to }) => ({
    title: `Edit ${nameOf(records, id)}`,
    typed: describeAffiliationFields(to),
  }),
});

const assignHost = serverCommand({
  input: z.object({
    moves: z
      .array(z.object({ memberId: recordIdSchema, hostId: recordIdSchema.nullable() }))
      .max(MAX_MEMBERS),
  }),
  who: 'admin',
  decide(records, { moves }) {
    if (!isCorporate(records)) return refuse('Only a corporate trip has hosts');
    const [put, remove] = partition(
      moves.map(({ memberId: id, hostId }): Hosting => ({
        kind: 'hosting',
        id,
        hostId: hostId ?? '',
      })),
      ({ id, hostId }) => hostId !== '' && id in records.member,
    );
    const [fault] = compact(put.map((hosting) => checkHosting(records, hosting)));
    // Stored, so that an organiser who hosts is still staff if they stop organising.
    const hosts = uniq(put.map(({ hostId }) => hostId)).map((id) => affiliationOf(records, id));
    return fault ?? { put: [...put, ...hosts], remove };
  },
});

const setTerms = serverCommand({
  input: z.object({
    currency: z.enum(currencies).optional(),
    limit: moneySchema.nullish(),
    prices: z.record(recordIdSchema, moneySchema.nullable()),
  }),
  who: 'admin',
  decide(records, changed) {
    const held = registerTermsOf(records);
    const prices = pick({ ...held.prices, ...changed.prices }, Object.keys(records.package));
    return { put: [{ ...held, ...changed, prices }] };
  },
});

// It names the value that was approved, so a rise that the admin has not seen is not covered.
const approve = serverCommand({
  input: grantSchema.extend({ memberId: recordIdSchema, value: z.int() }),
  who: 'admin',
  decide(records, { memberId: id, ...given }, { actor, now }) {
    const [line, { currency }] = [registerLineOf(records, id), registerTermsOf(records)];
    if (line?.member.id !== id) return refuse('That person is no longer on the register');
    if (!line.owed) return refuse(`${line.member.name} no longer needs approval`);
    if (line.value !== given.value) {
      return refuse(
        `The value is now ${formatMoney(line.value, currency)}. Check it, then approve again.`,
      );
    }
    const grant = {
      ...given,
      recordedBy: actor.id,
      at: now,
      currency,
      coversOfficial: line.isOfficial,
    };
    return { put: [{ kind: 'approval', id, grants: [...line.grants, grant] }] };
  },
});

export const guestCommands = {
  'affiliation.edit': editAffiliation,
  'host.assign': assignHost,
  'register.setTerms': setTerms,
  'register.approve': approve,
};
