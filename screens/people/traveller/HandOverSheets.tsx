import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { mergeableWith } from '@/data/people/duplicates';
import { membersAmong, nameOf } from '@/data/people/members';
import type { Member } from '@/data/people/records';
import { describeReplacement } from '@/data/people/removal';
import type { Sheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';

import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { MergeSheet } from '../leaving/MergeSheet';
import { OtherPersonSheet } from '../leaving/OtherPersonSheet';
import { useAfterRemoval } from '../leaving/useAfterRemoval';

export type HandOverSheet = 'chooseSubstitute' | 'replace' | 'chooseDouble' | 'merge';

type Props = { member: Member; sheets: Sheets<HandOverSheet>; onMerged: (keptId: string) => void };

const SOMEONE_NEW = { value: 'new', label: 'Someone new', detail: 'Enter their details' };

export function HandOverSheets({ member, sheets, onMerged }: Props): ReactElement {
  const navigation = useNavigation();
  const { tripId, records } = useTrip();
  const [otherId, setOtherId] = useState('');
  const others = Object.values(records.member).filter(({ id }) => id !== member.id);

  const askAbout = (sheet: HandOverSheet) => (id: string) => {
    if (id === SOMEONE_NEW.value) {
      return navigation.dispatch(
        StackActions.replace('PersonEditor', { tripId, replacesId: member.id }),
      );
    }
    setOtherId(id);
    sheets.open(sheet);
  };

  return (
    <>
      <OtherPersonSheet
        {...sheets.props('chooseSubstitute')}
        title="Who is coming instead?"
        first={SOMEONE_NEW}
        people={others.filter(({ rsvp }) => rsvp !== 'declined')}
        onChosen={askAbout('replace')}
      />
      <ConfirmCommand
        {...sheets.props('replace')}
        title={`Replace ${member.name} with ${nameOf(records, otherId)}?`}
        consequence={describeReplacement(records, member)}
        confirmLabel="Replace"
        order={{ name: 'member.replace', input: { memberId: member.id, substitute: otherId } }}
        onDone={useAfterRemoval([member], 'Replaced')}
      />
      <OtherPersonSheet
        {...sheets.props('chooseDouble')}
        title="Who is the same person?"
        people={mergeableWith(records, member)}
        onChosen={askAbout('merge')}
      />
      <MergeSheet
        {...sheets.props('merge')}
        pair={membersAmong(records, [member.id, otherId])}
        onDone={onMerged}
      />
    </>
  );
}
