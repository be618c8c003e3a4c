import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import type { Member } from '@/data/people/records';
import { useTrip } from '@/hooks/useTrip';

type Props = Omit<ListRowProps, 'title' | 'leading'> & { member: Member };

/** A person's row, which opens their details unless told otherwise. */
export function PersonRow({ member: { id: memberId, name }, ...row }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  return (
    <ListRow
      leading={<Monogram name={name} />}
      title={name}
      onPress={() => navigate('Traveller', { tripId, memberId })}
      {...row}
    />
  );
}
