import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import type { RowWordsProps } from '@/components/ui/RowWords';
import type { Member } from '@/data/people/records';
import { useTrip } from '@/hooks/useTrip';

type Props = Pick<RowWordsProps, 'alert' | 'detail'> & {
  member: Member;
  verb: string;
  onPlace: () => void;
};

/** Opens the person, with a button beside them that moves them. */
export function PersonToPlace({ member, verb, onPlace, ...words }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, canEdit } = useTrip();
  return (
    <ListRow
      {...words}
      leading={<Monogram name={member.name} />}
      title={member.name}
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
      onPress={() => navigate('Traveller', { tripId, memberId: member.id })}
    />
  );
}
