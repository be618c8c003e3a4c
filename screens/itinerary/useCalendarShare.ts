import { calendarOf } from '@/data/itinerary/calendar';
import { ownItems } from '@/data/itinerary/schedule';
import { keysOf } from '@/data/people/access';
import { shareFile } from '@/device/sharing';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

export function useCalendarShare(): () => Promise<void> {
  const { tripId, trip, records, me } = useTrip();
  const toast = useToast();
  return () =>
    shareFile({
      name: 'itinerary.ics',
      mimeType: 'text/calendar',
      text: calendarOf(tripId, trip, ownItems(records, keysOf(me, records)), Date.now()),
    }).catch(() => toast({ message: 'This device could not share the calendar file' }));
}
