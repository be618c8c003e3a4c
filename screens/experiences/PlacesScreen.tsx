import { difference, sortBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';

import { PeoplePickerSheet } from '@/components/sheets/PeoplePickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListHeading } from '@/components/ui/ListHeading';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { claimsOn, hasPlace, placesLeft } from '@/data/experiences/claims';
import type { Claim, Experience } from '@/data/experiences/records';
import {
  describeClaim,
  describeClosing,
  describePlacesLeft,
  describeSurprise,
} from '@/data/experiences/words';
import type { Item } from '@/data/itinerary/records';
import { describePackage } from '@/data/packages/words';
import { listAudienceMembers } from '@/data/people/audience';
import { byName, membersAmong, nameOf } from '@/data/people/members';
import { dotted } from '@/data/text/join';
import { formatMoment } from '@/data/time/words';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../shared/DeadEnd';
import { menuButton } from '../shared/menuButton';
import { PlainPage } from '../shared/PlainPage';
import { type ClaimSheet, ClaimSheets } from './ClaimSheets';
import { PlacesMenu, type PlacesSheet } from './PlacesMenu';

export function PlacesScreen({ route: { params } }: ScreenProps<'Places'>): ReactElement {
  const { records } = useTrip();
  const [item, experience] = [records.item[params.itemId], records.experience[params.itemId]];
  return item && experience ? (
    <PlacesPage item={item} experience={experience} />
  ) : (
    <DeadEnd
      title="These places have gone"
      detail="An organiser has deleted the item, or lifted its limit."
    />
  );
}

type Props = { item: Item; experience: Experience };

function PlacesPage({ item, experience }: Props): ReactElement {
  const { trip, records, canEdit } = useTrip();
  const [now, queue] = [useNow(), useQueue()];
  const sheets = useSheets<PlacesSheet | ClaimSheet | 'give'>();
  const [opened, setOpened] = useState<Claim>();
  const itemId = item.id;
  const [claims, left] = [claimsOn(records, itemId), placesLeft(experience)];
  const others = useMemo(
    () =>
      byName(
        difference(
          listAudienceMembers(item.audience, records),
          membersAmong(
            records,
            claims.map(({ memberId }) => memberId),
          ),
        ),
      ),
    [item.audience, records, claims],
  );

  const rows = sortBy(
    byName(claims.map((claim) => ({ ...claim, name: nameOf(records, claim.memberId) }))),
    ['position'],
  );

  const renderRow = (claim: (typeof rows)[number], index: number): ReactElement => (
    <>
      {index === 0 && hasPlace(claim) && <ListHeading label="Have a place" />}
      {claim.position === 1 && <ListHeading label="Waiting list" note="Moves up by itself" />}
      <ListRow
        leading={<Monogram name={claim.name} />}
        title={claim.name}
        detail={dotted(
          !hasPlace(claim) && describeClaim(claim),
          describePackage(records, claim.memberId),
        )}
        onPress={
          canEdit
            ? () => {
                setOpened(claim);
                sheets.open('person');
              }
            : undefined
        }
      />
    </>
  );

  return (
    <PlainPage
      eyebrow={dotted('Places', formatMoment(item.startAt, trip.timeZone))}
      title={item.title}
      detail={
        describeSurprise(item, experience, trip.timeZone) ??
        describeClosing(item, experience, trip.timeZone, now)
      }
      scroll={false}
      action={canEdit ? menuButton(sheets) : undefined}
      footer={
        canEdit && (
          <ActionButton
            icon={UserPlus}
            label={left > 0 ? 'Give places' : 'Add to the waiting list'}
            onPress={() => sheets.open('give')}
          />
        )
      }
    >
      <LongList
        rows={rows}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={
          <>
            <TallyRow>
              <TallyTile value={experience.taken} label="Taken" />
              <TallyTile value={left} label="Left" />
              <TallyTile value={claims.length - experience.taken} label="Waiting" />
            </TallyRow>
            <ProgressLine label="Places taken" value={experience.taken} total={experience.places} />
          </>
        }
        empty={
          <NothingYet
            icon={Sparkles}
            title="Nobody has a place yet"
            detail={
              experience.isClaimable
                ? 'Names appear as travellers claim, or you can give places yourself.'
                : 'Give the places, and each person is told.'
            }
          />
        }
      />
      <PeoplePickerSheet
        {...sheets.props('give')}
        eyebrow={describePlacesLeft(experience)}
        title={item.title}
        roster={records}
        people={others}
        most={left || null}
        value={[]}
        onChange={(_audience, memberIds) =>
          memberIds.length > 0 &&
          queue({ name: 'place.give', input: { itemId, memberIds, mayWait: left === 0 } })
        }
      />
      {opened && <ClaimSheets claim={opened} sheets={sheets} />}
      <PlacesMenu item={item} sheets={sheets} />
    </PlainPage>
  );
}
