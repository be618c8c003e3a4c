import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bus from 'lucide-react-native/icons/bus';
import Clock from 'lucide-react-native/icons/clock';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import type { Consequence } from '@/data/flights/consequences';
import type { Leg, Side } from '@/data/flights/records';
import { offerTransfer, offerWords } from '@/data/flights/transferOffer';
import type { Item } from '@/data/itinerary/records';
import { withoutPeople } from '@/data/people/audience';
import { countOfPeople } from '@/data/text/plural';
import { useQueue } from '@/hooks/useQueue';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** The ways to mend a consequence, the least drastic first. */
export function useFixes(leg: Leg): (consequence: Consequence) => MenuAction[] {
  const { navigate } = useNavigation();
  const { tripId, trip, records } = useTrip();
  const [queue, toast] = [useQueue(), useToast()];
  const queueUndoable = useUndoable();

  function otherTransfer(memberIds: string[], side: Side): MenuAction[] {
    const offer = offerTransfer(records, { memberIds, leg, formerLegs: [leg] }, side);
    if (!offer) return [];
    const { title, detail } = offerWords(offer, memberIds.length, trip.timeZone);
    const input = { legId: leg.id, memberIds, offer };
    async function onPress(): Promise<void> {
      if (await queue({ name: 'transfer.change', input }))
        toast({ message: 'Transfer changed. They will be told' });
    }
    return [{ icon: Bus, label: title, detail, onPress }];
  }

  function itemFixes({ id: itemId, title, audience }: Item, memberIds: string[]): MenuAction[] {
    const hasLimitedPlaces = itemId in records.experience;
    const message = `Took ${countOfPeople(memberIds.length)} off ${title}`;
    async function removeFromAudience(): Promise<void> {
      const [from, to] = [{ audience }, { audience: withoutPeople(audience, memberIds, records) }];
      await queueUndoable({ name: 'item.edit', input: { itemId, from, to } }, message, {
        name: 'item.edit',
        input: { itemId, from: to, to: from },
      });
    }
    // There is no Undo, since the waiting list takes each freed place at once.
    async function takeBackPlaces(): Promise<void> {
      const results = await Promise.all(
        memberIds.map((memberId) => queue({ name: 'place.takeBack', input: { itemId, memberId } })),
      );
      if (results.every(Boolean)) toast({ message });
    }
    return [
      {
        icon: Clock,
        label: 'Change its time',
        detail: 'For everyone who is going',
        onPress: () => navigate('ItemEditor', { tripId, itemId }),
      },
      {
        icon: UserMinus,
        label: 'Take them off it',
        detail: hasLimitedPlaces ? 'They lose their place' : 'It leaves their itinerary',
        onPress: hasLimitedPlaces ? takeBackPlaces : removeFromAudience,
      },
    ];
  }

  return (consequence) => {
    const { memberIds, strandedBy } = consequence;
    const legId = (strandedBy ?? leg).id;
    const rebook = {
      icon: ArrowRightLeft,
      label: 'Rebook them',
      onPress: () => navigate('Rebook', { tripId, legId, memberIds }),
    };
    if (strandedBy || consequence.what === 'connection') return [rebook];
    return consequence.what === 'transfer'
      ? [...otherTransfer(memberIds, consequence.side), rebook]
      : [...itemFixes(consequence.item, memberIds), rebook];
  };
}
