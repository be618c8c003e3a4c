import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { Callout } from '@/components/ui/Callout';
import { MAX_ANNOUNCEMENT_LENGTH } from '@/data/updates/announcementCommands';
import { correctionSchema } from '@/data/updates/followUpCommands';
import type { Announcement, Scheduled } from '@/data/updates/records';
import { useFields } from '@/hooks/useFields';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { askServer } from '@/store/tripRequests';

import { FormFooter } from '../../shared/FormFooter';

type Props = SheetState & { news: Announcement | Scheduled };

export function CorrectSheet({ news, ...sheet }: Props): ReactElement {
  const { tripId } = useTrip();
  const [was, setWas] = useState(news.body);
  const form = useFields({
    schema: correctionSchema,
    initial: { body: was },
    send: ({ body }, id) =>
      askServer(
        tripId,
        { name: 'announcement.correct', input: { announcementId: news.id, body, was: news.body } },
        id,
      ),
    onDone(_id, { body }) {
      setWas(body);
      sheet.onClose();
    },
  });
  const effect = `It shows as edited, and is unread again.${news.urgent ? ' Its people are alerted again.' : ''}`;

  return (
    <Sheet
      {...sheet}
      title="Correct it"
      footer={<FormFooter form={form} label="Save correction" />}
    >
      {news.body !== was && !form.busy && (
        <Callout tone="alarm" title="Someone else has just changed it" detail={news.body} />
      )}
      <TextField
        {...form.field('body')}
        label="Announcement"
        hint={news.kind === 'announcement' ? effect : undefined}
        multiline
        autoFocus
        limit={MAX_ANNOUNCEMENT_LENGTH}
      />
    </Sheet>
  );
}
