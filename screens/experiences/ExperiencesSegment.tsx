import { useNavigation } from '@react-navigation/native';
import { partition, sortBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHead } from '@/components/cards/CardHead';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { StateTag } from '@/components/ui/StateTag';
import { Words } from '@/components/ui/Words';
import { describeClosing, describePlacesFor } from '@/data/experiences/words';
import type { Item } from '@/data/itinerary/records';
import { describeSpan, itemStateNames } from '@/data/itinerary/words';
import { describeAudience } from '@/data/people/audience';
import { dotted } from '@/data/text/join';
import type { Day } from '@/data/time/day';
import { formatDayFrom } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

/** The trip's experiences with limited places, led by those on a fixture's day. */
export function ExperiencesSegment({ fixture }: { fixture: Item }): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me, amAdmin } = useTrip();
  const now = useNow();
  const dayOf = ({ startAt }: Item): Day => dayAt(startAt, trip.timeZone);
  const rows = partition(
    sortBy(Object.values(records.item), ['startAt']).flatMap((item) => {
      const experience = records.experience[item.id];
      return experience ? { item, experience, day: dayOf(item) } : [];
    }),
    ({ day }) => day === dayOf(fixture),
  ).flat();

  return (
    <LongList
      rows={rows}
      keyOf={({ item }) => item.id}
      renderRow={({ item, experience, day }, index) => (
        <View style={styles.row}>
          {rows[index - 1]?.day !== day && (
            <GroupLabel label={formatDayFrom(dayAt(now, trip.timeZone), day)} />
          )}
          <Panel
            onPress={() => navigate(amAdmin ? 'Places' : 'ItemDetail', { tripId, itemId: item.id })}
          >
            <CardHead
              eyebrow={dotted(
                describeSpan(item, trip.timeZone),
                describeAudience(item.audience, records),
              )}
              title={item.title}
              detail={describePlacesFor(me, item, records, now)}
            >
              {item.state !== 'published' && (
                <StateTag
                  label={
                    experience.revealsBefore === null ? itemStateNames[item.state] : 'Surprise'
                  }
                />
              )}
            </CardHead>
            <ProgressLine
              label={`Places taken at ${item.title}`}
              value={experience.taken}
              total={experience.places}
            />
            <Words variant="quiet">{describeClosing(item, experience, trip.timeZone, now)}</Words>
          </Panel>
        </View>
      )}
      empty={
        <NothingYet
          icon={Sparkles}
          title="No experiences yet"
          detail={
            amAdmin
              ? 'Add something with only a few places, such as meeting the captain. Travellers can claim them, or you can give them out.'
              : 'Anything with limited places will appear here.'
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm, paddingBottom: space.md } });
