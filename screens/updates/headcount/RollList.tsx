import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Monogram } from '@/components/ui/Monogram';
import { NothingYet } from '@/components/ui/NothingYet';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { dotted } from '@/data/text/join';
import { formatAge } from '@/data/time/words';
import { replyNames, type RollEntry, splitRoll } from '@/data/updates/roll';
import { useNow } from '@/hooks/useNow';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

type Props = { roll: RollEntry[]; children: ReactNode };

export function RollList({ roll, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { tripId, records } = useTrip();
  const [now, reach] = [useNow(), useReach()];
  const [shown, setShown] = useState<'missing' | 'here' | 'everyone'>('missing');
  const { missing, here } = splitRoll(roll);

  function renderRow({ member, answer }: RollEntry): ReactElement {
    const phone = records.contact[member.id]?.phoneE164;
    const isHere = answer?.answer === 'here';
    return (
      <ListRow
        leading={<Monogram name={member.name} />}
        title={member.name}
        alert={answer && !isHere ? replyNames.away : undefined}
        detail={answer ? dotted(isHere && 'Here', formatAge(answer.at, now)) : 'No answer'}
        trailing={
          phone && !isHere ? (
            <IconButton
              variant="outline"
              icon={Phone}
              label={`Call ${member.name}`}
              onPress={() => reach.call(phone)}
            />
          ) : undefined
        }
        onPress={() => navigation.navigate('Traveller', { tripId, memberId: member.id })}
      />
    );
  }

  return (
    <LongList
      rows={{ missing, here, everyone: roll }[shown]}
      keyOf={({ member }) => member.id}
      renderRow={renderRow}
      header={
        <>
          {children}
          <SegmentBar
            segments={[
              { value: 'missing', label: `Missing ${missing.length}` },
              { value: 'here', label: `Here ${here.length}` },
              { value: 'everyone', label: 'Everyone' },
            ]}
            value={shown}
            onChange={setShown}
          />
        </>
      }
      empty={
        shown === 'here' ? (
          <NothingYet
            icon={Hourglass}
            title="Nobody here"
            detail="People are listed here once they tap “I'm here”."
          />
        ) : (
          <NothingYet
            icon={CircleCheck}
            title="Nobody is missing"
            detail="The whole group is with you."
          />
        )
      }
    />
  );
}
