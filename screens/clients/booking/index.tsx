import { compact, uniq } from 'es-toolkit';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sportArt } from '@/components/art/sportArt';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Headline } from '@/components/ui/Headline';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { bookingOf, organisationOf } from '@/data/clients/booking';
import { hostOf } from '@/data/clients/hosts';
import { ADMINS } from '@/data/frame/keys';
import { listAudienceMembers } from '@/data/people/audience';
import { byName } from '@/data/people/members';
import { displayPhone } from '@/data/people/phone';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

import { CallButton } from '../../shared/CallButton';
import { PersonRow } from '../../shared/PersonRow';
import { PlainPage } from '../../shared/PlainPage';
import { PrivacyPanel } from './PrivacyPanel';

export function BookingScreen({ navigation }: ScreenProps<'Booking'>): ReactElement {
  const { tripId, trip, records, me, canEdit } = useTrip();
  const { travelCompany, reference, helpline } = bookingOf(records);
  const reach = useReach();
  const host = hostOf(records, me.id);
  const helpers = uniq(compact([host, ...byName(listAudienceMembers([ADMINS], records))])).filter(
    ({ id }) => id !== me.id,
  );
  const edit = (): void => navigation.navigate('BookingEditor', { tripId });

  return (
    <PlainPage
      eyebrow={organisationOf(records) || trip.name}
      title="Booking and help"
      footer={
        canEdit && (
          <ActionButton
            variant={helpline ? 'outline' : 'lime'}
            icon={Pencil}
            label="Edit booking"
            onPress={edit}
          />
        )
      }
    >
      {travelCompany || reference || helpline ? (
        <Panel variant="navy" art={sportArt[trip.sport]} style={styles.card}>
          <Headline
            variant="heading"
            eyebrow="Booked with"
            title={travelCompany || 'Your travel company'}
            detail={reference && `Reference ${reference}`}
          />
          {helpline !== '' && (
            <>
              <Headline
                variant="rowTitle"
                eyebrow="24-hour number"
                title={displayPhone(helpline)}
              />
              <ActionButton
                icon={Phone}
                label="Call at any hour"
                onPress={() => reach.call(helpline)}
              />
            </>
          )}
        </Panel>
      ) : (
        <NothingYet
          icon={LifeBuoy}
          title="No booking details yet"
          detail={
            canEdit
              ? 'Add the travel company’s 24-hour number, and everyone has it without a signal.'
              : 'If you need help, ask an organiser.'
          }
        />
      )}
      {helpers.length > 0 && (
        <View>
          <GroupLabel label="On the trip" />
          {helpers.map((member) => (
            <PersonRow
              key={member.id}
              member={member}
              detail={member === host ? 'Your host' : 'Organiser'}
              trailing={<CallButton member={member} />}
            />
          ))}
        </View>
      )}
      <PrivacyPanel />
    </PlainPage>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
