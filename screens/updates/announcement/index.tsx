import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { findNews } from '@/data/updates/followUpCommands';
import { useSheets } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { DeadEnd } from '../../shared/DeadEnd';
import { PlainPage } from '../../shared/PlainPage';
import { useGoBack } from '../../shared/useGoBack';
import { NewsCard } from '../NewsCard';
import { type NewsSheet, NewsSheets } from './NewsSheets';
import { ReadersPage } from './ReadersPage';

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactElement {
  const { records, canEdit } = useTrip();
  const sheets = useSheets<NewsSheet>();
  const goBack = useGoBack();
  const news = findNews(records, route.params.announcementId);
  if (!news)
    return <DeadEnd title="Withdrawn" detail="This announcement is no longer in Updates." />;

  const menu = { icon: Ellipsis, label: 'Announcement menu', onPress: () => sheets.open('menu') };
  const action = canEdit ? menu : undefined;

  return (
    <>
      {news.kind === 'announcement' ? (
        <ReadersPage announcement={news} action={action} />
      ) : (
        <PlainPage
          eyebrow="Announcement"
          title="Not sent yet"
          detail="It goes out by itself, even if your phone is off."
          action={action}
          footer={
            canEdit && <ActionButton label="Send now" onPress={() => sheets.open('sendNow')} />
          }
        >
          <NewsCard news={news} />
        </PlainPage>
      )}
      <NewsSheets news={news} sheets={sheets} onWithdrawn={goBack} />
    </>
  );
}
