import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hand from 'lucide-react-native/icons/hand';
import Undo from 'lucide-react-native/icons/undo-2';

import type { MenuAction } from '@/components/sheets/MenuSheet';
import type { Concern } from '@/data/desk/concern';
import { type ConcernRef, refTo, snoozeChoices, takerOf } from '@/data/desk/stances';
import { ADMINS } from '@/data/frame/keys';
import { listAudienceMembers } from '@/data/people/audience';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useTrip } from '@/hooks/useTrip';
import { useUndoable } from '@/hooks/useUndoable';

/** What an admin can say of a row without mending it. */
export function useStances(): (concern: Concern) => MenuAction[] {
  const { trip, records, me } = useTrip();
  const [now, queue, undoable] = [useNow(), useQueue(), useUndoable()];

  function taking(input: ConcernRef): MenuAction {
    const taker = takerOf(records, input);
    if (taker?.id === me.id)
      return {
        icon: Undo,
        label: 'Hand it back',
        onPress: () => queue({ name: 'concern.handBack', input }),
      };
    return {
      icon: Hand,
      label: taker ? `Take over from ${taker.name}` : 'I’ll take this',
      detail: 'The other organisers see that it is yours',
      onPress: () =>
        queue({ name: 'concern.take', input: { ...input, fromId: taker?.id ?? null } }),
    };
  }

  return (concern) => {
    const input = refTo(concern);
    const snoozes = snoozeChoices(trip.timeZone, now).map(({ label, until }) => ({
      icon: AlarmClock,
      label,
      onPress: () =>
        undoable(
          { name: 'concern.snooze', input: { ...input, until } },
          'Snoozed, unless it gets worse',
          { name: 'concern.wake', input },
        ),
    }));
    return listAudienceMembers([ADMINS], records).length > 1
      ? [taking(input), ...snoozes]
      : snoozes;
  };
}
