import { z } from 'zod';

import { offlineCommand } from '../frame/command';
import { recordIdSchema } from '../frame/ids';
import { refuse } from '../frame/refusal';
import { listedBriefly } from '../text/join';
import { declining } from './declining';
import { describeDetails, detailsSchema } from './details';
import { checkRoomFor, MAX_MEMBERS, NOT_ON_TRIP } from './members';
import { newPerson } from './person';

const add = offlineCommand({
  input: z.object({
    people: z.array(detailsSchema()).min(1).max(MAX_MEMBERS, `A trip takes ${MAX_MEMBERS} people`),
  }),
  who: 'admin',
  decide: (records, { people }, { newId }) =>
    checkRoomFor(records, people.length) ?? {
      put: people.flatMap((details) => newPerson(newId(), details)),
    },
  describe: (_records, { people }) => ({
    title: `Add ${listedBriefly(people.map(({ name }) => name))}`,
    typed: people.flatMap(describeDetails).filter(({ text }) => text !== ''),
  }),
});

// For an answer that reached the admin outside the app. Someone who has joined leaves instead.
const setRsvp = offlineCommand({
  input: z.object({ memberId: recordIdSchema, rsvp: z.enum(['invited', 'declined']) }),
  who: 'admin',
  decide(records, { memberId, rsvp }) {
    const member = records.member[memberId];
    if (!member) return refuse(NOT_ON_TRIP);
    if (member.rsvp === 'joined') return refuse(`${member.name} has already joined`);
    return rsvp === 'declined' ? declining(records, [member]) : { put: [{ ...member, rsvp }] };
  },
  describe: (records, { memberId, rsvp }) => ({
    title: `Mark ${records.member[memberId]?.name} as ${rsvp}`,
    typed: [],
  }),
});

export const rosterCommands = { 'member.add': add, 'member.setRsvp': setRsvp };
