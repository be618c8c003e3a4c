import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListHeading } from '@/components/ui/ListHeading';
import { Tappable } from '@/components/ui/Tappable';
import type { GuestSection } from '@/data/clients/guestLists';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

/** A host's heading opens what that host sees. */
export function SectionHeading({
  section: { label, note, hostId },
}: {
  section: GuestSection;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  if (!hostId) return <ListHeading label={label} note={note} />;
  return (
    <Tappable
      label={`${label}, host of ${note}`}
      style={styles.link}
      onPress={() => navigate('HostedGuests', { tripId, hostId })}
    >
      <View style={styles.words}>
        <GroupLabel label={label} note={note} />
      </View>
      <Glyph icon={ChevronRight} tone="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: space.md },
  // Offsets GroupLabel's top padding, so that the chevron is centred on the text.
  words: { flex: 1, paddingBottom: space.xs },
});
