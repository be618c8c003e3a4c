import { difference, upperFirst } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { withNoFlight } from '@/data/flights/journeys';
import { type Way, ways } from '@/data/flights/records';
import { noFlightWords } from '@/data/flights/words';
import { memberKey } from '@/data/frame/keys';
import { byName, membersAmong } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { PersonRow } from '../../shared/PersonRow';
import { PersonFlightMenu, type PersonSheet } from '../person/PersonFlightMenu';
import { useFlightEdits } from '../useFlightEdits';

export function NoFlightList(): ReactElement {
  const { records, canEdit } = useTrip();
  const { setOwnWay } = useFlightEdits();
  const [personSheets, pickers] = [useSheets<PersonSheet>(), useSheets<Way>()];
  const [shown, setShown] = useState<Way | 'either'>('either');
  const [chosen, setChosen] = useState<Member>();

  const flightless = withNoFlight(records);
  const lacking = (way: Way): typeof flightless =>
    flightless.filter(({ missing }) => missing.includes(way));
  const ownWayIds = (way: Way): string[] =>
    Object.values(records.ownWay).flatMap((mark) => (mark.ways.includes(way) ? mark.id : []));

  async function chooseOwnWay(way: Way, memberIds: string[]): Promise<void> {
    await setOwnWay(difference(ownWayIds(way), memberIds), way, false);
    await setOwnWay(difference(memberIds, ownWayIds(way)), way, true);
  }

  function open(member: Member): void {
    setChosen(member);
    personSheets.open('menu');
  }

  return (
    <>
      <LongList
        rows={shown === 'either' ? flightless : lacking(shown)}
        keyOf={({ member }) => member.id}
        renderRow={({ member, missing }) => (
          <PersonRow
            member={member}
            alert={noFlightWords(missing)}
            onPress={canEdit ? () => open(member) : undefined}
          />
        )}
        header={
          <>
            <TallyRow>
              {ways.map((way) => (
                <TallyTile
                  key={way}
                  value={ownWayIds(way).length}
                  label={`Own way ${way}`}
                  onPress={canEdit ? () => pickers.open(way) : undefined}
                />
              ))}
            </TallyRow>
            <SegmentBar
              segments={[
                { value: 'either', label: 'Either way' },
                ...ways.map((way) => ({
                  value: way,
                  label: `${upperFirst(way)} ${lacking(way).length}`,
                })),
              ]}
              value={shown}
              onChange={setShown}
            />
          </>
        }
        empty={
          <NothingYet
            icon={CircleCheck}
            title="Nobody is left out"
            detail="Everyone has a flight, or is making their own way."
          />
        }
      />
      {chosen && <PersonFlightMenu member={chosen} sheets={personSheets} />}
      {ways.map((way) => (
        <PeoplePickerSheet
          key={way}
          {...pickers.props(way)}
          title={`Making their own way ${way}`}
          roster={records}
          people={[
            ...byName(membersAmong(records, ownWayIds(way))),
            ...lacking(way).map(({ member }) => member),
          ]}
          value={ownWayIds(way).map(memberKey)}
          onChange={(_audience, memberIds) => chooseOwnWay(way, memberIds)}
        />
      ))}
    </>
  );
}
