import type { ComponentProps, ReactElement } from 'react';

import type { HeadlineWords } from '@/components/ui/Headline';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import type { TopLineProps } from '@/components/ui/TopLine';

import { useGoBack } from './useGoBack';

type Props = HeadlineWords &
  Pick<TopLineProps, 'action'> &
  Omit<ComponentProps<typeof Page>, 'header'>;

/** A page under a title, with a way back. */
export function PlainPage({ eyebrow, title, detail, action, ...page }: Props): ReactElement {
  const words = { eyebrow, title, detail };
  return <Page header={<TitleBar {...words} action={action} onBack={useGoBack()} />} {...page} />;
}
