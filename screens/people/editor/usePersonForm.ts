import { compact } from 'es-toolkit';
import { useState } from 'react';

import { editBetween } from '@/data/frame/edit';
import {
  noDetails,
  type PersonDetails,
  type PersonForm,
  personFormSchema,
} from '@/data/people/details';
import { detailsOf } from '@/data/people/person';
import { displayPhone } from '@/data/people/phone';
import type { Member } from '@/data/people/records';
import { homeCountry } from '@/device/region';
import { type Fields, useFields } from '@/hooks/useFields';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';
import { askAfterOutbox } from '@/store/tripRequests';

import { useGoBack } from '../../shared/useGoBack';
import { useAfterRemoval } from '../leaving/useAfterRemoval';

/** Edits `member`, or makes a substitute for `leaver`, or else adds someone. */
export function usePersonForm(
  member: Member | undefined,
  leaver: Member | undefined,
  editCommand: 'member.edit' | 'party.editDetails' = 'member.edit',
): Fields<PersonForm> {
  const { tripId, records } = useTrip();
  const [goBack, toast] = [useGoBack(), useToast()];
  const afterReplacing = useAfterRemoval(compact([leaver]), 'Replaced');
  const [before] = useState(() => (member ? detailsOf(records, member) : noDetails));

  return useFields<PersonForm, PersonDetails, unknown>({
    schema: personFormSchema,
    initial: {
      ...before,
      phoneE164: displayPhone(before.phoneE164),
      emergencyPhoneE164: displayPhone(before.emergencyPhoneE164),
      country: homeCountry(),
    },
    send(details, id) {
      if (leaver)
        return askAfterOutbox(
          tripId,
          { name: 'member.replace', input: { memberId: leaver.id, substitute: details } },
          id,
        );
      if (member)
        return queueCommand(tripId, {
          name: editCommand,
          input: { memberId: member.id, ...editBetween(before, details) },
        });
      return queueCommand(tripId, { name: 'member.add', input: { people: [details] } });
    },
    onDone(_result, { name }) {
      if (leaver) return afterReplacing();
      if (!member) toast({ message: `Added ${name}` });
      goBack();
    },
  });
}
