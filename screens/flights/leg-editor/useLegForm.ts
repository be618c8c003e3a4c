import { useState } from 'react';

import {
  blankLegForm,
  type LegForm,
  legFormOf,
  legFormSchema,
  reportedFor,
} from '@/data/flights/form';
import { legFieldsOf, legFor, legWithId } from '@/data/flights/legs';
import { directions, type FlightFacts, type Leg } from '@/data/flights/records';
import type { NewLeg } from '@/data/flights/schema';
import { legName } from '@/data/flights/words';
import type { OfflineCommandName, Order } from '@/data/frame/commands';
import { editBetween } from '@/data/frame/edit';
import { isRefusal } from '@/data/frame/refusal';
import { filterParticipantIds } from '@/data/people/participants';
import { type Fields, useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { useGoBack } from '../../shared/useGoBack';
import { chosenPeople } from '../chosenPeople';

type LegEditing = { form: Fields<LegForm>; opened: Leg | undefined; reported: FlightFacts };

export function useLegForm({
  navigation,
  route: { params },
}: ScreenProps<'LegEditor'>): LegEditing {
  const { tripId, trip, records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  // An edit is measured from the leg as it was when opened, whatever arrives in the meantime.
  const [opened] = useState(legWithId(records, params.legId));
  const leaving = legWithId(records, params.rebooking);

  function blank(): LegForm {
    const direction =
      leaving?.direction ?? directions.find((each) => each === params.direction) ?? 'in';
    const date = leaving?.date ?? (direction === 'home' ? trip.endDate : trip.startDate);
    return blankLegForm(date, direction, filterParticipantIds(records, chosenPeople(params) ?? []));
  }

  function orderFor(asked: NewLeg): Order<OfflineCommandName> {
    if (!opened) return { name: 'leg.add', input: asked };
    const edit = editBetween(legFieldsOf(opened), legFieldsOf(asked));
    return { name: 'leg.edit', input: { legId: opened.id, ...edit } };
  }

  const form = useFields({
    schema: legFormSchema(opened),
    initial: opened ? legFormOf(opened) : blank(),
    send: (asked) => queueCommand(tripId, orderFor(asked)),
    onDone(_, asked) {
      const saved = legFor(records.leg, asked, 0);
      if (opened || isRefusal(saved)) return goBack();
      if (leaving)
        return navigation.popTo(
          'Rebook',
          { tripId, legId: leaving.id, toLegId: saved.id },
          { merge: true },
        );
      navigation.replace('Leg', { tripId, legId: saved.id });
      if (records.leg[saved.id]) toast({ message: `${legName(saved)} was already on the trip` });
    },
  });

  return { form, opened, reported: reportedFor(form.values, opened) };
}
