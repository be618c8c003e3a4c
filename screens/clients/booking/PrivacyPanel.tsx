import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Panel } from '@/components/ui/Panel';
import { bookingOf, organisationOf } from '@/data/clients/booking';
import { privacies, type Privacy } from '@/data/clients/records';
import { whoSeesDetails } from '@/data/clients/words';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../../shared/ConfirmCommand';

const consequences: Record<Privacy, string> = {
  discreet:
    'Other people’s numbers, e-mails, rooms, diets and locations come off each traveller’s phone when it next connects.',
  open: 'Everyone sees the number, e-mail, room and diet of each adult who has joined. An update tells them so.',
};

export function PrivacyPanel(): ReactElement {
  const { records, canEdit } = useTrip();
  const sheets = useSheets<Privacy>();
  const { privacy } = bookingOf(records);
  const other = privacy === 'open' ? 'discreet' : 'open';

  return (
    <>
      <GroupLabel label="Who sees what" />
      <Panel variant="well" rows>
        <FactRow
          icon={privacy === 'open' ? Eye : EyeOff}
          title={`This trip is ${privacy}`}
          detail={whoSeesDetails({ privacy, organisation: organisationOf(records) })}
          hairline={canEdit}
        />
        {canEdit && (
          <FactRow
            icon={ArrowLeftRight}
            title={`Make it ${other}`}
            hairline={false}
            onPress={() => sheets.open(other)}
          />
        )}
      </Panel>
      {privacies.map((each) => (
        <ConfirmCommand
          key={each}
          {...sheets.props(each)}
          variant={each === 'open' ? 'danger' : 'lime'}
          title={`Make this trip ${each}?`}
          consequence={consequences[each]}
          confirmLabel={`Switch to ${each}`}
          order={{ name: 'booking.setPrivacy', input: { privacy: each } }}
        />
      ))}
    </>
  );
}
