import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Salad from 'lucide-react-native/icons/salad';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { EmailText } from '@/components/ui/EmailText';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { isChild, whoToCall } from '@/data/parties/parties';
import { detailsOf } from '@/data/people/person';
import { displayPhone } from '@/data/people/phone';
import type { Member } from '@/data/people/records';
import type { Reach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

import { CallButton } from '../../shared/CallButton';

type Props = { member: Member; reach?: Reach };

export const NOT_GIVEN = 'None given';

export function PersonFacts({ member, reach }: Props): ReactElement {
  const { records, me } = useTrip();
  const { name, phoneE164, email, dietary } = detailsOf(records, member);
  const diet = member.id in records.stay && (
    <FactRow icon={Salad} title={dietary || NOT_GIVEN} detail="Dietary notes" hairline={false} />
  );

  if (isChild(records, member.id)) {
    const adult = whoToCall(records, member);
    return (
      <Panel rows>
        <FactRow
          icon={HeartHandshake}
          title={adult.name}
          detail="Named adult"
          trailing={adult.id !== me.id && <CallButton member={member} />}
        />
        {diet}
      </Panel>
    );
  }

  return (
    <Panel rows>
      <FactRow
        icon={Smartphone}
        title={displayPhone(phoneE164) || NOT_GIVEN}
        detail="Mobile"
        trailing={
          reach &&
          phoneE164 !== '' && (
            <>
              <IconButton
                variant="outline"
                icon={MessageSquare}
                label={`Text ${name}`}
                onPress={() => reach.text(phoneE164)}
              />
              <IconButton
                variant="lime"
                icon={Phone}
                label={`Call ${name}`}
                onPress={() => reach.call(phoneE164)}
              />
            </>
          )
        }
      />
      <FactRow
        icon={Mail}
        title={email ? <EmailText address={email} /> : NOT_GIVEN}
        detail="E-mail"
        hairline={diet !== false}
        trailing={
          reach &&
          email !== '' && (
            <IconButton
              variant="outline"
              icon={Send}
              label={`E-mail ${name}`}
              onPress={() => reach.email(email)}
            />
          )
        }
      />
      {diet}
    </Panel>
  );
}
