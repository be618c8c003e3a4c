import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { RowWordsProps } from '@/components/ui/RowWords';
import type { Member } from '@/data/people/records';
import { useTrip } from '@/hooks/useTrip';

import { PersonRow } from './PersonRow';

type Props = Pick<RowWordsProps, 'alert' | 'detail'> & {
  member: Member;
  verb: string;
  onPlace: () => void;
};

/** Opens the person, with a button beside them that moves them. */
export function PersonToPlace({ member, verb, onPlace, ...words }: Props): ReactElement {
  const { canEdit } = useTrip();
  return (
    <PersonRow
      {...words}
      member={member}
      trailing={
        canEdit && (
          <ActionButton
            variant="outline"
            compact
            label={verb}
            spokenLabel={`${verb}: ${member.name}`}
            onPress={onPlace}
          />
        )
      }
    />
  );
}
