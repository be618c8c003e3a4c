import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Words } from '@/components/ui/Words';

import { PlainPage } from './PlainPage';
import { useGoBack } from './useGoBack';

/** Stands in for a screen whose subject has gone, or is not this user's to see. */
export function DeadEnd({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <PlainPage title={title} footer={<ActionButton label="Go back" onPress={useGoBack()} />}>
      <Words tone="quiet">{detail}</Words>
    </PlainPage>
  );
}
