import { partition } from 'es-toolkit';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { frameAround, getOpeningFrame } from '@/data/map/framing';
import { metresBetween } from '@/data/map/globe';
import type { SharedLocation } from '@/data/map/pings';
import type { Place, Venue } from '@/data/map/place';
import { distinctVenues, isPinned, isSameVenue, spotAt, venueKey } from '@/data/map/venues';
import { countOf, countOfPeople } from '@/data/text/plural';
import { corner, size, themedStyles } from '@/theme';

import { initialsOf } from '../ui/Monogram';
import { MapCanvas } from './canvas';
import type { Badge, Camera } from './canvas/types';
import { clustering } from './clusters';
import type { VenueMapProps } from './types';
import { ZoomButtons } from './ZoomButtons';

type Props = Pick<VenueMapProps, 'destination' | 'venues'> & {
  next?: Venue;
  locations: SharedLocation[];
  /** Each gets one, or several that zooming in would not part. */
  onOpenVenues: (venues: Venue[]) => void;
  onOpenPeople: (locations: SharedLocation[]) => void;
};

const ONE_SPOT_METRES = 80;
/** About 200 m, in degrees of latitude. */
const CLOSEST_SPAN = 0.002;

function wordsFor(people: SharedLocation[]): Pick<Badge, 'kind' | 'text' | 'label'> {
  const [first, ...others] = people;
  if (people.some(({ isSelf }) => isSelf)) {
    return others.length === 0
      ? { kind: 'self', text: 'You', label: 'You' }
      : {
          kind: 'self',
          text: `You +${others.length}`,
          label: `You and ${countOf(others.length, 'other')}`,
        };
  }
  return first && others.length === 0
    ? { kind: 'person', text: initialsOf(first.member.name), label: first.member.name }
    : { kind: 'people', text: String(people.length), label: countOfPeople(people.length) };
}

/** Venues and people, clustered where they crowd. The next venue always stands alone. */
export function TripMap({
  destination,
  venues,
  next,
  locations,
  onOpenVenues,
  onOpenPeople,
}: Props): ReactElement {
  const styles = useStyles();
  const camera = useRef<Camera>(null);
  const [zoom, setZoom] = useState(0);
  const [marked, others] = useMemo(
    () => partition(distinctVenues(venues).filter(isPinned), (venue) => isSameVenue(venue, next)),
    [venues, next],
  );
  const venuesAt = useMemo(
    () => clustering(others, ({ place }) => place, size.touch / 2),
    [others],
  );
  const peopleAt = useMemo(
    () => clustering(locations, ({ ping }) => ping, size.touch),
    [locations],
  );
  const [crowded, alone] = partition(venuesAt(zoom), ({ things }) => things.length > 1);

  function partOrOpen(places: Place[], open: () => void): void {
    const isSpread = places.some(
      (place) => metresBetween(places[0] ?? place, place) > ONE_SPOT_METRES,
    );
    if (isSpread) camera.current?.show(frameAround(places, CLOSEST_SPAN));
    else open();
  }

  const badges = [
    ...crowded.map(({ place, things }): Badge => ({
      key: things.map(venueKey).join(),
      place,
      kind: 'venues',
      text: String(things.length),
      label: countOf(things.length, 'venue'),
      onPress: () =>
        partOrOpen(
          things.map((venue) => venue.place),
          () => onOpenVenues(things),
        ),
    })),
    ...peopleAt(zoom).map(({ place, things }): Badge => ({
      key: `${things[0]?.member.id} ${things.length}`,
      place,
      ...wordsFor(things),
      onPress: () =>
        partOrOpen(
          things.map(({ ping }) => ping),
          () => onOpenPeople(things),
        ),
    })),
  ];

  const showAll = (): void =>
    camera.current?.show(
      getOpeningFrame(destination, [...venues, ...locations.map(({ ping }) => spotAt(ping))]),
    );

  return (
    <View style={styles.card}>
      <MapCanvas
        ref={camera}
        frame={getOpeningFrame(destination, venues)}
        pins={[...marked, ...alone.flatMap(({ things }) => things)]}
        chosen={marked[0]}
        badges={badges}
        onZoom={setZoom}
        onPressPin={(venue) => onOpenVenues([venue])}
      >
        <ZoomButtons
          fitLabel="Show every pin"
          onZoom={(steps) => camera.current?.zoomBy(steps)}
          onFit={showAll}
        />
      </MapCanvas>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    aspectRatio: 8 / 7,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
}));
