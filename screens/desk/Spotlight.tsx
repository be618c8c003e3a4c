import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { opening } from '@/data/text/opening';
import { isOpenCount } from '@/data/updates/timeline';
import { useTrip } from '@/hooks/useTrip';
import { useUpdates } from '@/hooks/useUpdates';

import { ForYou } from '../clients/ForYou';
import { HeadcountUpdate } from '../updates/HeadcountUpdate';
import { LostEdit } from './LostEdit';

/** What cannot wait until the user opens Updates: open counts, urgent news and lost edits. */
export function Spotlight(): ReactElement {
  const navigation = useNavigation();
  const { tripId } = useTrip();
  const { timeline, unread } = useUpdates();
  const urgent = unread
    .filter((update) => update.kind === 'announcement')
    .find((update) => update.urgent);
  const openUpdates = (): void => navigation.navigate('TripHome', { tripId, section: 'updates' });

  return (
    <>
      {urgent && (
        <Callout
          tone="alarm"
          icon={Megaphone}
          title="Urgent update"
          detail={opening(urgent.body)}
          onPress={openUpdates}
        />
      )}
      <LostEdit />
      {timeline.filter(isOpenCount).map((headcount) => (
        <HeadcountUpdate key={headcount.id} headcount={headcount} />
      ))}
      <ForYou />
    </>
  );
}
