import type { ComponentProps, ReactElement } from 'react';

import type { ArtName } from '@/components/art/drawings';
import { HeaderBand } from '@/components/ui/HeaderBand';
import type { HeadlineWords } from '@/components/ui/Headline';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import type { TopLineProps } from '@/components/ui/TopLine';

import { useGoBack } from './useGoBack';

type Props = HeadlineWords &
  Pick<TopLineProps, 'action'> &
  Omit<ComponentProps<typeof Page>, 'header'> & {
    /** Puts the title on a navy band with this drawing. */
    art?: ArtName;
  };

/** A page under a title, with a way back. */
export function PlainPage({ eyebrow, title, detail, action, art, ...page }: Props): ReactElement {
  const headerProps = { eyebrow, title, detail, action, onBack: useGoBack() };
  if (!art) return <Page header={<TitleBar {...headerProps} />} {...page} />;
  return (
    <Page header={<HeaderBand {...headerProps} art={art} />} statusBarSurface="band" {...page} />
  );
}
