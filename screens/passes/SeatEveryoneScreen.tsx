import { intersection } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';

import { ToggleRow } from '@/components/fields/ToggleRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListHeading } from '@/components/ui/ListHeading';
import { LongList } from '@/components/ui/LongList';
import { NothingYet } from '@/components/ui/NothingYet';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { checkIsCleared } from '@/data/clients/register';
import type { Item } from '@/data/itinerary/records';
import { packageOf } from '@/data/packages/packages';
import { passesTo } from '@/data/passes/passes';
import { planSeating } from '@/data/passes/seatingPlan';
import { allotmentName, countOfPasses } from '@/data/passes/words';
import { listAudienceMembers } from '@/data/people/audience';
import { getMemberNames } from '@/data/people/memberNames';
import { byName, nameOf } from '@/data/people/members';
import { describeRoom } from '@/data/rooms/words';
import { dotted, listedBriefly } from '@/data/text/join';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ApprovalsWanted } from '../clients/ApprovalsWanted';
import { PlainPage } from '../shared/PlainPage';
import { useGoBack } from '../shared/useGoBack';
import { Seatless } from './Seatless';
import { SeatRow } from './SeatRow';
import { SeatsGone } from './SeatsGone';
import { useSeatMoves } from './useSeatMoves';

export function SeatEveryoneScreen({ route }: ScreenProps<'SeatEveryone'>): ReactElement {
  const fixture = useTrip().records.item[route.params.fixtureId];
  return fixture ? <Proposal fixture={fixture} people={route.params.people} /> : <SeatsGone />;
}

function Proposal({ fixture, people }: { fixture: Item; people?: string }): ReactElement {
  const { records } = useTrip();
  const [goBack, move] = [useGoBack(), useSeatMoves(fixture.id)];
  const [startsAgain, setStartsAgain] = useState(false);

  const { moves, passes, leftOutIds, apartIds } = useMemo(() => {
    const going = byName(listAudienceMembers(fixture.audience, records)).map(({ id }) => id);
    return planSeating(
      records,
      fixture,
      people ? intersection(going, people.split(',')) : going,
      startsAgain,
    );
  }, [records, fixture, people, startsAgain]);
  const seatlessIds = leftOutIds.filter((id) => !checkIsCleared(records, id));

  function save(): void {
    goBack();
    void move(moves, `Gave ${countOfPasses(passes.length)}`);
  }

  return (
    <PlainPage
      eyebrow={dotted('Seat everyone', fixture.title)}
      title="Check the seats"
      detail="By package, with parties and room-mates side by side."
      scroll={false}
      footer={
        <ActionButton
          label={passes.length > 0 ? `Give ${countOfPasses(passes.length)}` : 'Nothing to save'}
          disabled={passes.length === 0}
          onPress={save}
        />
      }
    >
      <LongList
        rows={passes}
        keyOf={({ id }) => id}
        renderRow={(pass, index) => (
          <>
            {passes[index - 1]?.allotmentId !== pass.allotmentId && (
              <ListHeading label={allotmentName(records, pass.allotmentId)} />
            )}
            <SeatRow
              seat={pass}
              title={nameOf(records, pass.memberId)}
              alert={apartIds.includes(pass.memberId) ? 'Apart' : undefined}
              detail={dotted(
                packageOf(records, pass.memberId)?.name,
                describeRoom(records, pass.memberId),
              )}
            />
          </>
        )}
        header={
          <>
            <TallyRow>
              <TallyTile value={passes.length} label="Seated" />
              <TallyTile value={apartIds.length} label="Apart" alarm={apartIds.length > 0} />
              <TallyTile value={leftOutIds.length} label="Left out" alarm={leftOutIds.length > 0} />
            </TallyRow>
            <ApprovalsWanted memberIds={leftOutIds} />
            <Seatless fixtureId={fixture.id} memberIds={seatlessIds} />
            {apartIds.length > 0 && (
              <Callout
                icon={Users}
                title="Not beside who they came with"
                detail={listedBriefly(getMemberNames(records, apartIds))}
              />
            )}
            {passesTo(records, fixture.id).length > 0 && (
              <ToggleRow
                label="Start again"
                detail="Also moves people who have a pass, unless their ticket has been handed over."
                value={startsAgain}
                onChange={setStartsAgain}
              />
            )}
          </>
        }
        empty={
          leftOutIds.length === 0 ? (
            <NothingYet
              icon={CircleCheck}
              title="Everyone has a pass"
              detail="There is nobody left to seat."
            />
          ) : undefined
        }
      />
    </PlainPage>
  );
}
