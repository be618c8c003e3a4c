import { compact, partition } from 'es-toolkit';

import type { AlertTopic } from '../account/topics';
import type { Alert, Outside } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { carerIdOf } from '../parties/parties';
import { membersAmong } from '../people/members';
import type { Member } from '../people/records';
import { listed } from '../text/join';
import { countOfPeople } from '../text/plural';
import type { Instant } from '../time/instant';
import { hasTheApp } from './recipients';
import type { Chase } from './records';

type Call = Omit<Alert, 'memberIds' | 'urgent'> & { id: string; pushable: string[]; at: Instant };

/** The trip's users whom a push on this topic would be sent to. */
export const pushableOn = (
  outside: Outside,
  { member }: TripRecords,
  topic: AlertTopic,
): Promise<string[]> =>
  outside.pushable(
    compact(
      Object.values(member)
        .filter(hasTheApp)
        .map(({ uid }) => uid),
    ),
    topic,
  );

/** Pushes to those who can get a push, and e-mails the rest. A lead is chased for those in their care. */
export function chasing(
  records: TripRecords,
  people: Member[],
  { id, pushable, at, ...message }: Call,
): { put: Chase[]; alerts: Alert[] } {
  const chased = membersAmong(
    records,
    people.map((member) => carerIdOf(records, member.id) ?? member.id),
  );
  const uids = new Set<string | null>(pushable);
  const [pushed, others] = partition(chased, ({ uid }) => uids.has(uid));
  const [mailed, missed] = partition(others, (member) => !!records.contact[member.id]?.email);
  const alertTo = (members: Member[], urgent: boolean): Alert[] =>
    members.length === 0
      ? []
      : [{ ...message, memberIds: members.map((member) => member.id), urgent }];
  return {
    put: [
      {
        kind: 'chase',
        id,
        at,
        pushed: pushed.length,
        mailed: mailed.length,
        missed: missed.length,
      },
    ],
    alerts: [...alertTo(pushed, false), ...alertTo(mailed, true)],
  };
}

/** Says only what the server did: "Sent by push to 3 people and by e-mail to 1 person". */
export function describeChase({ pushed, mailed }: Chase): string {
  const ways = compact([
    pushed > 0 && `by push to ${countOfPeople(pushed)}`,
    mailed > 0 && `by e-mail to ${countOfPeople(mailed)}`,
  ]);
  return ways.length > 0 ? `Sent ${listed(ways)}` : 'The app has no way to reach them';
}
