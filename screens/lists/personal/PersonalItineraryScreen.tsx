import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListHeading } from '@/components/ui/ListHeading';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { SideBySide } from '@/components/ui/SideBySide';
import { printedItinerary } from '@/data/lists/personal/letters';
import { itineraryAddress } from '@/data/lists/personal/mailCommand';
import { personalItinerary } from '@/data/lists/personal/personalItinerary';
import { getParticipants } from '@/data/people/participants';
import { sharePdf } from '@/device/printing';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { PersonGone } from '../../people/PersonGone';
import { PlainPage } from '../../shared/PlainPage';
import { ConfirmMail } from './ConfirmMail';

export function PersonalItineraryScreen({ route }: ScreenProps<'PersonalItinerary'>): ReactElement {
  const { records, canEdit } = useTrip();
  const [sheets, toast] = [useSheets<'mail'>(), useToast()];
  const member = getParticipants(records).find(({ id }) => id === route.params.memberId);
  if (!member) return <PersonGone />;

  const parts = personalItinerary(records, member);
  const address = itineraryAddress(records, member);
  const share = (): Promise<void> =>
    sharePdf(printedItinerary(records, member, Date.now())).catch(() =>
      toast({ message: 'This device could not share the PDF' }),
    );

  return (
    <PlainPage
      eyebrow="Personal itinerary"
      title={member.name}
      detail={address || 'No e-mail address'}
      scroll={false}
      footer={
        <SideBySide>
          {canEdit && address !== '' && (
            <ActionButton
              variant="outline"
              icon={Mail}
              label="E-mail it"
              onPress={() => sheets.open('mail')}
            />
          )}
          <ActionButton icon={Share} label="Share PDF" onPress={share} />
        </SideBySide>
      }
    >
      <LongList
        rows={parts}
        keyOf={({ heading }) => heading}
        empty={
          <NothingYet
            title="Nothing planned for them yet"
            detail="Add to the itinerary, or give them a flight or a room."
          />
        }
        renderRow={({ heading, lines }) => (
          <ListHeading label={heading}>
            <Panel rows>
              {lines.map(({ when, what, details }, index) => (
                <ListRow
                  key={index}
                  title={what}
                  detail={[when, ...details].join('\n')}
                  hairline={index < lines.length - 1}
                />
              ))}
            </Panel>
          </ListHeading>
        )}
      />
      <ConfirmMail {...sheets.props('mail')} members={[member]} />
    </PlainPage>
  );
}
