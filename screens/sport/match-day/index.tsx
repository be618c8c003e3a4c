import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Page } from '@/components/ui/Page';
import { QuietLine } from '@/components/ui/QuietLine';
import { claimOf } from '@/data/experiences/claims';
import { describePlacesFor } from '@/data/experiences/words';
import type { Item } from '@/data/itinerary/records';
import { ownItems } from '@/data/itinerary/schedule';
import { describeMeeting } from '@/data/itinerary/words';
import { passesCarriedBy } from '@/data/parties/travel';
import { keysOf } from '@/data/people/access';
import { findFixture, fixturesOf } from '@/data/sport/fixtures/fixtures';
import { dayPlanOf, rideBackIn } from '@/data/sport/fixtures/matchDay';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ItemNotes } from '../../itinerary/item-detail/ItemNotes';
import { ItemGone } from '../../itinerary/ItemGone';
import { OwnPass } from '../../passes/OwnPass';
import { GoingFacts } from '../fixture/GoingFacts';
import { PlanRows } from '../fixture/PlanRows';
import { Countdown } from './Countdown';
import { MatchDayHeader } from './MatchDayHeader';

/** All that one person needs at the ground, from records that are already on their phone. */
export function MatchDayScreen({ navigation, route }: ScreenProps<'MatchDay'>): ReactElement {
  const { trip, records, me } = useTrip();
  const now = useNow();
  const fixture = findFixture(records, route.params.fixtureId);
  if (!fixture) return <ItemGone />;

  const own = new Set(ownItems(records, keysOf(me, records)));
  const isShown = (item: Item): boolean =>
    item === fixture || own.has(item) || claimOf(records, item.id, me.id) !== undefined;
  const plan = dayPlanOf(fixture, records).filter(isShown);
  const fixtures = fixturesOf(records).filter(isShown);
  const describe = (item: Item): string =>
    dotted(
      describePlacesFor(me, item, records, now),
      describeMeeting(item, trip.timeZone) || item.venueName,
    );

  return (
    <Page surface="band" headerScrolls header={<MatchDayHeader fixture={fixture} />}>
      {fixtures.length > 1 && (
        <ChipRow label="Fixtures">
          {fixtures.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              selected={id === fixture.id}
              onPress={() => navigation.setParams({ fixtureId: id })}
            />
          ))}
        </ChipRow>
      )}
      <Countdown fixture={fixture} />
      {passesCarriedBy(records, fixture.id, me).length > 0 ? (
        <OwnPass fixture={fixture} />
      ) : (
        <QuietLine icon={Ticket} label="Your gate and seat show here once you have a pass" />
      )}
      <View>
        <GoingFacts
          fixture={fixture}
          wear={fixture.dressCode}
          rideBack={rideBackIn(plan, fixture)}
        />
      </View>
      {plan.length > 1 && (
        <View>
          <GroupLabel label="Your day" note={`${trip.city} time`} />
          <PlanRows fixture={fixture} plan={plan} describe={describe} />
        </View>
      )}
      <ItemNotes item={fixture} />
    </Page>
  );
}
