import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '@/components/sheets/MenuSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { type Consequence, consequenceName, consequencesOf } from '@/data/flights/consequences';
import { isBroken } from '@/data/flights/facts';
import type { Leg } from '@/data/flights/records';
import { routeWords, travellerNames } from '@/data/flights/words';
import { dotted } from '@/data/text/join';
import { countOfPeople } from '@/data/text/plural';
import { formatMoment } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { useFixes } from './useFixes';

/** What a leg's people will now miss, each with its fix. */
export function Consequences({ leg }: { leg: Leg }): ReactElement {
  const { trip, records, canEdit } = useTrip();
  const [fixesFor, sheets] = [useFixes(leg), useSheets<'fixes'>()];
  const [chosen, setChosen] = useState<Consequence>();
  const consequences = consequencesOf(leg, records, useNow());

  function fixButton(consequence: Consequence): ReactElement {
    const [first, another] = fixesFor(consequence);
    const label = another ? 'Fix' : 'Rebook';
    function choose(): void {
      setChosen(consequence);
      sheets.open('fixes');
    }
    return (
      <ActionButton
        variant="outline"
        compact
        label={label}
        spokenLabel={`${label}: ${consequenceName(consequence)}`}
        onPress={another || !first ? choose : first.onPress}
      />
    );
  }

  return (
    <>
      {consequences.length > 0 && (
        <View>
          <GroupLabel label={isBroken(leg) ? 'What this breaks' : 'They will miss'} />
          {consequences.map((each) => (
            <FactRow
              key={each.id}
              icon={CircleAlert}
              tone="alarm"
              title={consequenceName(each)}
              detail={dotted(
                each.what === 'connection'
                  ? routeWords(each.onward)
                  : formatMoment(each.item.startAt, trip.timeZone),
                travellerNames(each.memberIds, records),
              )}
              trailing={canEdit && fixButton(each)}
            />
          ))}
        </View>
      )}
      {chosen && (
        <MenuSheet
          {...sheets.props('fixes')}
          eyebrow={countOfPeople(chosen.memberIds.length)}
          title={consequenceName(chosen)}
          actions={fixesFor(chosen)}
        />
      )}
    </>
  );
}
