import { difference, union, without } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { DayField } from '@/components/fields/DayField';
import { TextField } from '@/components/fields/TextField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Sheet } from '@/components/sheets/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { Words } from '@/components/ui/Words';
import { listFieldLabels } from '@/data/lists/reading/fields';
import type { RowFixes, RowProblem } from '@/data/lists/reading/people';
import { findRowsWithSameDateProblem } from '@/data/lists/reading/sharedProblems';
import { DATE_FIELDS, type GuestField, type Written } from '@/data/lists/reading/written';
import { bookableDays } from '@/data/rooms/nights';
import { dotted } from '@/data/text/join';
import { opening } from '@/data/text/opening';
import { countOf } from '@/data/text/plural';
import type { Day } from '@/data/time/day';
import { useTrip } from '@/hooks/useTrip';

import type { DraftProps } from './draft';

type Props = DraftProps & { problem: RowProblem; problems: RowProblem[]; onClose: () => void };

const keypads: Partial<Record<GuestField, 'tel' | 'email'>> = {
  phone: 'tel',
  emergencyPhone: 'tel',
  email: 'email',
};

export function FixSheet({ problem, problems, draft, onChange, onClose }: Props): ReactElement {
  const { row, field, written, reason, isDoubt } = problem;
  const { trip } = useTrip();
  const [typed, setTyped] = useState<Partial<Written>>({});
  const [days, setDays] = useState<Partial<Record<GuestField, Day>>>({});
  const [fixesSimilarRows, setFixesSimilarRows] = useState(true);
  const label = listFieldLabels[field];
  const similarRows = difference(findRowsWithSameDateProblem(problem, problems), draft.unticked);

  function applyFix(fix: RowFixes[number]): void {
    const rows = fixesSimilarRows ? [row, ...similarRows] : [row];
    const newFixes = rows.map((rowNumber) => [rowNumber, { ...draft.fixes[rowNumber], ...fix }]);
    onChange({
      fixes: { ...draft.fixes, ...Object.fromEntries(newFixes) },
      unticked: without(draft.unticked, row),
    });
  }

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
                onPress={() => applyFix({ [field]: '' })}
              />
            )}
          </SideBySide>
          <ActionButton
            label={isDoubt ? 'Import it as it is' : 'Use this'}
            onPress={() =>
              applyFix(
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
          error={days[field] ? undefined : dotted(written && `“${opening(written, 40)}”`, reason)}
          {...bookableDays(trip)}
          opensOn={trip.startDate}
          value={days[field] ?? ''}
          onChange={(day) => setDays({ [field]: day })}
        />
      )}
      {similarRows.length > 0 && (
        <ToggleRow
          label={`Also fix ${countOf(similarRows.length, 'other row')}`}
          detail={written ? 'With the same text for this date' : 'On the same flight'}
          value={fixesSimilarRows}
          onChange={setFixesSimilarRows}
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
