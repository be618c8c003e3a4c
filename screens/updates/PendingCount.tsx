import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { QuietLine } from '@/components/ui/QuietLine';
import type { Headcount } from '@/data/updates/records';
import { replyNames } from '@/data/updates/roll';
import { useTrip } from '@/hooks/useTrip';

import { HeadcountUpdate } from './HeadcountUpdate';
import { useAskedHeadcount } from './useAskedHeadcount';
import { useOwnAnswer } from './useOwnAnswer';

/** Follows the user into the sections that show no counts, until they have answered the latest. */
export function PendingCount(): ReactElement | null {
  const headcount = useAskedHeadcount();
  return headcount ? <UntilAnswered key={headcount.id} headcount={headcount} /> : null;
}

function UntilAnswered({ headcount }: { headcount: Headcount }): ReactElement | null {
  const { navigate } = useNavigation();
  const { tripId } = useTrip();
  const { value: given } = useOwnAnswer(headcount.id);
  if (given === undefined) return null;
  if (given === null) return <HeadcountUpdate headcount={headcount} />;
  return (
    <QuietLine
      icon={CircleCheck}
      label={`You said “${replyNames[given.answer]}”`}
      onPress={() => navigate('TripHome', { tripId, section: 'updates' })}
    />
  );
}
