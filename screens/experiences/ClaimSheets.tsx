import { useNavigation } from '@react-navigation/native';
import { compact, pick } from 'es-toolkit';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { claimsOn, hasPlace } from '@/data/experiences/claims';
import type { Claim } from '@/data/experiences/records';
import { describeClaim } from '@/data/experiences/words';
import { nameOf } from '@/data/people/members';
import { useQueue } from '@/hooks/useQueue';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

export type ClaimSheet = 'person' | 'takeBack';

/** What an admin can do about one person's place, or their turn for one. */
export function ClaimSheets({
  claim,
  sheets,
}: {
  claim: Claim;
  sheets: Sheets<ClaimSheet>;
}): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, records } = useTrip();
  const queue = useQueue();
  const input = pick(claim, ['itemId', 'memberId']);
  const name = nameOf(records, claim.memberId);
  const next = claimsOn(records, claim.itemId).find((each) => !hasPlace(each));
  const deed = hasPlace(claim) ? 'Take back the place' : 'Take off the waiting list';
  const confirmation = sheets.props('takeBack');

  function takeBack(): void {
    confirmation.onClose();
    void queue({ name: 'place.takeBack', input });
  }

  return (
    <>
      <MenuSheet
        {...sheets.props('person')}
        eyebrow={describeClaim(claim)}
        title={name}
        actions={compact([
          claim.position > 1 && {
            icon: ArrowUp,
            label: 'Move to the front',
            onPress: () => queue({ name: 'place.promote', input }),
          },
          {
            icon: UserRound,
            label: 'See their details',
            onPress: () => navigate('Traveller', { tripId, memberId: claim.memberId }),
          },
          { icon: UserMinus, label: deed, danger: true, onPress: () => sheets.open('takeBack') },
        ])}
      />
      <ConfirmSheet
        {...confirmation}
        title={`${deed}?`}
        consequence={
          hasPlace(claim)
            ? `${name} loses it${next ? `, and ${nameOf(records, next.memberId)} is next in line` : ''}.`
            : `${name} loses their turn, and those behind move up.`
        }
        confirmLabel={deed}
        onConfirm={takeBack}
      />
    </>
  );
}
