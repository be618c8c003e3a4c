import {
  compact,
  difference,
  intersection,
  memoize,
  minBy,
  partition,
  sortBy,
  uniq,
  xor,
} from 'es-toolkit';

import { setsWhoStayTogether, sharesWithAnyone } from '../groups/together';
import { isChild, partyOf } from '../parties/parties';
import { getMemberNames } from '../people/memberNames';
import { listed } from '../text/join';
import { roomLists, roomsOf } from './beds';
import type { BedMove } from './moves';
import { type Lodgings, needsOf } from './nights';
import type { Room, RoomType } from './records';
import { MAX_BEDS } from './schema';
import { waitingFor } from './unhoused';
import { roomNoun } from './words';

export type Filling = {
  room: Room;
  /** Who has it already. */
  sleepers: string[];
  newcomers: string[];
  hasStrangers: boolean;
};

type FillProposal = { fillings: Filling[]; leftOut: string[][] };

type Options = { hotelId: string; pairsStrangers: boolean; only?: string[] };

const hasOneBed = ({ type }: Room): boolean =>
  type === 'single' || type === 'double' || type === 'suite';

const everyoneIn = ({ sleepers, newcomers }: Filling): string[] => [...sleepers, ...newcomers];

const spareIn = ({ room, sleepers, newcomers }: Filling): number =>
  room.capacity - sleepers.length - newcomers.length;

/** Those who have not said are taken to want what they share at another hotel. */
function typesWishedBy(records: Lodgings, memberIds: string[]): RoomType[] {
  const said = compact(memberIds.map((id) => needsOf(records, id).wishedType));
  if (said.length > 0) return said;
  const rooms = memberIds.flatMap((id) => roomsOf(records, id));
  return rooms.filter((room, index) => rooms.indexOf(room) < index).map(({ type }) => type);
}

const isOneBedFor = (set: string[], room: Room): boolean => set.length > 1 && hasOneBed(room);

const wouldRefuse = (records: Lodgings, set: string[], room: Room): boolean =>
  isOneBedFor(set, room) &&
  typesWishedBy(records, set).some((type) => type === 'twin' || type === 'triple');

/** The type that they asked for, then a bed each, then the snuggest, with suites kept till last. */
function bestEmptyRoom(records: Lodgings, fillings: Filling[], set: string[]): Filling | undefined {
  const wished = typesWishedBy(records, set);

  const fitting = fillings.filter(
    (filling) =>
      spareIn(filling) === filling.room.capacity &&
      spareIn(filling) >= set.length &&
      !wouldRefuse(records, set, filling.room),
  );
  return minBy(fitting, ({ room }) =>
    [
      !wished.includes(room.type),
      room.type === 'suite',
      isOneBedFor(set, room),
      room.capacity,
      !hasOneBed(room),
    ].reduce<number>((rank, drawback) => rank * (MAX_BEDS + 1) + Number(drawback), 0),
  );
}

/** Splits `set` to fit the largest empty room, if all its members are in parties. */
function splitParty(records: Lodgings, fillings: Filling[], set: string[]): string[][] {
  const emptyRooms = fillings.filter((filling) => everyoneIn(filling).length === 0);
  const maxCapacity = Math.max(0, ...emptyRooms.map(({ room }) => room.capacity));
  const isParty = set.every((id) => partyOf(records, id).length > 0);
  return isParty && maxCapacity > 1
    ? setsWhoStayTogether(records, set, { within: 'room', most: maxCapacity })
    : [set];
}

/** Moves nobody who has a room. People who want to share get one together, or are left out together. */
export function proposeFill(
  records: Lodgings,
  { hotelId, pairsStrangers, only }: Options,
): FillProposal {
  const fillings = roomLists(records, hotelId).map(({ room, people }): Filling => ({
    room,
    sleepers: people.map(({ id }) => id),
    newcomers: [],
    hasStrangers: false,
  }));
  const everyoneWaiting = waitingFor(records, hotelId).map(({ id }) => id);
  const waiting = intersection(everyoneWaiting, only ?? everyoneWaiting);
  const most = Math.max(
    2,
    ...fillings.filter((each) => spareIn(each) > 0).map(({ room }) => room.capacity),
  );
  const setsOf = (ids: string[]): string[][] =>
    setsWhoStayTogether(records, ids, { within: 'room', most });

  const homeOf = new Map(
    fillings.flatMap((filling) => filling.sleepers.map((id) => [id, filling])),
  );
  for (const set of setsOf([...waiting, ...homeOf.keys()])) {
    const [housed, newcomers] = partition(set, (id) => homeOf.has(id));
    const home = homeOf.get(housed[0] ?? '');
    const isTheirs = home && xor(home.sleepers, housed).length === 0;
    const suits =
      isTheirs && spareIn(home) >= newcomers.length && !wouldRefuse(records, set, home.room);
    if (suits) home.newcomers = newcomers;
  }

  const isEasy = memoize((id: string): boolean => {
    const { wishedType } = needsOf(records, id);
    return sharesWithAnyone(records, id) && wishedType !== 'double' && wishedType !== 'suite';
  });
  const mayPair = (set: string[]): boolean =>
    pairsStrangers && set.length === 1 && set.every(isEasy);
  const takesAStranger = (filling: Filling): boolean =>
    spareIn(filling) > 0 &&
    spareIn(filling) < filling.room.capacity &&
    !hasOneBed(filling.room) &&
    everyoneIn(filling).every(isEasy);

  const leftOut: string[][] = [];
  function assignRoom(set: string[]): void {
    const shared = mayPair(set) ? fillings.find(takesAStranger) : undefined;
    const hasAdult = set.some((id) => !isChild(records, id));
    const filling = shared ?? (hasAdult && bestEmptyRoom(records, fillings, set));
    if (shared) shared.hasStrangers = true;
    if (filling) {
      filling.newcomers.push(...set);
      return;
    }
    const subsets = splitParty(records, fillings, set);
    if (subsets.length > 1) subsets.forEach(assignRoom);
    else leftOut.push(set);
  }

  const rest = setsOf(
    difference(
      waiting,
      fillings.flatMap(({ newcomers }) => newcomers),
    ),
  );
  for (const set of sortBy(rest, [
    (ids) => -ids.length,
    (ids) => -typesWishedBy(records, ids).length,
    (ids) => Number(mayPair(ids)),
  ])) {
    assignRoom(set);
  }
  return { fillings: fillings.filter(({ newcomers }) => newcomers.length > 0), leftOut };
}

/** What an organiser should look at before agreeing to a room. */
export function doubtsAbout(records: Lodgings, filling: Filling): string[] {
  const { room, newcomers } = filling;
  const everyone = everyoneIn(filling);
  const wished = typesWishedBy(records, everyone);
  const missed = difference(
    uniq(newcomers.flatMap((id) => needsOf(records, id).shareWith)),
    everyone,
  );
  return compact([
    missed.length > 0 && `Asked to share with ${listed(getMemberNames(records, missed))}`,
    wished[0] && !wished.includes(room.type) && `Asked for a ${roomNoun(wished[0])}`,
    wished.length === 0 && everyone.length > 1 && hasOneBed(room) && 'One bed',
  ]);
}

export const movesFor = (fillings: Filling[]): BedMove[] =>
  fillings.flatMap(({ room, newcomers }) =>
    newcomers.map((memberId) => ({ memberId, from: null, to: room.id })),
  );
