import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { MomentField } from '@/components/fields/MomentField';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { CheckRow } from '@/components/ui/CheckRow';
import { blankTemplateChoice, mainStartOf, type NewTripForm } from '@/data/sport/templates/newTrip';
import { templates } from '@/data/sport/templates/plans';
import { listed } from '@/data/text/join';
import { sportWords } from '@/data/trips/sports';
import type { Fields } from '@/hooks/useFields';

export function TemplateFields({
  form: { field, values },
}: {
  form: Fields<NewTripForm>;
}): ReactElement {
  const { value: choice, error, onChange } = field('template');
  const { sport, startDate, endDate, timeZone } = values;
  const { start } = sportWords[sport];
  const sessions = listed(compact(templates[sport].map(({ title }) => title?.toLowerCase())));

  return (
    <>
      <ToggleRow
        label="Start from a template"
        detail={`The usual coaches and hospitality, tied to ${sessions || `the ${start}`}`}
        value={Boolean(choice)}
        onChange={(isWanted) => onChange(isWanted ? blankTemplateChoice : null)}
      />
      {choice && startDate !== '' && endDate !== '' && timeZone !== '' && (
        <>
          <MomentField
            dayLabel={sportWords[sport].day}
            timeLabel={upperFirst(start)}
            zone={timeZone}
            days={{ first: startDate, last: endDate }}
            value={mainStartOf(choice, { startDate, endDate })}
            error={error}
            onChange={(change) => onChange({ ...choice, ...change })}
          />
          <CheckRow
            title="Time to be confirmed"
            hairline={false}
            checked={choice.isToConfirm}
            onChange={(isToConfirm) => onChange({ ...choice, isToConfirm })}
          />
        </>
      )}
    </>
  );
}
