import type { z } from 'zod';

import type { Person, Profile } from '../account/profile';
import type { AlertTopic } from '../account/topics';
import type { Member } from '../people/records';
import type { Instant } from '../time/instant';
import type { Answer, ReadMarker } from '../updates/records';
import type { Delivery } from './delivery';
import { type Changes, mergeChanges, type TripRecords } from './records';
import type { Refusal } from './refusal';

/** Who may run a command. Phones cannot send one that is the server's. */
export type Who = 'owner' | 'admin' | 'member' | 'anyone' | 'server';

/** What the server can reach beyond the trip's records before a command is decided. */
export type Outside = {
  /** Nothing until the user has saved a profile. */
  caller(): Promise<Person | undefined>;
  profile: (uid: string) => Promise<Profile | undefined>;
  unusedInviteCode(): Promise<string>;
  /** Another trip's records, or nothing unless the caller is one of its admins. */
  tripRunByCaller(tripId: string): Promise<TripRecords | undefined>;
  answers(headcountId: string): Promise<Answer[]>;
  readMarkers(): Promise<ReadMarker[]>;
  /** Returns the `uids` that have a registered push device and have not muted `topic`. */
  pushable(uids: string[], topic: AlertTopic): Promise<string[]>;
  eraseTrip(): Promise<void>;
};

export type Context<Actor = Member, Facts = unknown> = {
  actor: Actor;
  facts: Facts;
  now: Instant;
  /** When the user acted, which is earlier than now for a command that waited offline. */
  madeAt: Instant;
  /** The number of the commit that this will be part of. */
  seq: number;
  newId: () => string;
};

/** Reaches members by push, unless they have turned its topic off, and by e-mail when it is urgent. */
export type Alert = {
  topic: AlertTopic;
  memberIds: string[];
  title: string;
  body: string;
  urgent: boolean;
  /** Where in the trip it leads, if not where its topic does. */
  link?: string;
};

/** Alerts are for members. Deliveries are for addresses, whose owners may not be on the trip. */
export type Decision = Changes & { alerts?: Alert[]; deliveries?: Delivery[] };

export const mergeDecisions = (...all: Decision[]): Decision => ({
  ...mergeChanges(...all),
  alerts: all.flatMap(({ alerts = [] }) => alerts),
  deliveries: all.flatMap(({ deliveries = [] }) => deliveries),
});

/** A waiting command as its author would recognise it, with what they typed. */
export type Description = { title: string; typed: { label: string; text: string }[] };

type ActorOf<W extends Who> = W extends 'anyone' | 'server' ? Member | undefined : Member;

type Command<Input = unknown, W extends Who = Who, Facts = unknown> = {
  input: z.ZodType<Input>;
  who: W;
  /** An archived trip refuses every other command. */
  worksWhenArchived?: true;
  decide(
    records: TripRecords,
    input: Input,
    context: Context<ActorOf<W>, Facts>,
  ): Decision | Refusal;
};

export type ServerCommand<Input = unknown, W extends Who = Who, Facts = unknown> = Command<
  Input,
  W,
  Facts
> & { gather?(outside: Outside, input: Input, records: TripRecords): Promise<Facts> };

export type OfflineCommand<Input = unknown, W extends Who = Who> = Command<Input, W> & {
  describe(records: TripRecords, input: Input): Description;
};

/** A command that only the server decides, so it needs a connection. */
export const serverCommand = <Input, W extends Who, Facts = undefined>(
  command: ServerCommand<Input, W, Facts>,
): ServerCommand<Input, W, Facts> & { waitsOffline: false } => ({
  ...command,
  waitsOffline: false,
});

/** A command that the phone decides first, so it shows at once and can wait in the outbox. */
export const offlineCommand = <Input, W extends Who>(
  command: OfflineCommand<Input, W>,
): OfflineCommand<Input, W> & { waitsOffline: true } => ({ ...command, waitsOffline: true });
