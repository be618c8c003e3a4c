import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import { StateTag } from '@/components/ui/StateTag';
import { TimeTile } from '@/components/ui/TimeTile';
import { tileOf } from '@/data/itinerary/entryWords';
import { describeLocation, type Ping } from '@/data/map/pings';
import type { Visit } from '@/data/map/visits';
import { venueLabel } from '@/data/map/venues';
import { dotted } from '@/data/text/join';
import type { Instant } from '@/data/time/instant';
import { space } from '@/theme';

import type { MapRow } from './useMapSection';

type Props = {
  row: MapRow;
  next: Visit | undefined;
  ownPing: Ping | undefined;
  zone: string;
  now: Instant;
  onOpenItem: (itemId: string) => void;
  onOpenPerson: (memberId: string) => void;
};

export function MapListRow({
  row,
  next,
  ownPing,
  zone,
  now,
  onOpenItem,
  onOpenPerson,
}: Props): ReactElement {
  if (row.type === 'label') {
    return (
      <View style={styles.label}>
        <GroupLabel label={row.label} note={row.note} />
      </View>
    );
  }

  if (row.type === 'location') {
    const { member, isSelf } = row.location;
    return (
      <ListRow
        leading={<Monogram name={member.name} />}
        title={member.name}
        detail={describeLocation(row.location, ownPing, now)}
        status={isSelf && <StateTag label="You" />}
        onPress={() => onOpenPerson(member.id)}
      />
    );
  }

  const { entry, venue } = row.visit;
  return (
    <ListRow
      leading={<TimeTile {...tileOf(entry, zone)} />}
      title={venueLabel(venue)}
      detail={dotted(entry.item.title !== venue.name && entry.item.title, !venue.place && 'No pin')}
      status={row.visit === next && <StateTag label="Next" tone="lime" />}
      onPress={() => onOpenItem(entry.item.id)}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.sm } });
