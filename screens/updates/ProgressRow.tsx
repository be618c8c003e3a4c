import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import type { Instant } from '@/data/time/instant';
import { clockAt } from '@/data/time/zoned';
import { useTrip } from '@/hooks/useTrip';

type Props = {
  title: string;
  share?: ComponentProps<typeof ProgressLine>;
  staleSince?: Instant;
  onPress: () => void;
};

/** An admin's line on a card: how far a count or an announcement has got. */
export function ProgressRow({ title, share, staleSince, onPress }: Props): ReactElement {
  const { timeZone } = useTrip().trip;
  return (
    <Panel variant="well" rows>
      <ListRow
        title={title}
        alert={share && staleSince ? `As of ${clockAt(staleSince, timeZone)}` : undefined}
        hairline={false}
        onPress={onPress}
      >
        {share && <ProgressLine {...share} />}
      </ListRow>
    </Panel>
  );
}
