import { intersection } from 'es-toolkit';
import { z } from 'zod';

import { legWithId } from '@/data/flights/legs';
import { connectionsAffected, offersOnRebooking, type Rebooking } from '@/data/flights/rebooking';
import type { Leg } from '@/data/flights/records';
import { offerWords, type TransferOffer } from '@/data/flights/transferOffer';
import { ridesOf } from '@/data/flights/transfers';
import { legName, routeWords } from '@/data/flights/words';
import type { TripRecords } from '@/data/frame/records';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { tripOf } from '@/data/trips/trip';
import { type Fields, useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { chosenPeople } from '../chosenPeople';

type Choices = {
  memberIds: string[];
  /** The admin's answers to what is suggested, by a connecting leg's id or a transfer's side. */
  answers: Record<string, boolean>;
  tell: boolean;
};

type Suggestion = { id: string; label: string; detail: string; isOn: boolean };

type Plan = { suggestions: Suggestion[]; alsoLegIds: string[]; offers: TransferOffer[] };

function planFor(records: TripRecords, rebooking: Rebooking, answers: Choices['answers']): Plan {
  const connections = connectionsAffected(records, rebooking).map(({ leg, stillFits }) => ({
    leg,
    id: leg.id,
    label: `Also take them off ${legName(leg)}`,
    detail: dotted('Their connection', routeWords(leg)),
    isOn: answers[leg.id] ?? !stillFits,
  }));
  const alsoLeft = connections.flatMap(({ leg, isOn }) => (isOn ? leg : []));

  const usesTransfers = Object.values(records.leg).some(
    (leg) => leg.transfers.length > 0 || ridesOf(leg, records).length > 0,
  );
  const transfers = offersOnRebooking(records, rebooking, alsoLeft).map((offer) => {
    const { title, detail } = offerWords(
      offer,
      rebooking.memberIds.length,
      tripOf(records).timeZone,
    );
    return {
      offer,
      id: offer.side,
      label: title,
      detail,
      isOn: answers[offer.side] ?? usesTransfers,
    };
  });

  return {
    suggestions: [...connections, ...transfers],
    alsoLegIds: alsoLeft.map(({ id }) => id),
    offers: transfers.flatMap(({ offer, isOn }) => (isOn ? offer : [])),
  };
}

const NO_PLAN: Plan = { suggestions: [], alsoLegIds: [], offers: [] };

export function useRebooking(
  { navigation, route: { params } }: ScreenProps<'Rebook'>,
  from: Leg,
): { form: Fields<Choices>; to: Leg | undefined; suggestions: Suggestion[] } {
  const { tripId, records } = useTrip();
  const toast = useToast();
  const to = legWithId(records, params.toLegId);
  const planOf = ({ memberIds, answers }: Choices): Plan =>
    to ? planFor(records, { from, to, memberIds }, answers) : NO_PLAN;

  const form = useFields({
    schema: z.custom<Choices>(),
    initial: {
      memberIds: intersection(from.travellerIds, chosenPeople(params) ?? from.travellerIds),
      answers: {},
      tell: true,
    },
    send(choices) {
      const [{ memberIds, tell }, { alsoLegIds, offers }] = [choices, planOf(choices)];
      const input = {
        fromLegId: from.id,
        toLegId: to?.id ?? '',
        alsoLegIds,
        memberIds,
        offers,
        tell,
      };
      return queueCommand(tripId, { name: 'leg.rebook', input });
    },
    onDone(_, { memberIds }) {
      navigation.goBack();
      toast({ message: `Moved ${countOfPeople(memberIds.length)} to ${legName(to)}` });
    },
  });

  return { form, to, suggestions: planOf(form.values).suggestions };
}
