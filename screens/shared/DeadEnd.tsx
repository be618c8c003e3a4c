import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';

import { PlainPage } from './PlainPage';
import { useGoBack } from './useGoBack';

/** Stands in for a screen whose subject has gone, or is not this user's to see. */
export function DeadEnd({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <PlainPage
      art="track"
      title={title}
      footer={<ActionButton label="Go back" onPress={useGoBack()} />}
    >
      <Callout icon={Info} title={detail} />
    </PlainPage>
  );
}
