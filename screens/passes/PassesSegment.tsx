import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { checkIsCleared } from '@/data/clients/register';
import type { Item } from '@/data/itinerary/records';
import { describePackage } from '@/data/packages/words';
import { passesTo, withoutPass } from '@/data/passes/passes';
import { doubtAbout, tiersOf } from '@/data/passes/tiers';
import { countOfPasses } from '@/data/passes/words';
import { countOf } from '@/data/text/plural';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ApprovalsWanted } from '../clients/ApprovalsWanted';
import { PersonToPlace } from '../shared/PersonToPlace';
import { ChooseSeatSheet } from './ChooseSeatSheet';

/** What is held for a fixture, how much is given out, and who still has no pass. */
export function PassesSegment({ fixture }: { fixture: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records, canEdit } = useTrip();
  const sheets = useSheets<'give'>();
  const [memberId, setMemberId] = useState('');
  const here = { tripId, fixtureId: fixture.id };
  const tiers = tiersOf(records, fixture.id);
  const { without, passes, doubtful } = useMemo(() => {
    const given = passesTo(records, fixture.id);
    return {
      without: withoutPass(records, fixture),
      passes: given,
      doubtful: given.filter(
        (pass) => doubtAbout(records, fixture, pass) && !checkIsCleared(records, pass.memberId),
      ),
    };
  }, [records, fixture]);

  const overview = (
    <>
      {without.length > 0 && (
        <Callout
          tone="alarm"
          icon={Ticket}
          title={`${countOf(without.length, 'person has', 'people have')} no pass`}
          onPress={canEdit ? () => navigate('SeatEveryone', here) : undefined}
        />
      )}
      <ApprovalsWanted
        memberIds={[...without.map(({ id }) => id), ...passes.map((pass) => pass.memberId)]}
      />
      {doubtful[0] && (
        <Callout
          icon={ArrowLeftRight}
          title={`${countOfPasses(doubtful.length)} to check`}
          detail="The holder has another package, or is not going."
          onPress={() => navigate('Seats', { ...here, filter: 'check' })}
        />
      )}
      <View>
        <GroupLabel label="Tiers" note="Given out" />
        {tiers.map(({ packageId, name, detail, given, held }) => (
          <QuotaRow
            key={packageId}
            title={name}
            detail={detail}
            taken={given}
            total={held}
            onPress={() => navigate('Seats', { ...here, tier: packageId ?? '' })}
          />
        ))}
      </View>
      <ChipRow label="Seat tools">
        {canEdit && (
          <Chip
            role="button"
            icon={Plus}
            label="More seats"
            onPress={() => navigate('SeatsEditor', here)}
          />
        )}
        <Chip
          role="button"
          icon={TicketCheck}
          label={`${passes.filter(({ isHandedOver }) => isHandedOver).length} of ${passes.length} handed over`}
          onPress={() => navigate('Seats', here)}
        />
      </ChipRow>
    </>
  );

  return (
    <>
      <LongList
        rows={without}
        keyOf={({ id }) => id}
        renderRow={(member, index) => (
          <>
            {index === 0 && <GroupLabel label="Without a pass" />}
            <PersonToPlace
              member={member}
              detail={describePackage(records, member.id)}
              alert={checkIsCleared(records, member.id) && 'Needs approval'}
              verb="Give pass"
              onPlace={() => {
                setMemberId(member.id);
                sheets.open('give');
              }}
            />
          </>
        )}
        header={
          tiers.length > 0 ? (
            overview
          ) : (
            <NothingYet
              icon={Ticket}
              title="No seats yet"
              detail="Enter the seats, suite or standing places that you hold. Everyone then sees their own gate and seat."
            />
          )
        }
      />
      <ChooseSeatSheet {...sheets.props('give')} fixture={fixture} memberId={memberId} />
    </>
  );
}
