import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';

import { SearchableList } from '@/components/sheets/SearchableList';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { Monogram } from '@/components/ui/Monogram';
import type { Member } from '@/data/people/records';

type Props = {
  full: string;
  people: Member[];
  detailOf: (member: Member) => string;
  onChoose: (member: Member) => void;
  onBack: () => void;
};

const nameOf = ({ name }: Member): string => name;

/** A sheet's second step, when the room or group that was chosen has no place left. */
export function SwapList({ full, people, detailOf, onChoose, onBack }: Props): ReactElement {
  return (
    <SearchableList
      entries={people}
      keyOf={({ id }) => id}
      textOf={nameOf}
      renderSummary={() => (
        <Callout
          icon={ArrowLeftRight}
          title={`${full} is full`}
          detail="Choose who to swap with."
          action={{ label: 'Back', onPress: onBack }}
        />
      )}
      renderRow={(member) => (
        <ListRow
          leading={<Monogram name={member.name} />}
          title={member.name}
          detail={detailOf(member)}
          onPress={() => onChoose(member)}
        />
      )}
    />
  );
}
