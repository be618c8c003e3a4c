import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Lookalike } from '@/data/lists/importing/matching';
import type { PersonDetails } from '@/data/people/details';
import { detailsOf } from '@/data/people/person';
import { displayPhone } from '@/data/people/phone';
import { describeRoom } from '@/data/rooms/words';
import { dotted } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';

import type { DraftProps } from './draft';

type Props = DraftProps & { lookalike: Lookalike; onClose: () => void };

export function WhoIsItSheet({
  lookalike: { guest, members },
  draft,
  onChange,
  onClose,
}: Props): ReactElement {
  const { records } = useTrip();
  const contactOf = ({ email, phoneE164 }: Pick<PersonDetails, 'email' | 'phoneE164'>): string =>
    dotted(email, displayPhone(phoneE164));

  return (
    <OptionSheet
      visible
      eyebrow={`Row ${guest.row}`}
      title={`Who is ${guest.name}?`}
      options={[
        ...members.map((member) => ({
          value: member.id,
          label: `${member.name}, who is on the trip`,
          detail: dotted(
            contactOf(detailsOf(records, member)),
            records.affiliation[member.id]?.company,
            describeRoom(records, member.id),
          ),
        })),
        {
          value: '',
          label: 'Someone new',
          detail: dotted(contactOf(guest), guest.company, guest.room && `Room ${guest.room}`),
        },
      ]}
      onChoose={(id) => onChange({ identities: { ...draft.identities, [guest.row]: id || null } })}
      onClose={onClose}
    />
  );
}
