import { difference, groupBy, partition } from 'es-toolkit';

import type { TripRecords } from '../frame/records';
import { isChild } from '../parties/parties';
import { byName, membersAmong } from '../people/members';
import { getParticipants } from '../people/participants';
import type { Member } from '../people/records';
import { countOf, countOfPeople } from '../text/plural';
import { normalizeText } from '../text/search';
import { affiliationOf, hostOf } from './hosts';
import { registerLines, registerTermsOf, registrantId } from './register';
import { describeLimit } from './words';

export type GuestView = 'hosts' | 'companies' | 'register';

export type GuestSection = {
  id: string;
  label: string;
  note: string;
  people: Member[];
  hostId?: string;
};

export const NO_HOST = 'No host';

const sectionOf = (id: string, label: string, people: Member[]): GuestSection => ({
  id,
  label,
  note: countOf(people.length, 'guest'),
  people,
});

/** Blind to case and accents, so "Lumen SpA" and "lumen spa" are one. Those with no name come last. */
export function gatherBy<T>(
  all: T[],
  nameFor: (each: T) => string,
  blank: string,
): { name: string; entries: T[] }[] {
  const [named, unnamed] = partition(all, (each) => nameFor(each) !== '');
  const sets = Object.entries(groupBy(named, (each) => ` ${normalizeText(nameFor(each))}`)).flatMap(
    ([id, entries]) => entries.slice(0, 1).map((first) => ({ id, name: nameFor(first), entries })),
  );
  return [...byName(sets), { name: blank, entries: unnamed }].filter(
    ({ entries }) => entries.length > 0,
  );
}

export const listAttendingStaff = (records: TripRecords): Member[] =>
  getParticipants(records).filter(({ id }) => affiliationOf(records, id).isStaff);

export const adultGuests = (records: TripRecords): Member[] =>
  getParticipants(records).filter(
    ({ id }) => !affiliationOf(records, id).isStaff && !isChild(records, id),
  );

/** A companion has their own company, or else that of the guest whom they came with. */
export const companyOf = (records: TripRecords, id: string): string =>
  affiliationOf(records, id).company || affiliationOf(records, registrantId(records, id)).company;

function byHost(records: TripRecords): GuestSection[] {
  const { '': unhosted = [], ...hosted } = groupBy(
    adultGuests(records),
    ({ id }) => hostOf(records, id)?.id ?? '',
  );
  return [
    sectionOf('none', NO_HOST, unhosted),
    ...byName(membersAmong(records, Object.keys(hosted))).map(({ id, name }) => ({
      ...sectionOf(id, name, hosted[id] ?? []),
      hostId: id,
    })),
  ];
}

function byCompany(records: TripRecords): GuestSection[] {
  const staff = listAttendingStaff(records);
  const companies = gatherBy(
    difference(getParticipants(records), staff),
    ({ id }) => companyOf(records, id),
    'No company',
  );
  return [
    ...companies.map(({ name, entries }, index) => sectionOf(String(index), name, entries)),
    { id: 'staff', label: 'Staff', note: countOfPeople(staff.length), people: staff },
  ];
}

function byStanding(records: TripRecords): GuestSection[] {
  const [owed = [], cleared = []] = partition(
    registerLines(records),
    (line) => line.owed !== undefined,
  ).map((lines) => lines.map(({ member }) => member));
  return [
    { ...sectionOf('owed', 'Needs approval', owed), note: describeLimit(registerTermsOf(records)) },
    sectionOf('cleared', 'Cleared', partition(cleared, ({ id }) => id in records.approval).flat()),
  ];
}

const views = { hosts: byHost, companies: byCompany, register: byStanding };

export const guestSections = (records: TripRecords, view: GuestView): GuestSection[] =>
  views[view](records);
