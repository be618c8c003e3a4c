import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Salad from 'lucide-react-native/icons/salad';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import type { PersonDetails } from '@/data/people/details';
import { displayPhone } from '@/data/people/phone';
import type { Reach } from '@/hooks/useReach';

type Props = { details: PersonDetails; reach?: Reach };

export const NOT_GIVEN = 'None given';

export function PersonFacts({
  details: { name, phoneE164, email, dietary },
  reach,
}: Props): ReactElement {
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
      <FactRow icon={Salad} title={dietary || NOT_GIVEN} detail="Dietary notes" hairline={false} />
    </Panel>
  );
}
