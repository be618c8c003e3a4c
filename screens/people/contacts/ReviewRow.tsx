import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { Words } from '@/components/ui/Words';
import { firstError, type ReviewedContact } from '@/data/people/contactReview';
import { displayPhone } from '@/data/people/phone';
import { dotted } from '@/data/text/join';

type Props = { reviewed: ReviewedContact; onCorrect: () => void; onLeaveOut: () => void };

export function ReviewRow({ reviewed, onCorrect, onLeaveOut }: Props): ReactElement {
  const { contact, details, note } = reviewed;
  const name = contact.name || 'No name';

  return (
    <ListRow
      leading={<Monogram name={contact.name} />}
      title={name}
      detail={
        details
          ? dotted(displayPhone(details.phoneE164), details.email)
          : dotted(contact.phoneE164, contact.email)
      }
      onPress={onCorrect}
      trailing={<IconButton icon={X} label={`Leave out ${name}`} onPress={onLeaveOut} />}
      alert={firstError(reviewed)}
    >
      {note ? <Words variant="label">{note}</Words> : null}
    </ListRow>
  );
}
