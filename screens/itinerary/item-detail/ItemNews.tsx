import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardHead } from '@/components/cards/CardHead';
import { Callout } from '@/components/ui/Callout';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { Words } from '@/components/ui/Words';
import { isSurprise } from '@/data/experiences/claims';
import { changeLines } from '@/data/itinerary/changes';
import type { Item } from '@/data/itinerary/records';
import { useTrip } from '@/hooks/useTrip';

import { LostEdit } from '../../desk/LostEdit';
import { RevealNow } from '../../experiences/RevealNow';
import { TellButton } from './TellButton';
import { useItemEdit } from './useItemEdit';

/** What is unusual about an item: it is a draft, it is cancelled, or its time or place has changed. */
export function ItemNews({ item }: { item: Item }): ReactElement {
  const { trip, records, amAdmin, canEdit } = useTrip();
  const edit = useItemEdit(item);
  const lines = changeLines(item, trip.timeZone);
  const isCancelled = item.state === 'cancelled';
  const whyOff = item.isPostponed ? 'This is postponed' : 'This is not going ahead';

  return (
    <>
      <LostEdit subjectId={item.id} />
      {canEdit && isSurprise(records, item.id) ? (
        <RevealNow item={item} />
      ) : (
        item.state === 'draft' && (
          <Callout
            icon={EyeOff}
            title="Only organisers see this yet"
            action={
              canEdit
                ? { label: 'Publish', onPress: () => edit({ state: 'published' }, 'Published') }
                : undefined
            }
          />
        )
      )}
      {(isCancelled || lines.length > 0) && (
        <Panel>
          <CardHead title={isCancelled ? whyOff : 'What changed'}>
            {amAdmin && item.change?.isTold && <StateTag label="People told" />}
          </CardHead>
          {lines.map(({ label, was, now }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: now ${now}, was ${was}`}
            >
              <Words variant="capitals">{label}</Words>
              <Words variant="rowTitle">
                <Words tone="quiet" struck>
                  {was}
                </Words>
                {` → ${now}`}
              </Words>
            </View>
          ))}
          {canEdit && <TellButton item={item} />}
        </Panel>
      )}
    </>
  );
}
