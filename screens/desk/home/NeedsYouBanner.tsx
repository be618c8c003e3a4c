import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { QuietLine } from '@/components/ui/QuietLine';
import { firstStepsFor } from '@/data/desk/firstSteps';
import { needsYou } from '@/data/desk/needsYou';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { isOver } from '@/data/trips/status';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';

import { FirstSteps } from './FirstSteps';

/** The admin's way in to "Needs you", or a new trip's first steps in its place. */
export function NeedsYouBanner(): ReactElement {
  const { navigate } = useNavigation();
  const { tripId, trip, records, me } = useTrip();
  const now = useNow();
  const { awake, snoozed } = needsYou(records, me.id, now);
  const steps = firstStepsFor(records, me.id, now);
  const open = (): void => navigate('NeedsYou', { tripId });

  return (
    <>
      {awake[0] && (
        <Callout
          tone="alarm"
          title={`${countOf(awake.length, 'thing needs', 'things need')} you`}
          detail={awake[0].title}
          onPress={open}
        />
      )}
      {steps.length > 0 && <FirstSteps steps={steps} />}
      {!awake[0] && (steps.length === 0 || snoozed.length > 0) && !isOver(trip, now) && (
        <QuietLine
          icon={CircleCheck}
          label={dotted('Nothing needs you', snoozed.length > 0 && `${snoozed.length} snoozed`)}
          onPress={open}
        />
      )}
    </>
  );
}
