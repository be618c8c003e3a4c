import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/ui/Callout';
import { referencesFormSchema } from '@/data/passes/form';
import { seatId } from '@/data/passes/passes';
import { describeSeat } from '@/data/passes/words';
import { nameOf } from '@/data/people/members';
import { useFields } from '@/hooks/useFields';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { queueCommand } from '@/store/outbox/queueCommand';

import { FormPage } from '../shared/FormPage';
import { useGoBack } from '../shared/useGoBack';
import { SeatRow } from './SeatRow';
import { SeatsGone } from './SeatsGone';

const MOST_PREVIEWED = 30;

export function ReferencesScreen({ route }: ScreenProps<'TicketReferences'>): ReactElement {
  const { allotmentId, seat } = route.params;
  const { tripId, records } = useTrip();
  const [held, first] = [records.allotment[allotmentId], Number(seat)];
  const form = useFields({
    schema: referencesFormSchema,
    initial: { references: held?.references[first] ?? '' },
    send: (typed) =>
      queueCommand(tripId, {
        name: 'pass.setReferences',
        input: { allotmentId, number: first, ...typed },
      }),
    onDone: useGoBack(),
  });
  if (!held) return <SeatsGone />;
  const { references = [] } = referencesFormSchema.safeParse(form.values).data ?? {};

  return (
    <FormPage
      eyebrow={describeSeat({ ...held, number: first })}
      title="Ticket reference"
      form={form}
      submitLabel={
        references.length > 1 ? `Save ${references.length} references` : 'Save reference'
      }
    >
      <TextField
        {...form.field('references')}
        label="Reference"
        hint="As the venue gave it. Paste a column of them to fill the seats that follow."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Callout
        icon={QrCode}
        title="The pass shows it as a QR code"
        detail="It stays with the seat, whoever sits there."
      />
      <View>
        {references
          .slice(0, Math.min(MOST_PREVIEWED, held.last - first + 1))
          .map((reference, index) => {
            const number = first + index;
            const pass = records.pass[seatId({ allotmentId, number })];
            return (
              <SeatRow
                key={number}
                seat={{ ...held, number }}
                title={reference || 'No reference'}
                detail={pass ? nameOf(records, pass.memberId) : 'Free'}
              />
            );
          })}
      </View>
    </FormPage>
  );
}
