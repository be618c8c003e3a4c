import type { ReactElement } from 'react';

import type { Announcement } from '@/data/updates/records';

import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { Words } from '../ui/Words';
import { CardHead } from './CardHead';

type Props = { announcement: Announcement; author: string; time: string; isNew: boolean };

export function AnnouncementCard({ announcement, author, time, isNew }: Props): ReactElement {
  return (
    <Panel>
      <CardHead eyebrow={`Announcement · ${time}`} title={author}>
        {announcement.urgent && <StateTag label="Urgent" tone="alarm" />}
        {isNew && <StateTag label="New" tone="lime" />}
      </CardHead>
      <Words selectable>{announcement.body}</Words>
    </Panel>
  );
}
