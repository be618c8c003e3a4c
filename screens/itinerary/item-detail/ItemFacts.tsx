import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Sheet } from '@/components/sheets/Sheet';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import type { TripRecords } from '@/data/frame/records';
import { canListAttendees } from '@/data/itinerary/attendees';
import type { Item } from '@/data/itinerary/records';
import { describeLength, describeMeeting, describeSpan } from '@/data/itinerary/words';
import {
  describeAudience,
  isForEveryone,
  namesIn,
  listAudienceMembers,
} from '@/data/people/audience';
import { byName } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { dotted, listedBriefly } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { formatDuration } from '@/data/time/words';
import type { Trip } from '@/data/trips/records';

type Props = { item: Item; trip: Trip; roster: TripRecords; viewer: Member; children: ReactNode };

export function ItemFacts({ item, trip, roster, viewer, children }: Props): ReactElement {
  const [isListing, setListing] = useState(false);
  const people = useMemo(
    () => byName(listAudienceMembers(item.audience, roster)),
    [item.audience, roster],
  );
  const isLimited = item.id in roster.experience;
  const isAudienceComplete = canListAttendees(item, roster, viewer);
  const audienceTitle = item.isAudienceRedacted
    ? namesIn(item.audience, roster)
    : describeAudience(item.audience, roster);
  const who =
    isForEveryone(item.audience) || isLimited
      ? `${isLimited ? 'Open to ' : ''}${countOfPeople(people.length)}`
      : listedBriefly(people.map(({ name }) => name));
  const meeting = describeMeeting(item, trip.timeZone);
  const lead = item.startAt - (item.meetAt ?? item.startAt);

  return (
    <View>
      <FactRow
        icon={Clock}
        title={describeSpan(item, trip.timeZone)}
        struck={item.state === 'cancelled'}
        detail={dotted(`${trip.city} time`, describeLength(item, trip.timeZone))}
      />
      {meeting !== '' && (
        <FactRow
          icon={Flag}
          title={meeting}
          detail={lead > 0 ? `${formatDuration(lead)} before it starts` : 'Meeting point'}
        />
      )}
      {children}
      {item.dressCode !== '' && <FactRow icon={Shirt} title={item.dressCode} detail="Dress code" />}
      <FactRow
        icon={Users}
        title={audienceTitle}
        detail={isAudienceComplete ? who : 'And others'}
        onPress={isAudienceComplete && people.length > 0 ? () => setListing(true) : undefined}
      />
      {item.venueName !== '' && (
        <FactRow icon={MapPin} title={item.venueName} detail="Venue" hairline={!item.place} />
      )}

      <Sheet
        visible={isListing}
        scroll={false}
        eyebrow={item.title}
        title={isLimited ? 'Who it is open to' : 'Who is going'}
        onClose={() => setListing(false)}
      >
        <SearchableList
          entries={people}
          keyOf={({ id }) => id}
          textOf={({ name }) => name}
          renderRow={({ name }) => <ListRow leading={<Monogram name={name} />} title={name} />}
        />
      </Sheet>
    </View>
  );
}
