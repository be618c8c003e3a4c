import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Salad from 'lucide-react-native/icons/salad';
import Send from 'lucide-react-native/icons/send';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { displayPhone } from '@/data/people/phone';
import type { Contact, Emergency, Stay } from '@/data/people/records';
import type { Reach } from '@/hooks/useReach';

type Props = { name: string; contact?: Contact; stay?: Stay; emergency?: Emergency; reach?: Reach };

const NOT_GIVEN = 'None given';

export function PersonFacts({ name, contact, stay, emergency, reach }: Props): ReactElement {
  const { phoneE164 = '', email = '' } = contact ?? {};
  return (
    <>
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
          title={email || NOT_GIVEN}
          detail="E-mail"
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
        <FactRow
          icon={Salad}
          title={stay?.dietary || NOT_GIVEN}
          detail="Dietary notes"
          hairline={false}
        />
      </Panel>

      {emergency && (
        <>
          <GroupLabel label="Emergency contact" note="Organisers only" />
          <Panel variant="well" rows>
            <FactRow
              icon={ShieldPlus}
              title={emergency.name || (emergency.phoneE164 ? 'No name given' : NOT_GIVEN)}
              detail={displayPhone(emergency.phoneE164)}
              hairline={false}
              trailing={
                reach &&
                emergency.phoneE164 !== '' && (
                  <IconButton
                    variant="outline"
                    icon={Phone}
                    label="Call the emergency contact"
                    onPress={() => reach.call(emergency.phoneE164)}
                  />
                )
              }
            />
          </Panel>
        </>
      )}
    </>
  );
}
