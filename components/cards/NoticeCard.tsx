import type { ReactElement } from 'react';

import type { NoticeWords } from '@/data/notices/wording';

import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { Words } from '../ui/Words';
import { CardHead } from './CardHead';
import { TypedLines } from './TypedLines';

type Props = NoticeWords & { time: string; isNew: boolean; onOpen?: () => void };

export function NoticeCard({ title, detail, typed, time, isNew, onOpen }: Props): ReactElement {
  return (
    <Panel>
      <CardHead eyebrow={`Just for you · ${time}`} title={title}>
        {isNew && <StateTag label="New" tone="lime" />}
      </CardHead>
      <Words>{detail}</Words>
      <TypedLines typed={typed} />
      {onOpen && <ActionButton variant="outline" compact label="Take a look" onPress={onOpen} />}
    </Panel>
  );
}
