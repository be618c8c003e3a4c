import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';

import { usePersonalLinks } from './usePersonalLinks';

export function ForYou(): ReactElement[] {
  return usePersonalLinks().map(({ label, isOverdue, ...link }) => (
    <Callout key={label} tone={isOverdue ? 'alarm' : 'calm'} title={label} {...link} />
  ));
}
