import { union, without } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { DayField } from '@/components/fields/DayField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import { listFieldLabels } from '@/data/lists/reading/fields';
import type { RowFixes, RowProblem } from '@/data/lists/reading/people';
import { DATE_FIELDS, type GuestField, type Written } from '@/data/lists/reading/written';
import { bookableDays } from '@/data/rooms/nights';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import type { Day } from '@/data/time/day';
import { useTrip } from '@/hooks/useTrip';

import type { DraftProps } from './draft';

type Props = DraftProps & { problem: RowProblem; onClose: () => void };

const keypads: Partial<Record<GuestField, 'tel' | 'email'>> = {
  phone: 'tel',
  emergencyPhone: 'tel',
  email: 'email',
};

export function FixSheet({ problem, draft, onChange, onClose }: Props): ReactElement {
  const { row, field, written, reason, isDoubt } = problem;
  const { trip } = useTrip();
  const [typed, setTyped] = useState<Partial<Written>>({});
  const [days, setDays] = useState<Partial<Record<GuestField, Day>>>({});
  const label = listFieldLabels[field];
  const fix = (mended: RowFixes[number]): void =>
    onChange({
      fixes: { ...draft.fixes, [row]: { ...draft.fixes[row], ...mended } },
      unticked: without(draft.unticked, row),
    });

  function skip(): void {
    onChange({ unticked: union(draft.unticked, [row]) });
    onClose();
  }

  return (
    <Sheet
      visible
      eyebrow={dotted(`Row ${row}`, opening(problem.name, 40))}
      title={problem.message}
      onClose={onClose}
      footer={
        <>
          <SideBySide>
            <ActionButton variant="outline" label="Skip this row" onPress={skip} />
            {field !== 'name' && written !== '' && (
              <ActionButton
                variant="outline"
                label="Leave it blank"
                onPress={() => fix({ [field]: '' })}
              />
            )}
          </SideBySide>
          <ActionButton
            label={isDoubt ? 'Import it as it is' : 'Use this'}
            onPress={() =>
              fix(
                isDoubt ? { confirmed: true } : { [field]: days[field] ?? typed[field] ?? written },
              )
            }
          />
        </>
      }
    >
      {isDoubt && <Words>{reason}</Words>}
      {DATE_FIELDS.includes(field) && (
        <DayField
          label={label}
          error={dotted(written && `“${opening(written, 40)}”`, reason)}
          {...bookableDays(trip)}
          opensOn={trip.startDate}
          value={days[field] ?? ''}
          onChange={(day) => setDays({ [field]: day })}
        />
      )}
      {!isDoubt && !DATE_FIELDS.includes(field) && (
        <TextField
          label={label}
          error={reason}
          inputMode={keypads[field]}
          autoCorrect={false}
          value={typed[field] ?? written}
          onChange={(text) => setTyped({ [field]: text })}
        />
      )}
    </Sheet>
  );
}
