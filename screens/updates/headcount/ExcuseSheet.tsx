import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import type { Member } from '@/data/people/records';
import { excuseSchema } from '@/data/updates/markCommands';
import { useFields } from '@/hooks/useFields';
import type { SheetState } from '@/hooks/useSheets';
import { useTrip } from '@/hooks/useTrip';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormFooter } from '../../shared/FormFooter';

const usualReasons = ['Making their own way', 'Unwell', 'Staying behind', 'Not arrived yet'];

type Props = SheetState & { headcountId: string; member: Member };

export function ExcuseSheet({ headcountId, member, ...sheet }: Props): ReactElement {
  const { tripId } = useTrip();
  const form = useFields({
    schema: excuseSchema,
    initial: { reason: '' },
    send: ({ reason }) =>
      queueCommand(tripId, {
        name: 'headcount.mark',
        input: { headcountId, memberId: member.id, presence: 'excused', reason },
      }),
    onDone: sheet.onClose,
  });
  const reason = form.field('reason');

  return (
    <Sheet
      {...sheet}
      eyebrow="Excuse"
      title={member.name}
      footer={<FormFooter form={form} label="Excuse" />}
    >
      <ChoiceChips
        label="Usual reasons"
        options={usualReasons.map((label) => ({ value: label, label }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <TextField {...reason} label="Reason" hint="Only organisers see it." />
    </Sheet>
  );
}
