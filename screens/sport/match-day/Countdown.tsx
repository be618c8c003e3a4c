import { upperFirst } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import type { Item } from '@/data/itinerary/records';
import { describeMeeting, offWord } from '@/data/itinerary/words';
import { describeCountdown, isFixtureFinished } from '@/data/sport/fixtures/matchDay';
import { describeMove } from '@/data/sport/fixtures/words';
import { dotted } from '@/data/text/join';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

export function Countdown({ fixture }: { fixture: Item }): ReactElement {
  const { trip } = useTrip();
  const now = useNow();
  const off = offWord(fixture);
  if (off) {
    return (
      <Callout
        tone="alarm"
        title={upperFirst(off)}
        detail={fixture.isPostponed ? 'It has no new date yet.' : 'This is not going ahead.'}
      />
    );
  }

  const was = fixture.change?.was ?? fixture;
  const hasMoved = was.startAt !== fixture.startAt && was.timing !== 'unknown';
  return (
    <Panel variant={isFixtureFinished(fixture, now) ? 'hairline' : 'lime'} rows>
      <FactRow
        icon={Timer}
        title={describeCountdown(fixture, trip, now)}
        detail={dotted(
          hasMoved && `Moved from ${describeMove(was, fixture, trip.timeZone)[0]}`,
          fixture.timing === 'pencilled' && 'Time to be confirmed',
          describeMeeting(fixture, trip.timeZone),
        )}
        hairline={false}
      />
    </Panel>
  );
}
