import Phone from 'lucide-react-native/icons/phone';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import type { PersonDetails } from '@/data/people/details';
import { displayPhone } from '@/data/people/phone';
import type { Reach } from '@/hooks/useReach';

import { NOT_GIVEN } from './PersonFacts';

type Props = { details: PersonDetails; reach: Reach };

export function AdminFacts({
  details: { emergencyName, emergencyPhoneE164: number, notes },
  reach,
}: Props): ReactElement {
  return (
    <>
      <GroupLabel label="Emergency contact" note="Organisers only" />
      <Panel variant="well" rows>
        <FactRow
          icon={ShieldPlus}
          title={emergencyName || (number ? 'No name given' : NOT_GIVEN)}
          detail={displayPhone(number)}
          hairline={false}
          trailing={
            number !== '' && (
              <IconButton
                variant="outline"
                icon={Phone}
                label="Call the emergency contact"
                onPress={() => reach.call(number)}
              />
            )
          }
        />
      </Panel>
      {notes !== '' && (
        <>
          <GroupLabel label="Notes" note="Organisers only" />
          <Panel variant="well">
            <Words selectable>{notes}</Words>
          </Panel>
        </>
      )}
    </>
  );
}
