import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { CardHead } from '@/components/cards/CardHead';
import { Callout } from '@/components/ui/Callout';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { claimOf, hasPlace } from '@/data/experiences/claims';
import {
  describeClosing,
  describeOwnClaim,
  describePlacesLeft,
  describeSurprise,
  describeTakeUp,
} from '@/data/experiences/words';
import { clashesOf, describeClashes } from '@/data/itinerary/clashes';
import type { Item } from '@/data/itinerary/records';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

/** On an item's page: its places as this user may know them, or for an admin the way to limit them. */
export function PlacesPanel({ item }: { item: Item }): ReactNode {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin, canEdit } = useTrip();
  const now = useNow();
  const here = { tripId, itemId: item.id };
  const experience = records.experience[item.id];

  if (!experience) {
    return (
      canEdit &&
      item.type === 'experience' && (
        <Callout
          icon={Sparkles}
          title="Limit the places"
          detail="With a waiting list, or as a surprise"
          onPress={() => navigate('PlacesEditor', here)}
        />
      )
    );
  }
  if (item.state === 'cancelled' && !amAdmin) return null;

  const claim = claimOf(records, item.id, me.id);
  const standing = amAdmin ? describeTakeUp(records, experience) : describePlacesLeft(experience);
  const own = claim && describeOwnClaim(claim);
  const [title = standing, aside] = compact(amAdmin ? [standing, own] : [own, standing]);
  const clash = !amAdmin && describeClashes(clashesOf(item, records, [me]), trip.timeZone);

  return (
    <>
      <Panel
        variant={!amAdmin && claim && hasPlace(claim) ? 'lime' : 'well'}
        onPress={amAdmin ? () => navigate('Places', here) : undefined}
      >
        <CardHead
          eyebrow={describeSurprise(item, experience, trip.timeZone) ?? 'Limited places'}
          title={title}
          detail={dotted(aside, describeClosing(item, experience, trip.timeZone, now))}
        >
          {amAdmin && <Glyph icon={ChevronRight} tone="quiet" />}
        </CardHead>
        <ProgressLine label="Places taken" value={experience.taken} total={experience.places} />
      </Panel>
      {clash && <Callout tone="alarm" title={clash.title} detail="You cannot be at both." />}
    </>
  );
}
