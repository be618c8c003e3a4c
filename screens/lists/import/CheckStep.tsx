import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import type { ListImport } from '@/data/lists/importing/schema';
import { countOf } from '@/data/text/plural';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';
import { askAfterOutbox } from '@/store/tripRequests';

import { OrderLapseWarning } from '../../experiences/OrderLapseWarning';
import { PlainPage } from '../../shared/PlainPage';
import { describeDraft, type DraftProps } from './draft';
import { FixSheet } from './FixSheet';
import { ReviewList } from './ReviewList';
import { useReview } from './useReview';
import { useStepBack } from './useStepBack';
import { WhoIsItSheet } from './WhoIsItSheet';

type Props = DraftProps & { onBack: () => void };

export function CheckStep({ draft, onChange, onBack }: Props): ReactElement {
  const { tripId } = useTrip();
  const [finish, toast, review] = [useStepBack(onBack), useToast(), useReview(draft)];
  const { added, changed, problems, lookalikes, removedGuests, input, refusal } = review;
  // Separate states, because iOS cannot present WhoIsItSheet while it dismisses FixSheet.
  const [problemRow, setProblemRow] = useState<number>();
  const [lookalikeRow, setLookalikeRow] = useState<number>();
  const problem = problems.find(({ row }) => row === problemRow);
  const lookalike = lookalikes.find(({ guest }) => guest.row === lookalikeRow);
  // Each sheet stays open until its row is resolved.
  if (problemRow !== undefined && !problem) setProblemRow(undefined);
  if (lookalikeRow !== undefined && !lookalike) setLookalikeRow(undefined);

  function openSheet(rowNumber: number): void {
    if (problems.some(({ row }) => row === rowNumber)) setProblemRow(rowNumber);
    else setLookalikeRow(rowNumber);
  }

  function closeSheet(): void {
    setProblemRow(undefined);
    setLookalikeRow(undefined);
  }

  const saving = useAttempt(
    (sent: ListImport, id) => askAfterOutbox(tripId, { name: 'list.import', input: sent }, id),
    {
      onDone(_id, { people }) {
        toast({ message: `Saved ${countOf(people.length, 'change')}` });
        finish();
      },
    },
  );
  const saved = input.people.length;
  const skipped = [added, changed, problems, lookalikes, removedGuests].flat().length - saved;
  const trouble = refusal?.refusal ?? (saved > 0 && saving.problem?.message);
  const sheet = { draft, onChange, onClose: closeSheet };

  return (
    <PlainPage
      eyebrow="Import · Step 3 of 3"
      title="Check the changes"
      detail={describeDraft(draft)}
      scroll={false}
      footer={
        <>
          {trouble ? (
            <Callout tone="alarm" title={trouble} />
          ) : (
            <OrderLapseWarning order={{ name: 'list.import', input }} />
          )}
          <ActionButton
            label={compact([
              saved > 0 ? `Save ${countOf(saved, 'change')}` : 'Done',
              skipped > 0 && `skip ${countOf(skipped, 'row')}`,
            ]).join(', ')}
            busy={saving.busy}
            disabled={refusal !== undefined}
            onPress={() => (saved > 0 ? saving.run(input) : finish())}
          />
        </>
      }
    >
      <ReviewList review={review} draft={draft} onChange={onChange} onFix={openSheet} />
      {problem && <FixSheet key={problem.row} {...sheet} problem={problem} problems={problems} />}
      {lookalike && <WhoIsItSheet {...sheet} lookalike={lookalike} />}
    </PlainPage>
  );
}
